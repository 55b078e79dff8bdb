import { once } from 'node:events';
import { seedDemo } from '../demo';
import { assembleCast } from '../demo/cast';
import { headlineGig } from '../demo/gigs';
import { startTemporaryServer } from './temporary-stack';

// For the tests under the phone presets, which cannot load server code: runs a server that holds the demo,
// tells the parent process about it, and stops when the parent lets go.

const server = await startTemporaryServer();
try {
  const { world } = server;
  await seedDemo(world);
  const cast = await assembleCast(world);
  const { vera, ferries, lantern } = cast;
  await world.join(vera, lantern, 'owner');
  const { id: gigId } = await headlineGig(cast);
  const [records] = await world.sql(
    `SELECT
      (SELECT id FROM songs WHERE band_id = $1 AND title = 'Harbor Lights') AS "songId",
      (SELECT id FROM set_lists WHERE band_id = $1 AND name = 'Friday headline') AS "setId",
      (SELECT id FROM takes WHERE band_id = $1 AND song_id IS NULL LIMIT 1) AS "takeId",
      (SELECT id FROM polls WHERE band_id = $1 ORDER BY deadline DESC LIMIT 1) AS "pollId",
      (SELECT rehearsal_id FROM takes WHERE starred LIMIT 1) AS "rehearsalId",
      (SELECT id FROM gig_acts WHERE band_id = $1 AND gig_id = $3) AS "actId",
      (SELECT id FROM booking_requests WHERE venue_id = $2 AND status = 'pending' LIMIT 1) AS "requestId",
      (SELECT open_mic_id FROM open_mic_signups LIMIT 1) AS "openMicId"`,
    [ferries.id, lantern.id, gigId],
  );
  process.send?.({
    serverUrl: world.url,
    session: { token: vera.token, user: vera.user },
    params: { ...records, gigId, workspaceId: ferries.id, venueId: lantern.id },
  });
  if (process.connected) await once(process, 'disconnect');
} finally {
  await server.stop();
}
