import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneFiles } from '@/device/phone/phoneFiles';
import { phoneTransfers } from '@/device/phone/phoneTransfers';
import { Directory, disk, File, network, resetDisk } from './mocks/fileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OUTGOING = { fileName: 'Slow Tide [live].mp3', mimeType: 'audio/mpeg' };

beforeEach(resetDisk);

test('a text outlasts a kill between the two steps in which a move replaces a file', async () => {
  await phoneFiles.writeText('unsent/a.json', 'old');
  const { move } = File.prototype;
  const killed = jest.spyOn(File.prototype, 'move').mockImplementation(async function (destination, options) {
    if (!destination.exists) return move.call(this, destination, options);
    destination.delete();
    throw new Error('Killed');
  });
  await expect(phoneFiles.writeText('unsent/a.json', 'new')).rejects.toThrow('Killed');
  killed.mockRestore();

  expect(await phoneFiles.list('unsent')).toEqual(['unsent/a.json']);
  expect(await phoneFiles.readText('unsent/a.json')).toBe('new');
  await phoneFiles.remove('unsent/a.json');
  expect(disk.size).toBe(0);
});

test('a download appears only when whole, and a cancelled one ends though its task never does', async () => {
  const download = (signal?) =>
    phoneTransfers.download({ url: 'https://roomtone.example/a.mp3', name: 'kept/a.mp3', signal });
  await expect(download()).rejects.toThrow('Offline');

  const control = new AbortController();
  network.download.mockImplementationOnce(() => new Promise(() => control.abort()));
  await expect(download(control.signal)).rejects.toThrow('cancelled');
  expect(disk.size).toBe(0);

  network.download.mockResolvedValueOnce('sound');
  await download();
  expect(await phoneFiles.sizeOf('kept/a.mp3')).toBe(5);
});

test('a file leaves the app under a readable name, on Android also into a picked folder', async () => {
  await phoneFiles.writeText('kept/a.mp3', 'sound');
  await phoneFiles.share('kept/a.mp3', OUTGOING);
  expect(shareAsync).toHaveBeenCalledWith('file:///app/cache/Slow%20Tide%20%5Blive%5D.mp3', {
    mimeType: 'audio/mpeg',
  });

  if (Platform.OS === 'ios') return expect(phoneFiles.saveToFolder).toBeUndefined();
  Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  expect(await phoneFiles.saveToFolder('kept/a.mp3', OUTGOING)).toBe(false);
  expect(await phoneFiles.saveToFolder('kept/a.mp3', OUTGOING)).toBe(true);
  expect([...disk.keys()]).toEqual([
    'file:///app/documents/kept/a.mp3',
    'content://picked-folder/Slow Tide [live].mp3',
  ]);
});
