import { band, id, launchApp, openLink } from './support/launchApp';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { disk, resetDisk } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { phonePrinter } from '@/device/phone/phonePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ ...jest.requireActual('expo-sharing'), shareAsync: jest.fn() }));

const stamp = { bandId: band.id, updatedAt: '2027-01-01T00:00:00.000Z' };
const details = { title: 'Гавань', bpm: null, durationSec: 248 };
const song = {
  ...stamp,
  ...details,
  id: id(10),
  artist: null,
  detectedKey: 'G',
  keyOverride: null,
  body: '[D/F#]Огни',
};
const item = { ...details, songId: song.id, songKey: 'G', section: 'main', transposeSteps: 2 };
const set = { ...stamp, id: id(11), name: 'Fri/Sat', shareUrl: null, items: [item] };

beforeEach(resetDisk);

test('a set becomes a PDF in its keys, with margins, and is shared under its name', async () => {
  const rendered = 'file:///app/cache/Print/1.pdf';
  printToFileAsync.mockImplementation(async () => {
    disk.set(rendered, Buffer.from('%PDF'));
    return { uri: rendered, numberOfPages: 2 };
  });
  await launchApp({ server: { [`GET /sets/${set.id}`]: set, [`GET /sets/${set.id}/songs`]: [song] } });
  await screen.findByRole('tab', { name: /^Sets/ });
  await openLink(`sets/set/${set.id}`);
  await screen.findByText('Offline');
  await userEvent.press(screen.getByLabelText('Share or export'));
  await userEvent.press(await screen.findByText('With charts'));

  const shared = 'file:///app/cache/Fri%20Sat%20with%20charts.pdf';
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(shared, { mimeType: 'application/pdf' }));
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringMatching(/charset="utf-8".*E\/G#.*Огни/s),
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
  expect([disk.has(shared), disk.has(rendered)]).toEqual([true, false]);
});

test('closing the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await expect(phonePrinter.print('<p>Door list</p>')).resolves.toBeUndefined();

  printAsync.mockRejectedValueOnce(new Error('Provided printer is not available.'));
  await expect(phonePrinter.print('<p>Door list</p>')).rejects.toThrow('not available');
});
