import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { addTake, decodeAudio, makeAudio } from '../support/audio';
import { useServer } from '../support/test-server';

const server = useServer();
let vera, bandId;

beforeAll(async () => {
  vera = await server.person();
  bandId = (await server.band(vera)).id;
});

/** Three seconds each of 300, 600 and 900 Hz. */
const steps = (name, options = '') =>
  makeAudio(name, `-f lavfi -i aevalsrc=0.5*sin(2*PI*300*(1+floor(t/3))*t):d=9 ${options}`.trim());

/** How long a take's MP3 plays, and its pitch to the nearest 100 Hz. */
async function hear(take) {
  const sound = await decodeAudio(await vera.get(`/takes/${take.id}/mp3`));
  const middle = sound.subarray(22_050, 66_150);
  const rises = middle.filter((sample, index) => sample > 0 && middle[index - 1] <= 0).length;
  return [Math.round(sound.length / 44_100), Math.round(rises / 100) * 100];
}

test('"Next song" makes a take of each part, ignoring a double tap and a cut past the end', async () => {
  const [first, second] = await Promise.all(
    ['One', 'Two'].map((title) => vera.post(`/bands/${bandId}/songs`, { title })),
  );
  const cuts = [{ atSec: 3 }, { atSec: 3.2, songId: second.id }, { atSec: 6 }, { atSec: 40 }];
  const marks = [{ atSec: 4 }, ...cuts.map((cut) => ({ kind: 'song', ...cut }))];
  const { id } = await addTake(vera, await steps('a.aac'), { bandId, songId: first.id, marks });

  const { takes } = await vera.get(`/takes/${id}/recording`);
  expect(takes.map((take) => take.songId)).toEqual([first.id, second.id, null]);
  expect(await Promise.all(takes.map(hear))).toEqual([
    [3, 300],
    [3, 600],
    [3, 900],
  ]);
  expect(await vera.get(`/takes/${takes[1].id}/notes`)).toMatchObject([{ atSec: 1, text: '' }]);
});

test('a note at either end of a take shows in that take alone', async () => {
  const marks = [3, 6].map((atSec) => ({ kind: 'song', atSec }));
  const { id } = await addTake(vera, await steps('a.wav'), { bandId, marks: [...marks, { atSec: 40 }] });
  const takes = async () => (await vera.get(`/takes/${id}/recording`)).takes;
  const [, middle] = await takes();
  for (const atSec of [0, 3]) await vera.post(`/takes/${middle.id}/notes`, { atSec, text: 'Here' });

  expect((await takes()).map((take) => take.noteCount)).toEqual([0, 2, 1]);
  expect(await vera.get(`/takes/${id}/notes`)).toEqual([]);
  expect(await vera.get(`/takes/${middle.id}/notes`)).toHaveLength(2);
});

test.for([['a.wav'], ['a.mp3', '-b:a 32k -ar 22050']])(
  '%s splits and joins again with nothing lost, notes included',
  async ([name, options]) => {
    const take = await addTake(vera, await steps(name, options), { bandId });
    const whole = await vera.get(take.streamUrl);
    await vera.post(`/takes/${take.id}/notes`, { atSec: 7, text: 'Here' });
    const other = { id: randomUUID(), songId: null, startSec: 6, endSec: 8 };
    const split = (parts, removedIds) => vera.put(`/takes/${take.id}/splits`, { parts, removedIds });

    const parts = [{ id: take.id, songId: null, startSec: 3, endSec: 6 }, other];
    await split(parts);
    expect(await Promise.all((await split(parts)).map(hear))).toEqual([
      [3, 600],
      [2, 900],
    ]);
    expect(await vera.get(`/takes/${other.id}/notes`)).toMatchObject([{ atSec: 1, text: 'Here' }]);

    const [joined, ...rest] = await split(
      [{ id: take.id, songId: null, startSec: 0, endSec: 99 }],
      [other.id],
    );
    expect([rest, (await vera.get(joined.streamUrl)).equals(whole)]).toEqual([[], true]);
    expect(await vera.get(`/takes/${take.id}/notes`)).toMatchObject([{ atSec: 7 }]);

    await expect(split([parts[0], { ...other, startSec: 70, endSec: 80 }])).rejects.toThrow(
      'The part at 1:10',
    );
    expect((await vera.get(`/takes/${take.id}`)).durationSec).toBe(take.durationSec);
  },
);
