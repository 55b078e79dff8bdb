import { heldBy, type Resource } from '../access/resources';
import { sql } from '../database/database';

export const TAKE = heldBy('take', 'takes', 'band_id');
export const RECORDING = heldBy('recording', 'recordings', 'band_id');

export const NOTE: Resource = {
  name: 'note',
  holders: (id) =>
    sql`SELECT band_id FROM notes JOIN recordings ON recordings.id = recording_id WHERE notes.id = ${id}`,
};
