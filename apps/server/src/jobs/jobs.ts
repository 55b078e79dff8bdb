import {
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import { Database } from '../database/database';
import { Settings } from '../settings';

export interface Queue<Data> {
  name: string;
  /** A job that runs longer is taken for dead and handed out again. */
  expireInSeconds: number;
  /** Retries wait about twice as long each time, from two seconds: fifteen last a day. */
  retryLimit: number;
  /** How many jobs one process works on at once; one unless given. */
  workers?: number;
  /** Never set: it ties `send` and `handle` to one type of data. */
  data?: Data;
}

type Handler<Data> = (data: Data, attempt: { isLast: boolean }) => Promise<unknown>;

interface Registration {
  queue: Queue<unknown>;
  handler: Handler<never>;
  cron?: string;
  workerIds: string[];
}

/** Background work on pg-boss. A job can run more than once, so every handler is safe to repeat. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(Jobs.name);
  private readonly registrations = new Map<string, Registration>();
  private readonly boss: PgBoss;

  constructor(
    settings: Settings,
    private readonly db: Database,
  ) {
    this.boss = new PgBoss({ connectionString: settings.databaseUrl, max: 2, maintenanceIntervalSeconds: 5 });
    this.boss.on('error', (error) => this.logger.warn(error.message));
  }

  /** Call from `onModuleInit`. */
  handle<Data>(queue: Queue<Data>, handler: Handler<Data>): void {
    this.registrations.set(queue.name, { queue, handler, workerIds: [] });
  }

  /** Runs `chore` on a cron schedule, in one process at a time. Call from `onModuleInit`. */
  every(name: string, cron: string, chore: () => Promise<unknown>): void {
    const queue = { name, expireInSeconds: 600, retryLimit: 0 };
    this.registrations.set(name, { queue, handler: chore, cron, workerIds: [] });
  }

  /** Runs a scheduled chore here and now. */
  async runChore(name: string): Promise<void> {
    const registration = this.registrations.get(name);
    if (!registration?.cron) throw new Error(`There is no chore "${name}"`);
    await registration.handler(undefined as never, { isLast: true });
  }

  /** Queues a job as part of the surrounding transaction. */
  async send<Data extends object>(queue: Queue<Data>, data: Data, delaySec = 0): Promise<void> {
    const id = await this.boss.send(queue.name, data, {
      db: { executeSql: (text, values) => this.db.connection().query(text, values) },
      expireInSeconds: queue.expireInSeconds,
      retryLimit: queue.retryLimit,
      retryDelay: 2,
      retryBackoff: true,
      startAfter: delaySec,
    });
    if (!id) throw new Error(`Nothing handles the queue "${queue.name}"`);
    this.db.afterCommit(() => this.wake(queue.name));
  }

  async startWorking(): Promise<void> {
    for (const [name, registration] of this.registrations) {
      const { queue, cron, workerIds } = registration;
      if (cron)
        await this.boss.schedule(name, cron, {}, { expireInSeconds: queue.expireInSeconds, retryLimit: 0 });
      const options = { includeMetadata: true, pollingIntervalSeconds: cron ? 10 : 2 } as const;
      while (workerIds.length < (queue.workers ?? 1)) {
        workerIds.push(await this.boss.work<never>(name, options, (jobs) => this.work(registration, jobs)));
      }
    }
  }

  async onApplicationBootstrap() {
    await this.boss.start();
    await this.db.transaction(async () => {
      // pg-boss deadlocks when two processes create queues at once.
      await this.db.connection().query(`SELECT pg_advisory_xact_lock(hashtext('create queues'))`);
      for (const name of this.registrations.keys()) await this.boss.createQueue(name);
    });
  }

  beforeApplicationShutdown() {
    return this.boss.stop();
  }

  private async work({ queue, handler }: Registration, jobs: PgBoss.JobWithMetadata<never>[]): Promise<void> {
    try {
      for (const job of jobs) await handler(job.data, { isLast: job.retryCount >= job.retryLimit });
    } catch (error) {
      this.logger.warn(`${queue.name} failed: ${String(error)}`);
      throw error;
    } finally {
      // Left alone, a worker takes one job a poll however many are waiting.
      this.wake(queue.name);
    }
  }

  private wake(name: string): void {
    for (const id of this.registrations.get(name)?.workerIds ?? []) this.boss.notifyWorker(id);
  }
}
