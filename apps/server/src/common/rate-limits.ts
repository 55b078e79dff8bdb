import { HttpException, HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import { addSeconds, countOf } from '@roomtone/core';
import { Database, sql } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { Clock } from './clock';
import { hashToken } from './tokens';

export interface RateLimit {
  /** What is counted, as the refusal words it: "Too many sign-in e-mails." */
  counts: string;
  max: number;
  perMinutes: number;
}

export class TooManyRequestsException extends HttpException {
  constructor(
    counts: string,
    readonly retryAfterSec: number,
  ) {
    const wait = countOf(Math.ceil(retryAfterSec / 60), 'minute');
    super(`Too many ${counts}. Try again in ${wait}.`, HttpStatus.TOO_MANY_REQUESTS);
  }
}

/** Counts uses in the database, so that a limit holds across processes. */
@Injectable()
export class RateLimits implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    this.jobs.every('forget-rate-windows', '7 * * * *', () =>
      this.db.run(sql`DELETE FROM rate_windows WHERE ends_at <= ${this.clock.now()}`),
    );
  }

  /** Counts one use by `who`, and refuses it with 429 past the limit. Call it outside any transaction. */
  async spend(limit: RateLimit, who: string): Promise<void> {
    const now = this.clock.now();
    const window = await this.db.one<{ uses: number; endsAt: string }>(sql`
      INSERT INTO rate_windows AS kept (key, uses, ends_at)
      VALUES (${hashToken(`${limit.counts} ${who}`)}, 1, ${addSeconds(now, limit.perMinutes * 60)})
      ON CONFLICT (key) DO UPDATE SET
        uses = CASE WHEN kept.ends_at <= ${now} THEN 1 ELSE kept.uses + 1 END,
        ends_at = CASE WHEN kept.ends_at <= ${now} THEN excluded.ends_at ELSE kept.ends_at END
      RETURNING uses, ends_at`);
    if (window.uses <= limit.max) return;
    throw new TooManyRequestsException(limit.counts, Math.ceil((Date.parse(window.endsAt) - +now) / 1000));
  }
}
