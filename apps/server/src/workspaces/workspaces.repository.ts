import { Injectable } from '@nestjs/common';
import type { BandChanges, NewBand, NewVenue, Workspace } from '@roomtone/core';
import { assignments } from '../database/assignments';
import { Database, sql } from '../database/database';

@Injectable()
export class WorkspacesRepository {
  constructor(private readonly db: Database) {}

  listOf(userId: string) {
    return this.db.many<Workspace>(sql`
      SELECT workspace.*, role
      FROM memberships, LATERAL (SELECT * FROM workspaces WHERE id = workspace_id LIMIT 1) AS workspace
      WHERE user_id = ${userId}
      ORDER BY kind, lower(name)`);
  }

  addBand(founderId: string, { name, timeZone }: NewBand) {
    return this.db.one<Workspace>(sql`
      WITH band AS (INSERT INTO bands (name, time_zone) VALUES (${name}, ${timeZone}) RETURNING *),
      founder AS (
        INSERT INTO memberships (user_id, band_id, role) SELECT ${founderId}, id, 'admin' FROM band RETURNING role
      )
      SELECT id, 'band' AS kind, name, time_zone, role FROM band, founder`);
  }

  changeBand(id: string, { name, timeZone }: BandChanges) {
    return this.db.one<NewBand>(sql`
      UPDATE bands SET ${assignments({ name, time_zone: timeZone })} WHERE id = ${id} RETURNING name, time_zone`);
  }

  removeBand(id: string) {
    return this.db.run(sql`DELETE FROM bands WHERE id = ${id}`);
  }

  addVenue(founderId: string, { name, city, timeZone }: NewVenue) {
    return this.db.one<Workspace>(sql`
      WITH venue AS (INSERT INTO venues (name, city, time_zone) VALUES (${name}, ${city}, ${timeZone}) RETURNING *),
      founder AS (
        INSERT INTO memberships (user_id, venue_id, role) SELECT ${founderId}, id, 'owner' FROM venue RETURNING role
      )
      SELECT id, 'venue' AS kind, name, time_zone, role FROM venue, founder`);
  }
}
