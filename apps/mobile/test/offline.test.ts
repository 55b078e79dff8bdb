import { answers } from './support/server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NEVER_SAVED } from '@roomtone/core';
import { AxiosError } from 'axios';
import { disk, resetDisk } from 'expo-file-system';
import { provideDevice } from '@/device/device';
import { phoneDevice } from '@/device/phone';
import { editQueue, saveEdit, whenSent } from '@/services/offline/editQueue';
import { keepAnswer, offlineCache } from '@/services/offline/offlineCache';
import { sendEdits, trySending } from '@/services/offline/sendEdits';
import { queryClient } from '@/services/queryClient';

const draft = (id, fields = {}) => ({ id, bandId: 'band', title: id, updatedAt: NEVER_SAVED, ...fields });

async function relaunch(userId = 'vera') {
  await trySending();
  await editQueue.stop('vera');
  // Another account's start ends the mirroring, so that clearing memory leaves the disk alone.
  await offlineCache.start('nobody');
  queryClient.clear();
  await offlineCache.start(userId);
  await editQueue.start(userId);
  await trySending();
}

/** Has the server accept saves at these paths, and returns what it gets. */
function acceptSaves(paths, meanwhile = async () => {}) {
  const received = [];
  for (const path of paths) {
    answers.set(`PUT /bands/band/${path}`, async ({ data }) => {
      const version = received.push(JSON.parse(data));
      await meanwhile(version);
      return { saved: { ...JSON.parse(data), updatedAt: `v${version}` }, overwrote: false };
    });
  }
  return received;
}

beforeEach(async () => {
  answers.clear();
  resetDisk();
  provideDevice(phoneDevice);
  await relaunch();
});

afterEach(() => Promise.all([editQueue.stop('vera'), offlineCache.stop('vera')]));

test('a full store drops lists, then the charts longest unopened, and never the workspaces', async () => {
  keepAnswer(['account', 'workspaces'], ['band']);
  for (let song = 0; song < 100; song++) {
    keepAnswer(['band', 'song', `${song}`], { body: '海'.repeat(20_000) });
    if (song === 60) keepAnswer(['band', 'takes'], ['a take']);
  }
  keepAnswer(['band', 'huge'], 'x'.repeat(2_100_000));
  await relaunch();

  const kept = (...queryKey) => queryClient.getQueryData(queryKey) !== undefined;
  expect([
    kept('account', 'workspaces'),
    kept('band', 'song', '50'),
    kept('band', 'song', '99'),
  ]).not.toContain(false);
  expect([kept('band', 'takes'), kept('band', 'song', '0'), kept('band', 'huge')]).not.toContain(true);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Buffer.byteLength(stored.flat().join(''))).toBeLessThan(4_100_000);
});

test('damaged records cost only themselves', async () => {
  for (const id of ['cut', 'odd', 'whole']) keepAnswer(['band', 'song', id], { id });
  await relaunch();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(
    keys.find((key) => key.includes('cut')),
    '{"queryKey":["ba',
  );
  await AsyncStorage.setItem(
    keys.find((key) => key.includes('odd')),
    '7',
  );
  await phoneDevice.files.writeText('edits/vera.json', '{"version":1,"ed');
  await relaunch();

  expect(queryClient.getQueriesData({ queryKey: ['band'] })).toEqual([
    [['band', 'song', 'whole'], { id: 'whole' }],
  ]);
  expect([...disk.keys()]).toEqual(['file:///app/documents/edits/vera.json.damaged']);
});

test('edits wait for their own account, and a set follows the songs made for it', async () => {
  await saveEdit('set', draft('friday'));
  await saveEdit('song', draft('van'));
  await saveEdit('set', draft('friday', { items: [{ songId: 'van' }] }));
  await saveEdit('song', draft('van', { body: 'Second thoughts' }));
  await expect(whenSent('van')).rejects.toThrow("Can't reach server");

  await relaunch('ben');
  const received = acceptSaves(['songs/van', 'sets/friday']);
  await sendEdits();
  expect(received).toEqual([]);

  await relaunch('vera');
  expect(received).toMatchObject([
    { id: 'van', body: 'Second thoughts', baseUpdatedAt: null },
    { id: 'friday', items: [{ songId: 'van' }] },
  ]);
  expect(editQueue.unsent()).toBeUndefined();
});

test('an edit made while the last one is on its way builds on it', async () => {
  const editAgain = (body) => saveEdit('song', draft('tide', { body, updatedAt: 'v0' }));
  const received = acceptSaves(['songs/tide'], (version) => version === 1 && editAgain('two'));
  await editAgain('one');
  await sendEdits();
  await editAgain('three');
  await sendEdits();

  expect(received.map(({ body, baseUpdatedAt }) => `${body} on ${baseUpdatedAt}`)).toEqual([
    'one on v0',
    'two on v1',
    'three on v2',
  ]);
});

test('an edit that keeps breaking the server is kept for its author, and the next one goes', async () => {
  await saveEdit('song', draft('cursed'));
  await saveEdit('song', draft('van'));
  await trySending();
  const received = acceptSaves(['songs/van']);
  async function failThriceWith(status) {
    answers.set('PUT /bands/band/songs/cursed', (config) => {
      throw new AxiosError('Failed', 'ERR_BAD_RESPONSE', config, null, {
        status,
        config,
        data: { message: 'Oh' },
      });
    });
    for (let tries = 0; tries < 3; tries++) await trySending();
  }

  await failThriceWith(503);
  expect(received).toEqual([]);
  await failThriceWith(500);
  expect(received).toMatchObject([{ id: 'van' }]);
  expect(editQueue.unsent()).toBe('1 song or set list edit');
});
