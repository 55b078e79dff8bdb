import { readFile, writeFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { addTake, converted, decodeAudio, makeAudio, probeAudio, tone } from '../support/audio';
import { useServer } from '../support/test-server';

const server = useServer();
let vera, bandId;

beforeAll(async () => {
  vera = await server.person();
  bandId = (await server.band(vera)).id;
});

const ENCODER_DELAY = 1105;
const bytesOf = async (file) => Buffer.from(await file.arrayBuffer());
const peakDb = (samples, fromSec, toSec) =>
  20 * Math.log10(samples.subarray(fromSec * 44_100, toSec * 44_100).reduce((a, b) => Math.max(a, b)));

async function originalPath(take) {
  const [{ storage_name: name }] = await server.sql('SELECT storage_name FROM recordings WHERE id = $1', [
    take.recordingId,
  ]);
  return server.mediaStore.pathOf(`originals/${name}`);
}

test('a take encoded in pieces is a 192 kbit/s MP3 with no click, gap or shift where they join', async () => {
  const file = await makeAudio('a.wav', `${tone(50, 443)} -af volume=4`);
  const take = await addTake(vera, file, { bandId });
  const mp3 = await vera.get(take.streamUrl);
  expect(await probeAudio(mp3)).toMatchObject({ bitrate: 192_000, seconds: expect.closeTo(50.04, 1) });

  const [before, after] = [await decodeAudio(await bytesOf(file)), await decodeAudio(mp3)];
  const errors = before.map((sample, index) => Math.abs(sample - after[index + ENCODER_DELAY]));
  expect(errors.subarray(2000, -2000).reduce((a, b) => Math.max(a, b))).toBeLessThan(0.025);
  expect((await readFile(await originalPath(take))).equals(await bytesOf(file))).toBe(true);
});

test.for(['-b:a 128k', '-b:a 16k -ar 8000'])(
  'a constant-bitrate MP3 (%s) keeps its very frames',
  async (options) => {
    const file = await makeAudio('a.mp3', `${tone(3)} ${options} -write_xing 0 -id3v2_version 0`);
    const take = await addTake(vera, file, { bandId });
    expect((await vera.get(take.streamUrl)).equals(await bytesOf(file))).toBe(true);
  },
);

test('a quiet recording is lifted by one gain, so its soft half stays as much softer', async () => {
  const file = await makeAudio('a.wav', `${tone(4)} -af volume=0.1,volume=0.25:enable=gte(t\\,2)`);
  const sound = await decodeAudio(await vera.get((await addTake(vera, file, { bandId })).streamUrl));
  expect(peakDb(sound, 0.5, 1.5)).toBeGreaterThan(-15);
  expect(peakDb(sound, 0.5, 1.5) - peakDb(sound, 2.5, 3.5)).toBeCloseTo(12, 0);
});

test('the lift stops short of clipping one loud hit', async () => {
  const file = await makeAudio('a.wav', `${tone(8)} -af volume=0.1,volume=30:enable=between(t\\,4\\,4.1)`);
  const peak = peakDb(
    await decodeAudio(await vera.get((await addTake(vera, file, { bandId })).streamUrl)),
    0,
    8,
  );
  expect(peak).toBeLessThan(-0.5);
  expect(peak).toBeGreaterThan(-3);
});

test('a failed take says why, has no MP3, and can be retried', async () => {
  const whole = await bytesOf(await makeAudio('a.wav', tone(2)));
  const take = await addTake(vera, new Blob([whole.subarray(0, whole.indexOf('data') + 8)]), { bandId });
  expect(take).toMatchObject({ status: 'failed', failure: 'The file holds no sound.', streamUrl: null });
  expect(await vera.send('GET', `/takes/${take.id}/mp3`)).toMatchObject({
    status: 409,
    body: { message: take.failure },
  });

  await writeFile(await originalPath(take), whole);
  await vera.post(`/takes/${take.id}/retry`);
  expect(await converted(vera, take.id)).toMatchObject({ status: 'ready', failure: null, durationSec: 2 });
});
