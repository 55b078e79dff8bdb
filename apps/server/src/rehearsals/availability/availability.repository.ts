import { Injectable } from '@nestjs/common';
import type { Day, MemberAvailability } from '@roomtone/core';
import { Database, sql, type Sql } from '../../database/database';

@Injectable()
export class AvailabilityRepository {
  constructor(private readonly db: Database) {}

  since(bandId: string, firstDay: Day) {
    return this.members(bandId, sql`day >= ${firstDay}`);
  }

  on(bandId: string, days: Day[]) {
    return this.members(bandId, sql`day = ANY (${days})`);
  }

  mark(userId: string, bandId: string, from: Day, to: Day) {
    return this.db.run(sql`
      INSERT INTO days_away (user_id, band_id, day)
      SELECT ${userId}, ${bandId}, generate_series(${from}::date, ${to}::date, '1 day')
      ON CONFLICT DO NOTHING`);
  }

  clear(userId: string, bandId: string, from: Day, to: Day) {
    return this.db.run(sql`
      DELETE FROM days_away WHERE user_id = ${userId} AND band_id = ${bandId} AND day BETWEEN ${from} AND ${to}`);
  }

  private members(bandId: string, wantedDays: Sql) {
    return this.db.many<MemberAvailability>(sql`
      SELECT id, display_name, ARRAY(
        SELECT day FROM days_away WHERE user_id = users.id AND band_id = ${bandId} AND ${wantedDays} ORDER BY day
      ) AS days_away
      FROM memberships JOIN users ON users.id = user_id
      WHERE workspace_id = ${bandId}
      ORDER BY lower(display_name), id`);
  }
}
