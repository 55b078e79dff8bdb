import { sql, type Sql } from '../../database/database';

/** How far before the end of its take, or of the recording, a note can be pinned at the latest. */
export const END_MARGIN_SEC = 0.002;

/** A note on a cut belongs to the take that starts there, even if the two edges were rounded apart. */
export const noteIsWithin = (startSec: Sql, endSec: Sql) =>
  sql`at_sec >= ${startSec} AND at_sec < coalesce(${endSec}, 'Infinity'::float8) - ${END_MARGIN_SEC / 2}`;
