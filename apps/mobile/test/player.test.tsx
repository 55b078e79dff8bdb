import { band, id, launchApp } from './support/launchApp';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { playlists } from './mocks/audioPlayback';
import { disk, network } from './mocks/fileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const take = {
  id: id(10),
  bandId: band.id,
  status: 'ready',
  song: { id: id(11), title: 'Harbor Lights', key: 'G', bpm: 112 },
  name: '',
  number: 2,
  sessionDate: '2027-01-05',
  noteCount: 1,
  durationSec: 248,
  sizeBytes: 3,
  waveform: [20, 80, 50],
  streamUrl: 'https://roomtone.example/take.mp3',
};

test('the player scrubs by screen reader, and hands over an MP3 in the platform’s own way', async () => {
  await launchApp({
    server: {
      [`GET /bands/${band.id}/sessions`]: { items: [{ date: take.sessionDate, takes: [take] }] },
      [`GET /takes/${take.id}/notes`]: [{ id: id(12), atSec: 37, text: '', author: null }],
    },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Play all' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Open player/ }));
  await act(async () => playlists[0].playUpTo(5));
  await screen.findByText('Marked while recording');

  await fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(playlists[0].api.seekTo).toHaveBeenCalledWith(15);

  network.download.mockResolvedValue('mp3');
  await userEvent.press(screen.getByRole('button', { name: 'Download MP3' }));
  const handedOver = () =>
    Platform.OS === 'ios'
      ? shareAsync.mock.lastCall?.[0]
      : [...disk.keys()].find((uri) => uri.startsWith('content:'));
  await waitFor(() => expect(decodeURI(handedOver())).toMatch(/\/2027-01-05 Harbor Lights - Take 2\.mp3$/));
  expect(network.download).toHaveBeenCalledWith(
    `https://roomtone.example/takes/${take.id}/mp3`,
    expect.objectContaining({ headers: { Authorization: 'Bearer token' } }),
  );
});
