import { join, raw, sql, type Sql } from './database';

/** The SET list of a partial update, by column name. Undefined leaves a column alone; null clears it. */
export function assignments(columns: Record<string, unknown>): Sql {
  const given = Object.entries(columns).filter(([, value]) => value !== undefined);
  return given.length ? join(given.map(([column, value]) => sql`${raw(column)} = ${value}`)) : sql`id = id`;
}
