import { idSchema, momentSchema, type ScheduleQuery } from '@roomtone/core';
import { z } from 'zod';
import { empty, raw, sql, type Sql } from '../database/database';
import { readCursor, toPage } from '../database/paging';

const keySchema = z.tuple([momentSchema, idSchema]);

const DIRECTIONS = {
  upcoming: { side: raw('>'), onward: raw('>'), order: raw('ASC') },
  past: { side: raw('<='), onward: raw('<'), order: raw('DESC') },
};

/** Ends a WHERE clause with one page of rows by their `ends_at`, walking away from now. */
export function awayFromNow({ when, cursor, limit }: ScheduleQuery, now: Date): Sql {
  const { side, onward, order } = DIRECTIONS[when];
  const key = readCursor(cursor, keySchema);
  return sql`
    ends_at ${side} ${now} ${key ? sql`AND (ends_at, id) ${onward} (${key[0]}, ${key[1]})` : empty}
    ORDER BY ends_at ${order}, id ${order} LIMIT ${limit + 1}`;
}

export const timelinePage = <Row extends { id: string; endsAt: string }>(
  rows: Row[],
  { limit }: ScheduleQuery,
) => toPage(rows, limit, (row) => [row.endsAt, row.id]);
