import { raw, sql, type Sql } from '../database/database';

/** A kind of record that belongs to bands or venues. */
export interface Resource {
  name: string;
  /** Selects one column: the id of each band or venue that holds the record. No row means no record. */
  holders(id: string): Sql;
}

/** A record of one band or venue, which a column of its table names. */
export const heldBy = (name: string, table: string, column: 'id' | 'band_id' | 'venue_id'): Resource => ({
  name,
  holders: (id) => sql`SELECT ${raw(column)} FROM ${raw(table)} WHERE id = ${id}`,
});

export const WORKSPACE = heldBy('workspace', 'workspaces', 'id');
export const BAND = heldBy('band', 'bands', 'id');
export const VENUE = heldBy('venue', 'venues', 'id');
export const SONG = heldBy('song', 'songs', 'band_id');
export const SET_LIST = heldBy('setList', 'set_lists', 'band_id');
export const REHEARSAL = heldBy('rehearsal', 'rehearsals', 'band_id');
