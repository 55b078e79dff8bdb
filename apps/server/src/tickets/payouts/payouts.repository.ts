import { Injectable } from '@nestjs/common';
import { Database, sql } from '../../database/database';
import type { AccountStatus } from '../payments/payments';

@Injectable()
export class PayoutsRepository {
  constructor(private readonly db: Database) {}

  accountOf(venueId: string) {
    return this.db.maybe<{ accountId: string; status: AccountStatus }>(
      sql`SELECT account_id, status FROM payout_accounts WHERE venue_id = ${venueId}`,
    );
  }

  attach(venueId: string, accountId: string) {
    return this.db.run(sql`
      INSERT INTO payout_accounts (venue_id, account_id, status) VALUES (${venueId}, ${accountId}, 'incomplete')
      ON CONFLICT (venue_id) DO UPDATE SET account_id = excluded.account_id, status = excluded.status`);
  }

  setStatus(accountId: string, status: AccountStatus) {
    return this.db.run(sql`UPDATE payout_accounts SET status = ${status} WHERE account_id = ${accountId}`);
  }
}
