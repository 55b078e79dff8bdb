import { Injectable } from '@nestjs/common';
import { idSchema, type DirectoryEntry, type DirectoryQuery } from '@roomtone/core';
import { z } from 'zod';
import { Database, empty, join, sql } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { IS_STAFFED } from '../venues.repository';
import { searchPatternsOf } from './search-text';

const EARTH_DIAMETER_KM = 12_742;

type EntryRow = Omit<DirectoryEntry, 'photo'> & { photoId: string | null; sortName: string };

const ENTRY = sql`id, name, city, address, capacity, lat, lng, photo_id, sort_name`;
const nameKeySchema = z.tuple([z.string(), idSchema]);
const distanceKeySchema = z.tuple([z.number(), z.string(), idSchema]);

/** Public listings whose name or city holds every word typed, in any order. */
function matching(search: string) {
  const conditions = searchPatternsOf(search).map((pattern) => sql`search_text LIKE ${pattern}`);
  return join([sql`directory_status IN ('live', 'claimed')`, ...conditions], ' AND ');
}

@Injectable()
export class DirectoryRepository {
  constructor(private readonly db: Database) {}

  async byName({ search, cursor, limit }: DirectoryQuery) {
    const after = readCursor(cursor, nameKeySchema);
    const rows = await this.db.many<EntryRow>(sql`
      SELECT ${ENTRY}, ${IS_STAFFED} AS takes_requests, NULL AS distance_km
      FROM venues
      WHERE ${matching(search)} ${after ? sql`AND (sort_name, id) > (${join(after)})` : empty}
      ORDER BY sort_name, id LIMIT ${limit + 1}`);
    return toPage(rows, limit, (row) => [row.sortName, row.id]);
  }

  async byDistance({ search, lat, lng, cursor, limit }: DirectoryQuery) {
    const after = readCursor(cursor, distanceKeySchema);
    const chord = sql`place <-> globe_point(${lat}, ${lng})`;
    // The index orders by distance alone, so it hands over all that tie, and names settle those.
    const rows = await this.db.many<EntryRow & { chord: number }>(sql`
      SELECT *, ${IS_STAFFED} AS takes_requests,
        CASE WHEN chord <= 2 THEN ${EARTH_DIAMETER_KM} * asin(chord / 2) END AS distance_km
      FROM (
        SELECT ${ENTRY}, ${chord} AS chord
        FROM venues
        WHERE ${matching(search)} ${after ? sql`AND (${chord}, sort_name, id) > (${join(after)})` : empty}
        ORDER BY chord FETCH FIRST (${limit + 1}) ROWS WITH TIES
      ) AS venues
      ORDER BY chord, sort_name, id LIMIT ${limit + 1}`);
    return toPage(rows, limit, (row) => [row.chord, row.sortName, row.id]);
  }
}
