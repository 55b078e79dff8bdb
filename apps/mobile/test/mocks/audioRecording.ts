import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { disk, Paths } from './fileSystem';

const ANDROID = Platform.OS === 'android';
const listeners = new Set();

/** The native recorder, with the habits that each platform's source shows. */
export const recorder = {
  uri: '',
  isRecording: false,
  prepared: false,
  durationMillis: 0,
  metering: -25,

  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  },
  prepareToRecordAsync: jest.fn(async ({ directory = 'cache', extension }) => {
    if (ANDROID && recorder.prepared) throw new Error('AudioRecorder has already been prepared');
    recorder.uri = `${Paths[directory].uri}${ANDROID ? 'Audio' : 'ExpoAudio'}/recording-${randomUUID()}${extension}`;
    recorder.prepared = true;
    disk.set(recorder.uri, Buffer.alloc(0));
  }),
  record: jest.fn(() => void (recorder.isRecording = recorder.prepared)),
  pause: jest.fn(() => void (recorder.isRecording = false)),
  stop: jest.fn(async () => recorder.finish()),
  getStatus: () => ({ durationMillis: recorder.durationMillis, metering: recorder.metering }),
  getAvailableInputs: jest.fn(() => [{ uid: '1', name: 'Phone microphone', type: 'MicrophoneBuiltIn' }]),
  getCurrentInput: async () => ({ uid: '1' }),
  setInput: jest.fn(),

  // What the room and the system do to it:
  hear(seconds) {
    recorder.durationMillis += seconds * 1000;
    disk.set(recorder.uri, Buffer.alloc(Math.min(recorder.durationMillis * 16.3, 2e6)));
  },
  emit(status) {
    const event = { isFinished: true, hasError: false, error: null, url: recorder.uri, ...status };
    setTimeout(() => [...listeners].forEach((listener) => listener(event)));
  },
  reset() {
    Object.assign(recorder, { isRecording: false, prepared: false, durationMillis: 0 });
  },
  finish(status) {
    recorder.reset();
    recorder.emit(status);
  },
};

export function useAudioRecorder(_options, listener) {
  useEffect(() => recorder.addListener('recordingStatusUpdate', listener).remove, [listener]);
  useEffect(() => recorder.reset, []);
  return recorder;
}

export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestNotificationPermissionsAsync = jest.fn(async () => {
  if (!ANDROID) throw new Error('Only available on Android');
  return { granted: false };
});

export const AudioQuality = { MAX: 127 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };
