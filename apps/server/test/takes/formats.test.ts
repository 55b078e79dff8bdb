import { readdir } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { addTake, decodeAudio, makeAudio, probeAudio, takeForm, tone } from '../support/audio';
import { useServer } from '../support/test-server';

const server = useServer();
let vera, bandId;

beforeAll(async () => {
  vera = await server.person();
  bandId = (await server.band(vera)).id;
});

const COVER = '-f lavfi -i color=red:s=32x32:d=0.04 -map 0 -map 1 -c:v mjpeg -disposition:v attached_pic';
const made =
  (name, options = '') =>
  () =>
    makeAudio(name, `${tone(2)} ${options}`.trim());
const renamed = (make, name) => async () => new File([await make()], name);
const torn = (make) => async () => (await make()).slice(0, -60);

test.concurrent.for([
  ['AAC in m4a', made('a.m4a')],
  ['ALAC', made('a.m4a', '-c:a alac')],
  ['fragmented m4a', made('a.m4a', '-movflags frag_keyframe+empty_moov')],
  ['m4a with cover art', made('a.m4a', COVER)],
  ['MP3 with cover art', made('a.mp3', COVER)],
  ['variable-bitrate MP3 with no header to say so', made('a.mp3', '-q:a 4 -write_xing 0')],
  ['24-bit broadcast WAV at 96 kHz', made('a.wav', '-c:a pcm_s24le -ar 96000 -write_bext 1')],
  ['8-bit RF64 at 8 kHz', made('a.wav', '-c:a pcm_u8 -ar 8000 -rf64 always')],
  ['ADPCM', made('a.wav', '-c:a adpcm_ms')],
  ['WAV with no size in its header', made('a.wav', '-seekable 0')],
  ['5.1 with sound in the bass channel alone', made('a.wav', '-af pan=5.1|LFE=c0')],
  ['eleven tracks with sound in the last alone', made('a.wav', '-af pan=11C|c10=c0')],
  ['ADTS with a torn last frame', torn(made('a.aac'))],
  ['MP3 with a torn last frame', torn(made('a.mp3'))],
  ['WebM with no duration', made('a.webm', '-live 1')],
  ['WAV named .mp3', renamed(made('a.wav'), 'take.mp3')],
  ['an upper-case, accented name', renamed(made('a.m4a'), 'RÉPÉTITION "1".M4A')],
])('%s becomes an MP3 of the right length, with its sound', async ([, make], { expect }) => {
  const take = await addTake(vera, await make(), { bandId });
  const mp3 = await vera.get(`/takes/${take.id}/mp3`);
  const { codec, seconds } = await probeAudio(mp3);
  expect(codec).toBe('mp3');
  for (const length of [take.durationSec, seconds]) expect(Math.abs(length - 2)).toBeLessThan(0.12);
  expect(take.waveform[30]).toBeGreaterThan(80);
});

test('ADTS that opens with silence gets its true length', async () => {
  const take = await addTake(vera, await makeAudio('a.aac', '-f lavfi -i anoisesrc=d=3 -af adelay=5s'), {
    bandId,
  });
  expect(take.durationSec).toBeCloseTo(8, 0);
  expect((await decodeAudio(await vera.get(take.streamUrl))).length / 44_100).toBeCloseTo(8, 0);
});

const storedFiles = async () => (await readdir(server.mediaStore.root, { recursive: true })).sort();
const textFile = (text) => async () => new File([await text()], 'take.mp3');
const playlist = async () =>
  `ffconcat version 1.0\nfile '${(await storedFiles()).find((name) => name.startsWith('mp3/'))}'\n`;

test.for([
  ['FLAC', made('a.flac')],
  ['Ogg', made('a.ogg')],
  ['AIFF', made('a.aiff')],
  ['CAF', made('a.caf')],
  ['FLAC named .wav', renamed(made('a.flac'), 'take.wav')],
  ['a film', made('a.mp4', '-f lavfi -i color=red:s=32x32:d=1 -c:v mpeg4')],
  ['an m4a cut off before its index', async () => (await made('a.m4a')()).slice(0, 4000)],
  ['an empty file', textFile(() => '')],
  ['text named .mp3', textFile(() => 'Verse, chorus, verse\n'.repeat(200))],
  ['a playlist named .mp3', textFile(playlist)],
])('%s is refused with 415, and leaves no file', async ([, make]) => {
  const before = await storedFiles();
  const answer = await vera.send('POST', '/takes', takeForm(await make(), { bandId }));
  expect(answer).toMatchObject({
    status: 415,
    body: { message: expect.stringMatching(/m4a, mp3 or wav|is empty/) },
  });
  expect(await storedFiles()).toEqual(before);
});

test('one byte over 200 MB is refused with 413, and leaves no file', async () => {
  const before = await storedFiles();
  const file = new File([...Array(200).fill(new Blob([Buffer.alloc(2 ** 20)])), 'x'], 'long.wav');
  const answer = await vera.send('POST', '/takes', takeForm(file, { bandId }));
  expect(answer).toMatchObject({ status: 413, body: { message: expect.stringContaining('200 MB') } });
  expect(await storedFiles()).toEqual(before);
});
