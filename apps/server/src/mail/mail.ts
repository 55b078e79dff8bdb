import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, sql } from '../database/database';
import { Jobs, type Queue } from '../jobs/jobs';
import { Settings } from '../settings';
import { compose, type Letter } from './letter';
import { Mailer } from './mailer';

const SEND_MAIL: Queue<{ to: string; letter: Letter }> = {
  name: 'send-mail',
  expireInSeconds: 45,
  retryLimit: 16,
  workers: 2,
};

@Injectable()
export class Mail implements OnModuleInit {
  constructor(
    private readonly mailer: Mailer,
    private readonly jobs: Jobs,
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  onModuleInit() {
    this.jobs.handle(SEND_MAIL, ({ to, letter }) => this.sendNow(to, letter));
  }

  /** Sends once the surrounding transaction commits, and keeps trying through an outage. */
  queue(to: string, letter: Letter): Promise<void> {
    return this.jobs.send(SEND_MAIL, { to, letter });
  }

  /** Queues a notice to everyone in a band or venue who has not turned notices off. */
  async notify(workspaceId: string, letter: Letter, options: { exceptUserId?: string } = {}): Promise<void> {
    const people = await this.db.many<{ email: string }>(sql`
      SELECT email FROM memberships JOIN users ON users.id = user_id
      WHERE workspace_id = ${workspaceId} AND wants_notices AND user_id IS DISTINCT FROM ${options.exceptUserId}`);
    const notice = { footnote: 'You can turn these notices off under Account in Roomtone.', ...letter };
    for (const { email } of people) await this.queue(email, notice);
  }

  /** For a letter that holds a secret, which must not rest in the job table. */
  sendNow(to: string, letter: Letter): Promise<void> {
    return this.mailer.deliver(compose(to, letter));
  }

  /** A link to a screen of the app, by way of a web page: mail programs drop links in an app's own scheme. */
  linkToApp(path = ''): string {
    return `${this.settings.publicUrl}/open?to=${encodeURIComponent(path)}`;
  }
}
