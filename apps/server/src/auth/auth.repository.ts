import { Injectable } from '@nestjs/common';
import type { User } from '@roomtone/core';
import type { Caller } from '../access/rules';
import { Database, sql } from '../database/database';

const CODE_TRIES = 5;

@Injectable()
export class AuthRepository {
  constructor(private readonly db: Database) {}

  addLink(link: { tokenHash: string; codeHash: string; email: string; expiresAt: Date }) {
    return this.db.run(sql`
      INSERT INTO sign_in_links (token_hash, code_hash, email, expires_at)
      VALUES (${link.tokenHash}, ${link.codeHash}, ${link.email}, ${link.expiresAt})`);
  }

  findLink(tokenHash: string, now: Date) {
    return this.db.maybe(
      sql`SELECT email FROM sign_in_links WHERE token_hash = ${tokenHash} AND expires_at > ${now}`,
    );
  }

  spendLink(tokenHash: string, now: Date) {
    return this.db.maybe<{ email: string }>(sql`
      DELETE FROM sign_in_links WHERE token_hash = ${tokenHash} AND expires_at > ${now} RETURNING email`);
  }

  /** Counts a try against each of an address's codes that has one left, and returns those. */
  spendCodeTry(email: string, now: Date) {
    return this.db.many<{ tokenHash: string; codeHash: string; triesLeft: number }>(sql`
      UPDATE sign_in_links SET code_tries = code_tries + 1
      WHERE email = ${email} AND expires_at > ${now} AND code_tries < ${CODE_TRIES}
      RETURNING token_hash, code_hash, ${CODE_TRIES} - code_tries AS tries_left`);
  }

  removeExpiredLinks(now: Date) {
    return this.db.run(sql`DELETE FROM sign_in_links WHERE expires_at <= ${now}`);
  }

  findOrAddUser(email: string) {
    return this.db.one<User>(sql`
      INSERT INTO users (email) VALUES (${email})
      ON CONFLICT (email) DO UPDATE SET email = excluded.email
      RETURNING *`);
  }

  renameUser(id: string, displayName: string) {
    return this.db.one<User>(
      sql`UPDATE users SET display_name = ${displayName} WHERE id = ${id} RETURNING *`,
    );
  }

  addSession(userId: string, tokenHash: string) {
    return this.db.run(sql`INSERT INTO sessions (user_id, token_hash) VALUES (${userId}, ${tokenHash})`);
  }

  findCaller(tokenHash: string) {
    return this.db.maybe<Caller>(sql`
      SELECT users.id, email, display_name, users.created_at, sessions.id AS session_id
      FROM sessions JOIN users ON users.id = user_id
      WHERE token_hash = ${tokenHash}`);
  }

  removeSession(id: string) {
    return this.db.run(sql`DELETE FROM sessions WHERE id = ${id}`);
  }

  removeSessionsOf(userId: string) {
    return this.db.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
  }
}
