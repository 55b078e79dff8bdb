import { Injectable } from '@nestjs/common';
import type { Advance, AdvanceChanges, AdvancePart } from '@roomtone/core';
import { assignments } from '../../database/assignments';
import { Database, sql, type Sql } from '../../database/database';
import { MediaService } from '../../media/media.service';

type AdvanceRow = Omit<Advance, 'photos' | 'stagePlot'> & Required<AdvanceChanges> & { actId: string };

/** Each act beside the `source` of its words and pictures: its own advance, or else, for a gig ahead, its band's last. */
const ACTS_WITH_SOURCE = sql`
  gig_acts AS act JOIN gigs ON gigs.id = gig_id
  LEFT JOIN advances AS own ON own.act_id = act.id
  LEFT JOIN advances AS source ON source.act_id = coalesce(
    own.act_id,
    (SELECT act_id FROM advances WHERE band_id = act.band_id AND status IN ('hold', 'confirmed')
     ORDER BY updated_at DESC LIMIT 1)
  )`;

const SOURCE_FIELDS = sql`
  coalesce(source.run_of_show, '') AS run_of_show, coalesce(source.bio, '') AS bio, source.stage_plot_id,
  ARRAY(
    SELECT id FROM media WHERE id = ANY(source.photo_ids) ORDER BY array_position(source.photo_ids, id)
  ) AS photo_ids`;

@Injectable()
export class AdvancesRepository {
  constructor(
    private readonly db: Database,
    private readonly media: MediaService,
  ) {}

  /** Every act's advance, sent or not, by the act's id. */
  async ofGig(gigId: string): Promise<Map<string, Advance>> {
    const rows = await this.db.many<AdvanceRow>(this.select(sql`act.gig_id = ${gigId}`));
    return new Map(rows.map((row) => [row.actId, this.withPictures(row)]));
  }

  async ofAct(actId: string): Promise<Advance> {
    return this.withPictures(await this.db.one<AdvanceRow>(this.select(sql`act.id = ${actId}`)));
  }

  /** Gives an act an advance of its own if it has none yet, and holds off other writers until the transaction ends. */
  async lock(actId: string): Promise<Advance> {
    await this.db.run(sql`
      INSERT INTO advances (act_id, band_id, run_of_show, bio, stage_plot_id, photo_ids)
      SELECT act.id, act.band_id, ${SOURCE_FIELDS} FROM ${ACTS_WITH_SOURCE} WHERE act.id = ${actId}
      ON CONFLICT (act_id) DO UPDATE SET act_id = excluded.act_id`);
    return this.ofAct(actId);
  }

  update(actId: string, { runOfShow, bio, photoIds, stagePlotId }: AdvanceChanges) {
    const columns = assignments({
      run_of_show: runOfShow,
      bio,
      photo_ids: photoIds,
      stage_plot_id: stagePlotId,
      updated_at: sql`now()`,
    });
    return this.db.run(sql`UPDATE advances SET ${columns} WHERE act_id = ${actId}`);
  }

  flag(actId: string, changedParts: AdvancePart[]) {
    return this.db.run(sql`UPDATE advances SET changed_parts = ${changedParts} WHERE act_id = ${actId}`);
  }

  markSent(actId: string, sentAt: Date) {
    return this.db.run(
      sql`UPDATE advances SET sent_at = ${sentAt}, changed_parts = '{}' WHERE act_id = ${actId}`,
    );
  }

  private select(condition: Sql): Sql {
    return sql`
      SELECT act.id AS act_id, ${SOURCE_FIELDS}, own.sent_at, coalesce(own.changed_parts, '{}') AS changed_parts,
        own.act_id IS NULL AND source.act_id IS NOT NULL AS carried_over,
        ARRAY(
          SELECT json_build_object('id', id, 'name', name, 'plusOnes', plus_ones)
          FROM guests WHERE act_id = act.id ORDER BY lower(name), id
        ) AS guest_list
      FROM ${ACTS_WITH_SOURCE} WHERE ${condition}`;
  }

  private withPictures({ photoIds, stagePlotId, ...advance }: AdvanceRow): Advance {
    return {
      ...advance,
      photos: photoIds.map((id) => this.media.picture(id)),
      stagePlot: stagePlotId ? this.media.picture(stagePlotId) : null,
    };
  }
}
