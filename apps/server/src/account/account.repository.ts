import { Injectable } from '@nestjs/common';
import type { Preferences, User } from '@roomtone/core';
import { Database, sql } from '../database/database';

@Injectable()
export class AccountRepository {
  constructor(private readonly db: Database) {}

  preferences(userId: string) {
    return this.db.one<Preferences>(sql`SELECT wants_notices FROM users WHERE id = ${userId}`);
  }

  savePreferences(userId: string, { wantsNotices }: Preferences) {
    return this.db.one<Preferences>(
      sql`UPDATE users SET wants_notices = ${wantsNotices} WHERE id = ${userId} RETURNING wants_notices`,
    );
  }

  /** Foreign keys drop what was only the user's, and take their name off what the band keeps. */
  remove({ id, email }: User) {
    return this.db.run(sql`
      WITH invites AS (DELETE FROM invites WHERE email = ${email}),
      links AS (DELETE FROM sign_in_links WHERE email = ${email})
      DELETE FROM users WHERE id = ${id}`);
  }
}
