import { sql, type Sql } from '../database/database';

/** Whether a rehearsal is going on at a moment. Bands start early and run late, so half an hour either side counts. */
export const isOnAt = (moment: Sql) => sql`
  cancelled_at IS NULL
  AND starts_at <= ${moment} + interval '30 minutes' AND ends_at >= ${moment} - interval '30 minutes'`;
