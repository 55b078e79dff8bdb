import { band, launchApp, openLink } from './launchApp';
import { act, screen, userEvent } from '@testing-library/react-native';
import { discardRecording } from '@/services/capture/recording';
import { recorder } from '../mocks/audioRecording';
import { disk, network, resetDisk } from '../mocks/fileSystem';

export const press = async (name) => userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

/** Lets the system do something, and the app react. */
export const happen = (event) =>
  act(async () => {
    event();
    await new Promise((resolve) => setTimeout(resolve, 20));
  });

export const soundFiles = () => [...disk.keys()].filter((uri) => /documents.*\.(aac|m4a|mp3)$/.test(uri));
export const sentFields = () => network.upload.mock.calls.map(([, , { parameters }]) => parameters);

export function acceptUploads() {
  network.upload.mockImplementation(async (_uri, _url, { parameters: { id } }) => ({
    status: 201,
    body: JSON.stringify({ id, recordingId: id }),
  }));
}

export const launchBand = (server = {}) =>
  launchApp({ server: { [`GET /bands/${band.id}/sessions`]: { items: [], nextCursor: null }, ...server } });

export async function startRecording() {
  await launchBand();
  await screen.findByRole('tab', { name: /^Rehearse/ });
  await openLink('record');
  await press('Record');
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  recorder.metering = -25;
});
afterEach(() => act(discardRecording));
