import { Injectable } from '@nestjs/common';
import type { Workspace } from '@roomtone/core';
import type { Resource } from '../access/resources';
import { Database, raw, sql } from '../database/database';

export const PICTURE: Resource = {
  name: 'picture',
  holders: (id) => sql`SELECT coalesce(band_id, venue_id) FROM media WHERE id = ${id}`,
};

@Injectable()
export class MediaRepository {
  constructor(private readonly db: Database) {}

  add(id: string, owner: Workspace) {
    return this.db.run(sql`INSERT INTO media (id, ${raw(`${owner.kind}_id`)}) VALUES (${id}, ${owner.id})`);
  }

  async exists(id: string): Promise<boolean> {
    return Boolean(await this.db.maybe(sql`SELECT id FROM media WHERE id = ${id}`));
  }

  removeUnusedBefore(moment: Date) {
    return this.db.run(sql`
      DELETE FROM media WHERE id IN (
        SELECT id FROM media WHERE created_at < ${moment}
        EXCEPT SELECT unnest(photo_ids || stage_plot_id) FROM advances
        EXCEPT SELECT photo_id FROM venues
      )`);
  }
}
