import { BadRequestException } from '@nestjs/common';
import type { Page } from '@roomtone/core';
import type { z } from 'zod';

/** The sort key that a cursor holds, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new BadRequestException('That cursor does not belong to this list');
  }
}

/** Makes a page from rows fetched with `LIMIT limit + 1`; the spare row shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, sortKey: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null,
  };
}
