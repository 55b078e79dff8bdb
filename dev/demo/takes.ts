import { addSeconds, momentAt, type Take, type Workspace } from '@roomtone/core';
import { addTake } from '../../apps/server/test/support/audio';
import type { Person } from '../../apps/server/test/support/client';
import type { Cast } from './cast';
import { recordingOf } from './recordings';
import { songsOf } from './songs';
import { pause, play } from './synth';

const TUNES = {
  'Harbor Lights': { bpm: 112, chords: 'G D Em C' },
  'Slow Tide': { bpm: 84, chords: 'Em C G D' },
  'Paper Maps': { bpm: 128, chords: 'D A Bm G' },
  'Night Bus': { bpm: 140, chords: 'A F#m D E' },
  'The Water Is Wide': { bpm: 72, chords: 'G C G D' },
};
type Title = keyof typeof TUNES;

const SESSIONS: [daysAgo: number, titles: Title[]][] = [
  [2, ['Harbor Lights', 'Slow Tide', 'Paper Maps', 'Harbor Lights', 'Night Bus']],
  [9, ['The Water Is Wide', 'Paper Maps', 'Slow Tide']],
];

export async function seedTakes({ vera, ben, dani, noor, ferries, orchard, day }: Cast): Promise<void> {
  const song = await songsOf(vera, ferries);

  async function record(
    by: Person,
    band: Workspace,
    daysAgo: number,
    order: number,
    file: Promise<File>,
    fields: object,
  ): Promise<Take> {
    const recordedAt = addSeconds(momentAt(day(-daysAgo), '19:10', band.timeZone), order * 900).toISOString();
    return addTake(by, await file, { bandId: band.id, recordedAt, ...fields });
  }

  const evening = Object.values(TUNES).flatMap((tune, seed) => [
    pause(24, seed),
    play(tune, 68 + 9 * (seed % 3), seed),
  ]);
  // Long enough for the app to suggest splitting it, as an MP3 that the server need not encode.
  const eveningFile = recordingOf(evening, 'evening.mp3', '-b:a 64k -compression_level 9');
  const [keeper, slow] = await Promise.all([
    ...SESSIONS.flatMap(([daysAgo, titles]) =>
      titles.map((title, order) =>
        record(
          vera,
          ferries,
          daysAgo,
          order,
          recordingOf([play(TUNES[title], 66 - daysAgo - 7 * order, daysAgo + order)]),
          { songId: song(title).id },
        ),
      ),
    ),
    record(ben, ferries, 16, 0, eveningFile, { name: 'The whole evening' }),
    record(noor, orchard, 4, 0, recordingOf([play({ bpm: 96, chords: 'Am F C G' }, 30, 1)]), {
      name: 'New idea',
    }),
  ]);

  await vera.patch(`/takes/${keeper.id}`, { starred: true });
  await ben.post(`/takes/${keeper.id}/notes`, { atSec: 9, text: 'Bass comes in a bar early' });
  await vera.post(`/takes/${keeper.id}/notes`, { atSec: 26, text: 'Keep this harmony' });
  await dani.post(`/takes/${keeper.id}/notes`, { atSec: 51, text: 'Try ending on the C' });
  await dani.post(`/takes/${slow.id}/notes`, { atSec: 14, text: 'We rush the chorus here' });
}
