import { Injectable } from '@nestjs/common';
import type { DateRules, DirectoryStatus, ListingInput } from '@roomtone/core';
import { Database, sql } from '../database/database';

export interface VenueRow extends ListingInput, DateRules {
  id: string;
  directoryStatus: DirectoryStatus;
  rejection: string;
  takesRequests: boolean;
}

/** Whether anyone runs the venue here. An unclaimed listing has nobody. */
export const IS_STAFFED = sql`(SELECT true FROM memberships WHERE workspace_id = venues.id LIMIT 1) IS TRUE`;

@Injectable()
export class VenuesRepository {
  constructor(private readonly db: Database) {}

  find(id: string) {
    return this.db.one<VenueRow>(sql`SELECT *, ${IS_STAFFED} AS takes_requests FROM venues WHERE id = ${id}`);
  }

  /** Makes whatever else books at this venue wait until the transaction ends. */
  async lock(id: string) {
    await this.db.run(sql`SELECT FROM venues WHERE id = ${id} FOR NO KEY UPDATE`);
    return this.find(id);
  }

  saveRules(id: string, rules: DateRules) {
    return this.db.run(sql`
      UPDATE venues
      SET min_lead_days = ${rules.minLeadDays}, max_lead_days = ${rules.maxLeadDays},
        target_per_week = ${rules.targetPerWeek}, closed_weekdays = ${rules.closedWeekdays}
      WHERE id = ${id}`);
  }

  remove(id: string) {
    return this.db.run(sql`DELETE FROM venues WHERE id = ${id}`);
  }
}
