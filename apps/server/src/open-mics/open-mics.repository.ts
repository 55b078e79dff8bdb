import { Injectable } from '@nestjs/common';
import {
  addSeconds,
  idSchema,
  momentSchema,
  openMicEnd,
  signupStateOf,
  type HouseBandChoice,
  type OpenMic,
  type OpenMicInput,
  type OpenMicQuery,
} from '@roomtone/core';
import { z } from 'zod';
import { heldBy } from '../access/resources';
import { Clock } from '../common/clock';
import { Database, empty, raw, sql } from '../database/database';
import { readCursor, toPage } from '../database/paging';
import { Settings } from '../settings';

export const OPEN_MIC = heldBy('openMic', 'open_mics', 'venue_id');

/** Nights run late, so one counts as coming for this long after its last slot. */
const OVERRUN_SEC = 4 * 60 * 60;

type Row = Omit<OpenMic, 'state' | 'formUrl'>;

/** The column that names a night's venue or its house band. */
type Side = 'venue_id' | 'house_band_id';

const ROWS = sql`
  SELECT night.id, venue_id, venues.name AS venue_name, venues.time_zone, title, kind, starts_at,
    slot_count, slot_minutes, lock_at, locked_by_host, house_band_id,
    coalesce(bands.name, house_band_name) AS house_band_name,
    (SELECT count(*) FROM open_mic_signups WHERE open_mic_id = night.id AND status = 'active') AS taken
  FROM open_mics AS night
  JOIN venues ON venues.id = venue_id
  LEFT JOIN bands ON bands.id = house_band_id`;

const COLUMNS = sql`title, kind, starts_at, ends_at, slot_count, slot_minutes, lock_at, house_band_id, house_band_name`;
const valuesOf = (night: OpenMicInput) => sql`
  ${night.title}, ${night.kind}, ${night.startsAt}, ${openMicEnd(night)}, ${night.slotCount}, ${night.slotMinutes},
  ${night.lockAt}, ${night.houseBandId}, ${night.houseBandId ? '' : night.houseBandName}`;

@Injectable()
export class OpenMicsRepository {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  async list(column: Side, id: string, { when, cursor, limit }: OpenMicQuery) {
    const after = readCursor(cursor, z.tuple([momentSchema, idSchema]));
    const [beyond, direction] = when === 'coming' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
    const rows = await this.db.many<Row>(sql`
      ${ROWS}
      WHERE ${raw(column)} = ${id} AND ends_at ${beyond} ${addSeconds(this.clock.now(), -OVERRUN_SEC)}
        ${after ? sql`AND (starts_at, night.id) ${beyond} (${after[0]}, ${after[1]})` : empty}
      ORDER BY starts_at ${direction}, night.id ${direction}
      LIMIT ${limit + 1}`);
    const nights = rows.map((row) => this.complete(row));
    return toPage(nights, limit, (night) => [night.startsAt, night.id]);
  }

  async yetToStart(column: Side, id: string): Promise<OpenMic[]> {
    const rows = await this.db.many<Row>(
      sql`${ROWS} WHERE ${raw(column)} = ${id} AND starts_at > ${this.clock.now()}`,
    );
    return rows.map((row) => this.complete(row));
  }

  async get(id: string): Promise<OpenMic> {
    return this.complete(await this.db.one<Row>(sql`${ROWS} WHERE night.id = ${id}`));
  }

  /** Runs a change of a night or its list in a transaction, one at a time, so that no slot is given twice. */
  changing<Result>(id: string, change: (night: OpenMic) => Promise<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      // A statement of its own, so that the read after it sees what the last holder added.
      await this.db.run(sql`SELECT FROM open_mics WHERE id = ${id} FOR UPDATE`);
      return change(await this.get(id));
    });
  }

  findTwin(venueId: string, { title, startsAt }: OpenMicInput) {
    return this.db.maybe<{ id: string }>(sql`
      SELECT id FROM open_mics WHERE venue_id = ${venueId} AND starts_at = ${startsAt} AND title = ${title}`);
  }

  add(venueId: string, night: OpenMicInput) {
    return this.db.one<{ id: string }>(sql`
      INSERT INTO open_mics (venue_id, ${COLUMNS}) VALUES (${venueId}, ${valuesOf(night)}) RETURNING id`);
  }

  /** A new closing time takes over from the host's own lock or unlock. */
  async update(id: string, night: OpenMicInput) {
    await this.db.run(sql`
      UPDATE open_mics
      SET (${COLUMNS}) = (${valuesOf(night)}),
        locked_by_host = CASE WHEN lock_at = ${night.lockAt} THEN locked_by_host END
      WHERE id = ${id}`);
  }

  async setHostLock(id: string, locked: boolean | null) {
    await this.db.run(sql`UPDATE open_mics SET locked_by_host = ${locked} WHERE id = ${id}`);
  }

  async remove(id: string) {
    await this.db.run(sql`DELETE FROM open_mics WHERE id = ${id}`);
  }

  /** Bands are private, so a host can name only those that have worked at the venue, and their own. */
  knownBands(venueId: string, hostId: string) {
    return this.db.many<HouseBandChoice>(sql`
      SELECT id, name FROM bands
      WHERE id IN (
        SELECT band_id FROM gig_acts JOIN gigs ON gigs.id = gig_id WHERE venue_id = ${venueId}
        UNION SELECT house_band_id FROM open_mics WHERE venue_id = ${venueId}
        UNION SELECT band_id FROM memberships WHERE user_id = ${hostId}
      )
      ORDER BY lower(name)`);
  }

  private complete(row: Row): OpenMic {
    return {
      ...row,
      state: signupStateOf(row, this.clock.now()),
      formUrl: `${this.settings.publicUrl}/open-mic/${row.id}`,
    };
  }
}
