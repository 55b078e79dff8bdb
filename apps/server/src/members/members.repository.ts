import { Injectable } from '@nestjs/common';
import type { Role, RosterMember } from '@roomtone/core';
import { Database, sql } from '../database/database';

@Injectable()
export class MembersRepository {
  constructor(private readonly db: Database) {}

  /** Until the transaction ends, other changes to this band's or venue's people wait. */
  lockRoster(workspaceId: string) {
    return this.db.run(sql`SELECT pg_advisory_xact_lock(hashtext('roster'), hashtext(${workspaceId}))`);
  }

  of(workspaceId: string) {
    return this.db.many<RosterMember>(sql`
      SELECT id, display_name, email, role FROM memberships JOIN users ON users.id = user_id
      WHERE workspace_id = ${workspaceId}
      ORDER BY lower(display_name), id`);
  }

  setRole(workspaceId: string, userId: string, role: Role) {
    return this.db.one(sql`
      UPDATE memberships SET role = ${role}
      WHERE workspace_id = ${workspaceId} AND user_id = ${userId} RETURNING user_id`);
  }

  remove(workspaceId: string, userId: string) {
    return this.db.one(sql`
      DELETE FROM memberships WHERE workspace_id = ${workspaceId} AND user_id = ${userId} RETURNING user_id`);
  }
}
