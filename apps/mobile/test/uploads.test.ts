import { acceptUploads, happen, launchBand, press, sentFields, soundFiles } from './support/capture';
import { band } from './support/launchApp';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { useConnectionStore } from '@/stores/connectionStore';
import { disk, network, UploadType } from './mocks/fileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ANDROID = Platform.OS === 'android';
const PICKED = ANDROID ? 'content://downloads/7' : 'file:///app/cache/DocumentPicker/7.mp3';

async function uploadPickedFile() {
  disk.set(PICKED, Buffer.from('ID3\x04 and then the sound'));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: PICKED, name: 'Idea 2024-03-09.MP3', lastModified: 0 }],
  });
  await launchBand();
  await press('Upload audio');
  await press('Upload 1 take');
  await waitFor(() => expect(network.upload).toHaveBeenCalled());
}

test('a picked file is streamed from lasting storage, and deleted only on the server’s own receipt', async () => {
  network.upload.mockResolvedValue({ status: 200, body: '{"welcome":"to the café Wi-Fi"}' });
  await uploadPickedFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'audio/*',
    multiple: true,
    base64: false,
    copyToCacheDirectory: !ANDROID,
  });
  expect(disk.has(PICKED)).toBe(ANDROID);
  expect(network.upload.mock.calls[0]).toMatchObject([
    soundFiles()[0],
    'https://roomtone.example/takes',
    {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'audio/mpeg',
      headers: { Authorization: 'Bearer token' },
      parameters: { bandId: band.id, name: 'Idea 2024-03-09', sessionDate: '2024-03-09' },
    },
  ]);
  await screen.findByText('Saved on this phone');
  expect(soundFiles()).toHaveLength(1);

  acceptUploads();
  network.upload.mockResolvedValueOnce({ status: 403, body: '<h1>Sign in to the Wi-Fi</h1>' });
  await press(/^Retry Idea/);
  await happen(() => useConnectionStore.setState({ reachable: false }));
  await happen(() => useConnectionStore.setState({ reachable: true }));
  await waitFor(() => expect(soundFiles()).toEqual([]));
  expect(new Set(sentFields().map(({ id }) => id)).size).toBe(1);
});

test('an upload shows its progress, and neither cancelling nor a refusal costs the file', async () => {
  network.upload.mockImplementation(
    (_uri, _url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await uploadPickedFile();
  const { onProgress, signal } = network.upload.mock.lastCall[2];
  await happen(() => onProgress({ bytesSent: 64, totalBytes: 100 }));
  await screen.findByText('Uploading · 64%');

  await press(/^Upload options/);
  await press(/Cancel upload/);
  expect(signal.aborted).toBe(true);

  network.upload.mockResolvedValue({ status: 415, body: '{"message":"That is not audio."}' });
  await press(/^Retry Idea/);
  await screen.findAllByText('That is not audio.');
  expect(soundFiles()).toHaveLength(1);
});
