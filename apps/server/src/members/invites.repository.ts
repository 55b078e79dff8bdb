import { Injectable } from '@nestjs/common';
import type { ReceivedInvite, Role, SentInvite, Workspace } from '@roomtone/core';
import { Database, raw, sql } from '../database/database';

@Injectable()
export class InvitesRepository {
  constructor(private readonly db: Database) {}

  add({ id, kind }: Workspace, invite: { email: string; role: Role; invitedBy: string; sentAt: Date }) {
    return this.db.one<SentInvite>(sql`
      INSERT INTO invites (${raw(`${kind}_id`)}, email, role, invited_by, sent_at)
      VALUES (${id}, ${invite.email}, ${invite.role}, ${invite.invitedBy}, ${invite.sentAt})
      RETURNING *`);
  }

  find(id: string) {
    return this.db.maybe<{ email: string; workspaceId: string }>(
      sql`SELECT email, workspace_id FROM invites WHERE id = ${id}`,
    );
  }

  sentBy(workspaceId: string) {
    return this.db.many<SentInvite>(
      sql`SELECT * FROM invites WHERE workspace_id = ${workspaceId} ORDER BY email`,
    );
  }

  addressedTo(email: string) {
    return this.db.many<ReceivedInvite>(sql`
      SELECT id, role,
        (SELECT to_json(workspaces) FROM workspaces WHERE id = workspace_id) AS workspace,
        (SELECT display_name FROM users WHERE id = invited_by) AS inviter_name
      FROM invites WHERE email = ${email}
      ORDER BY sent_at DESC`);
  }

  async refusesNotices(email: string): Promise<boolean> {
    return Boolean(
      await this.db.maybe(sql`SELECT id FROM users WHERE email = ${email} AND NOT wants_notices`),
    );
  }

  markSent(id: string, sentAt: Date) {
    return this.db.one<SentInvite>(sql`UPDATE invites SET sent_at = ${sentAt} WHERE id = ${id} RETURNING *`);
  }

  turnIntoMembership(id: string, userId: string) {
    return this.db.run(sql`
      WITH invite AS (DELETE FROM invites WHERE id = ${id} RETURNING *)
      INSERT INTO memberships (user_id, band_id, venue_id, role)
      SELECT ${userId}, band_id, venue_id, role FROM invite`);
  }

  remove(id: string) {
    return this.db.run(sql`DELETE FROM invites WHERE id = ${id}`);
  }
}
