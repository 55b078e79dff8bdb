import { foldText } from '@roomtone/core';
import { join, sql, type Sql } from '../../database/database';

/** The condition that a row's `search_text` holds every word typed, in any order. */
export function matchesSearch(typed: string): Sql {
  const words = foldText(typed).split(/[ ,#]+/);
  return join(
    words.map((word) => sql`strpos(search_text, ${word}) > 0`),
    ' AND ',
  );
}
