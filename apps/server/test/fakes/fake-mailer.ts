import type { Email, Mailer } from '../../src/mail/mailer';
import { eventually } from '../support/eventually';

/** Keeps e-mails in memory instead of sending them. */
export class FakeMailer implements Mailer {
  readonly address = 'hello@roomtone.example';
  readonly sent: Email[] = [];
  /** While true, delivery fails as in an SMTP outage. */
  down = false;

  constructor(private readonly onDeliver?: (email: Email) => void) {}

  deliver(email: Email): Promise<void> {
    if (this.down) return Promise.reject(new Error('SMTP is down'));
    this.sent.push(email);
    this.onDeliver?.(email);
    return Promise.resolve();
  }

  /** Waits for an e-mail to an address, and gives the newest whose subject matches. */
  latest(to: string, subject = /./): Promise<Email> {
    return eventually(`an e-mail to ${to} about ${subject}`, () =>
      this.sent.findLast((email) => email.to === to && subject.test(email.subject)),
    );
  }
}
