import { acceptUploads, happen, press, sentFields, soundFiles, startRecording } from './support/capture';
import { screen, waitFor } from '@testing-library/react-native';
import {
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { endSession } from '@/services/account/session';
import { enterPlaybackMode } from '@/services/audioMode';
import { recorder } from './mocks/audioRecording';
import { disk, Paths } from './mocks/fileSystem';

const ANDROID = Platform.OS === 'android';
const THREE_HOURS = 10_800;
const mode = () => setAudioModeAsync.mock.lastCall[0];
const storedEntries = () =>
  [...disk].filter(([uri]) => uri.includes('/unsent/')).map(([, json]) => JSON.parse(json));

test('a take is on record, in lasting storage and a format that survives a kill, before its first sound', async () => {
  let entriesAtStart;
  recorder.record.mockImplementationOnce(() => {
    entriesAtStart = storedEntries();
    recorder.isRecording = true;
  });
  await startRecording();

  expect(recorder.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
    directory: 'document',
    extension: '.aac',
    android: { outputFormat: 'aac_adts', audioEncoder: 'aac', audioSource: 'unprocessed' },
    ios: { outputFormat: 'aac ' },
  });
  expect(recorder.record).toHaveBeenCalledWith({ forDuration: THREE_HOURS });
  expect(entriesAtStart.map(({ file }) => Paths.document.uri + file)).toEqual([recorder.uri]);
  expect(requestNotificationPermissionsAsync).toHaveBeenCalledTimes(ANDROID ? 1 : 0);

  await enterPlaybackMode();
  expect(mode()).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
    allowsRecording: true,
    allowsBackgroundRecording: true,
  });

  recorder.hear(30);
  await press('Save');
  await screen.findByText('Take saved');
  expect(mode()).toMatchObject({ allowsRecording: false, shouldPlayInBackground: true });
  expect(storedEntries()).toMatchObject([{ stage: 'queued', durationSec: 30 }]);
});

test('a denied microphone leads to the settings', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await startRecording();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(recorder.prepareToRecordAsync).not.toHaveBeenCalled();
  await press('Try again');
  expect(recorder.isRecording).toBe(true);
});

test('it warns of little space, of distortion, and of a call that paused it unannounced', async () => {
  Paths.availableDiskSpace = 40e6;
  await startRecording();
  await screen.findByText(/room for about 41 min/);

  recorder.metering = ANDROID ? 0 : -9;
  await screen.findByText('Too loud');

  recorder.isRecording = false;
  await screen.findByText(/paused the recording/);
  await press('Resume');
  expect(recorder.record).toHaveBeenLastCalledWith();
  expect(recorder.isRecording).toBe(true);
});

test('a start that fails in silence is reported, and leaves the recorder free', async () => {
  recorder.record.mockImplementationOnce(() => {});
  await startRecording();
  await screen.findByText(/microphone is busy/);
  expect([...soundFiles(), ...storedEntries()]).toEqual([]);
  await press('Record');
  expect(recorder.isRecording).toBe(true);
});

test('a phone that refuses the safest way still records, and never through earbuds', async () => {
  recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Failed to prepare'));
  recorder.getAvailableInputs.mockReturnValue([
    { uid: 'buds', type: ANDROID ? 'BluetoothSCO' : 'BluetoothHFP' },
    { uid: 'own', type: 'MicrophoneBuiltIn' },
  ]);
  await startRecording();

  expect(recorder.isRecording).toBe(true);
  expect(recorder.uri).toMatch(ANDROID ? /\.aac$/ : /\.m4a$/);
  expect(mode().allowsBackgroundRecording).toBe(!ANDROID);
  expect(screen.queryAllByText(/Keep Roomtone on screen/)).toHaveLength(ANDROID ? 1 : 0);
  expect(recorder.setInput.mock.calls).toEqual(ANDROID ? [] : [['own']]);
});

test('a full or broken file is sent and a new one opened, while a stop from outside ends the recording', async () => {
  acceptUploads();
  await startRecording();
  const filesOpened = async (count) => {
    await waitFor(() => expect(recorder.record).toHaveBeenCalledTimes(count));
    expect(recorder.isRecording).toBe(true);
  };

  // Locked for three hours, the app reads nothing until the file ends.
  const now = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + THREE_HOURS * 1000);
  await happen(() => {
    recorder.hear(THREE_HOURS);
    recorder.finish();
  });
  await filesOpened(2);

  recorder.hear(THREE_HOURS - 600);
  await press('Next song');
  await filesOpened(3);
  await press('Close');

  recorder.hear(90);
  await screen.findByText('01:30');
  await happen(() =>
    recorder.emit(ANDROID ? { hasError: true, url: null } : { mediaServicesDidReset: true, url: null }),
  );
  await filesOpened(4);

  recorder.hear(60);
  await happen(() => recorder.finish());
  await waitFor(() => expect(soundFiles()).toEqual([]));
  expect(recorder.isRecording).toBe(false);
  expect(new Set(sentFields().map(({ id }) => id)).size).toBe(4);
  clock.mockRestore();
});

test('a sign-in that expires does not end the recording', async () => {
  await startRecording();
  recorder.hear(30);
  await happen(endSession);
  expect(recorder.isRecording).toBe(true);

  await press('Save take');
  await waitFor(() => expect(storedEntries()).toMatchObject([{ stage: 'queued' }]));
  expect(sentFields()).toEqual([]);
});

test('a window that Android closes in mid-song leaves the take saved, and the recorder free', async () => {
  await startRecording();
  recorder.hear(30);
  await screen.unmount();
  await waitFor(() => expect(storedEntries()).toMatchObject([{ stage: 'queued' }]));
  expect(mode().allowsRecording).toBe(false);

  await startRecording();
  expect(recorder.isRecording).toBe(true);
});
