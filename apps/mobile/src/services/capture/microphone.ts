import {
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingInput,
} from 'expo-audio';
import { Platform } from 'react-native';
import { device } from '@/device/device';
import { enterRecordingMode } from '../audioMode';
import { LONGEST_FILE_SEC, M4A_FORMAT, RECORDING_FORMAT } from './recordingFormat';

const FINISH_WAIT_MS = 2000;

let attached: AudioRecorder | undefined;

function recorder(): AudioRecorder {
  if (!attached) throw new Error('The recorder is not ready yet');
  return attached;
}

async function prepareAs({ inBackground = true, format = RECORDING_FORMAT }) {
  await enterRecordingMode({ inBackground });
  await recorder().prepareToRecordAsync(format);
  return { file: device().files.nameOfRecording(recorder().uri), inBackground };
}

const isBluetooth = ({ type }: RecordingInput) => type.startsWith('Bluetooth');

/** An iPhone would record through connected earbuds, at the quality of a call. */
function avoidEarbuds(): void {
  if (Platform.OS !== 'ios' || !recorder().getAvailableInputs().some(isBluetooth)) return;
  const inputs = microphone.inputs();
  const best = inputs.find(({ type }) => type !== 'MicrophoneBuiltIn') ?? inputs[0];
  if (best) recorder().setInput(best.uid);
}

/** The phone's one recorder, which writes one file at a time. */
export const microphone = {
  attach(given: AudioRecorder): void {
    attached = given;
  },

  async askPermission(): Promise<boolean> {
    const { granted } = await requestRecordingPermissionsAsync();
    // For the notice with a Stop button. Recording works without it.
    if (granted && Platform.OS === 'android') await requestNotificationPermissionsAsync();
    return granted;
  },

  /** A recording with less protection beats none: Android may refuse its service, and iOS the raw format. */
  prepare: () =>
    prepareAs({}).catch(() =>
      prepareAs(Platform.OS === 'android' ? { inBackground: false } : { format: M4A_FORMAT }),
    ),

  async start(): Promise<void> {
    try {
      avoidEarbuds();
      recorder().record({ forDuration: LONGEST_FILE_SEC });
    } catch {
      // Android throws when it cannot start, while iOS says nothing; the check below covers both.
    }
    if (recorder().isRecording) return;
    await microphone.stop();
    throw new Error('The microphone is busy. End your call or other recording, then try again.');
  },

  pause: () => recorder().pause(),
  resume: () => recorder().record(),

  /** Also waits for the notice that the file is finished, which must not pass for the end of the next one. */
  stop: () =>
    new Promise<void>((resolve) => {
      const timer = setTimeout(done, FINISH_WAIT_MS);
      const listener = recorder().addListener('recordingStatusUpdate', done);
      function done() {
        clearTimeout(timer);
        listener.remove();
        resolve();
      }
      recorder().stop().catch(done);
    }),

  read() {
    const { durationMillis, metering = -160 } = recorder().getStatus();
    return { running: recorder().isRecording, elapsedSec: durationMillis / 1000, db: metering };
  },

  /** The microphones that are fit for music. */
  inputs: (): RecordingInput[] =>
    recorder()
      .getAvailableInputs()
      .filter((input) => !isBluetooth(input)),
  currentInput: () => recorder().getCurrentInput(),
  chooseInput: ({ uid }: RecordingInput) => recorder().setInput(uid),
};
