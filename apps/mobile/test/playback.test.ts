import { answers } from './support/server';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { provideDevice } from '@/device/device';
import { phoneDevice } from '@/device/phone';
import { keepSession, removeKeptSession } from '@/services/listening/keptSessions';
import { stepLoop } from '@/services/listening/loop';
import { closePlayer, playFile, playTakes, setRate } from '@/services/listening/playback';
import { ACCOUNT, queryClient } from '@/services/queryClient';
import { useConnectionStore } from '@/stores/connectionStore';
import { usePlayerStore, usePositionStore } from '@/stores/playerStore';
import { useToasts } from '@/stores/toastStore';
import { playlists, setAudioModeAsync } from './mocks/audioPlayback';
import { disk, network } from './mocks/fileSystem';

const date = '2027-01-05';
const signedTakes = (signature) =>
  ['Harbor Lights', 'Slow Tide', 'Paper Maps'].map((title, place) => ({
    id: `take-${place}`,
    bandId: 'band',
    status: 'ready',
    song: { id: `song-${place}`, title },
    name: '',
    number: 1,
    sessionDate: date,
    durationSec: 240,
    audioVersion: '0-240000',
    streamUrl: `https://roomtone.example/${place}.mp3?signature=${signature}`,
  }));
const takes = signedTakes('first');
const addresses = (some) => some.map((take) => take.streamUrl);

function serve(some) {
  answers.set('GET /bands/band/sessions', { items: [{ date, takes: some }] });
  for (const take of some) answers.set(`GET /takes/${take.id}`, take);
}

const native = () => playlists.at(-1);
const player = () => usePlayerStore.getState();
const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function hear(seconds) {
  await pass();
  native().finishLoading();
  await pass();
  native().playUpTo(seconds);
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  provideDevice(phoneDevice);
  queryClient.setQueryData([ACCOUNT, 'workspaces'], [{ id: 'band', name: 'The Late Ferries' }]);
  serve(takes);
});

afterEach(() => {
  closePlayer();
  expect(playlists.splice(0).filter((playlist) => !playlist.released)).toEqual([]);
  setRate(1);
  useToasts.setState([], true);
});

test('Play all sets the background mode, then hands the whole session to one playlist on the lock screen', async () => {
  playTakes(takes);
  await hear(1);

  const { api, sources } = native();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMixPersistent',
    }),
  );
  expect(setAudioModeAsync.mock.invocationCallOrder.at(-1)).toBeLessThan(
    api.play.mock.invocationCallOrder[0],
  );
  expect(sources).toEqual(addresses(takes));
  expect(api.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Harbor Lights · Take 1', artist: 'The Late Ferries', albumTitle: 'Tuesday, Jan 5' },
    { showNextTrack: true, showPreviousTrack: true },
  );

  native().turnTo(1);
  await hear(1);
  expect(native().lockScreen.title).toBe('Slow Tide · Take 1');
  expect(api.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(api.clearLockScreenControls).not.toHaveBeenCalled();
  expect(useToasts.getState()).toEqual([]);

  native().report({ playing: false }, true);
  await pass();
  expect([player().phase, native().lockScreen]).toEqual(['paused', undefined]);
});

test('a call is mirrored and left to the system, which a pause of our own would keep from resuming', async () => {
  playTakes(takes);
  await hear(30);
  native().setPlaying(false);
  await pass(600);
  expect(player().phase).toBe('paused');

  native().setPlaying(true);
  await hear(31);
  expect(player().phase).toBe('playing');
  expect(playlists).toHaveLength(1);
  expect(native().api.pause).not.toHaveBeenCalled();
});

test('after a dropped connection it carries on from the same spot and speed, with new addresses', async () => {
  playTakes(takes, 'take-1');
  setRate(0.75);
  await hear(95);
  const first = native();
  answers.clear();
  useConnectionStore.setState({ reachable: false });
  first.runDryAt(95.04);
  await pass();
  first.fail();
  await pass(62);
  expect(player()).toMatchObject({ phase: 'waiting', index: 1 });

  serve(signedTakes('second'));
  useConnectionStore.setState({ reachable: true });
  await pass();
  expect(native().sources).toEqual(addresses(signedTakes('second')));
  expect(first.api.clearLockScreenControls).not.toHaveBeenCalled();

  await hear(96);
  expect(native().api.seekTo.mock.calls).toEqual([[expect.closeTo(95, 1)]]);
  expect(native().api).toMatchObject({
    playbackRate: 0.75,
    currentStatus: { currentIndex: 1, playing: true },
  });
  expect([player().phase, first.released]).toEqual(['playing', true]);
});

test('after a long time with no signal it pauses at the spot', async () => {
  playTakes(takes);
  await hear(95);
  answers.clear();
  native().fail();
  await pass(11 * 60);
  expect(player()).toMatchObject({ phase: 'paused', index: 0 });
  expect(usePositionStore.getState().positionSec).toBe(95);
});

test('a take that keeps failing is skipped with a message', async () => {
  playTakes(takes);
  for (const patience of [5, 10, 20]) {
    await pass();
    const failing = native();
    failing.fail();
    await pass();
    if (native() === failing) await pass(patience);
  }
  await hear(1);
  expect(player()).toMatchObject({ phase: 'playing', index: 1 });
  expect(useToasts.getState()).toMatchObject([
    { message: 'Skipped “Harbor Lights · Take 1”: it wouldn’t play' },
  ]);
});

test('a loop turns on status events alone, since timers stop on a locked Android phone', async () => {
  playTakes(takes);
  await hear(20);
  stepLoop();
  await hear(28);
  stepLoop();
  await hear(28.05);
  expect(native().api.seekTo.mock.calls).toEqual([[20], [20]]);
  expect(native().api.loop).toBe('single');
  stepLoop();
  expect(native().api.loop).toBe('none');
});

test('a kept session plays from its files, which go when it is removed', async () => {
  network.download.mockResolvedValue('mp3');
  await keepSession('band', date);
  await pass();
  playTakes(takes);
  await hear(1);
  expect(native().sources).toEqual([...disk.keys()]);

  await removeKeptSession({ bandId: 'band', date });
  expect(disk.size).toBe(0);
});

test('a local file that went once it was uploaded carries on from the server', async () => {
  const { id, bandId, song } = takes[0];
  playFile({
    id,
    bandId,
    song,
    name: '',
    sessionDate: date,
    durationSec: 240,
    uri: 'file:///app/documents/take.aac',
  });
  await hear(12);
  native().fail();
  await pass();
  if (playlists.length === 1) await pass(5);
  await hear(13);
  expect(native().sources).toEqual([takes[0].streamUrl]);
  expect(native().api.seekTo).toHaveBeenCalledWith(12);
});

test.each(['ios/AudioModule.swift', 'android/src/main/java/expo/modules/audio/AudioModule.kt'])(
  'all that the stand-in offers is declared in %s',
  async (path) => {
    const source = readFileSync(join(dirname(require.resolve('expo-audio/package.json')), path), 'utf8');
    const declaration = source.split('Class(').find((part) => part.startsWith('AudioPlaylist'));
    playTakes(takes);
    await pass();
    const inherited = ['release', 'addListener'];
    for (const member of Object.keys(native().api).filter((name) => !inherited.includes(name)))
      expect(declaration).toMatch(new RegExp(`(Function|Property)\\("${member}"\\)`));
  },
);
