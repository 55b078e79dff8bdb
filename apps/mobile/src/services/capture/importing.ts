import {
  AUDIO_HEAD_BYTES,
  AUDIO_TOO_LARGE,
  fileStem,
  judgeAudioFile,
  MAX_AUDIO_BYTES,
  mp4CreationTime,
  whenFileWasRecorded,
  type UnsentTake,
} from '@roomtone/core';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';
import { device } from '@/device/device';
import { dropPickedFile, usePickedFiles, type PickedAudio, type PickedFile } from '@/stores/pickedFilesStore';
import { keepUnsent } from './unsentTakes';
import { sendNext } from './uploadQueue';

const MOST_FILES = 100;

async function inspect(
  { uri, name, size, lastModified }: DocumentPickerAsset,
  timeZone: string,
): Promise<PickedFile> {
  // Some cloud drives refuse to be read in parts, and the file is then judged by its name.
  const read = (offset: number, length: number) =>
    device()
      .files.readPickedBytes(uri, offset, length)
      .catch(() => new Uint8Array());
  const file = { id: randomUUID(), uri, name, size };
  const verdict = judgeAudioFile({ name, size, head: await read(0, AUDIO_HEAD_BYTES) });
  if ('problem' in verdict) return { ...file, ...verdict };
  const dates = [verdict.extension === 'm4a' ? await mp4CreationTime(read) : undefined, lastModified];
  return { ...file, ...verdict, ...whenFileWasRecorded({ name, dates }, timeZone, new Date()) };
}

/** Lets the person add files to those that wait to be checked. Resolves with false if they cancel. */
export async function pickAudioFiles(timeZone: string): Promise<boolean> {
  const { assets } = await getDocumentAsync({
    type: 'audio/*',
    multiple: true,
    base64: false,
    // Android would copy on the main thread, and before the size is known.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
  if (!assets) return false;
  const waiting = usePickedFiles.getState();
  const fresh = assets.filter(
    ({ name, size }) => !waiting.some((file) => file.name === name && file.size === size),
  );
  if (waiting.length + fresh.length > MOST_FILES)
    throw new Error(`Pick at most ${MOST_FILES} files at a time.`);
  fresh.sort((one, other) => one.name.localeCompare(other.name, undefined, { numeric: true }));
  usePickedFiles.setState(
    [...waiting, ...(await Promise.all(fresh.map((asset) => inspect(asset, timeZone))))],
    true,
  );
  return true;
}

async function store({ id, uri, name, extension }: PickedAudio): Promise<string> {
  const { files } = device();
  const file = `picked/${id}.${extension}`;
  await files.keep(uri, file).catch(() => {
    throw new Error(
      `“${name}” could not be copied. Check that it is on this phone, and that there is space.`,
    );
  });
  // Android's picker does not always know the size.
  if (((await files.sizeOf(file)) ?? 0) <= MAX_AUDIO_BYTES) return file;
  await files.remove(file);
  throw new Error(`${name}: ${AUDIO_TOO_LARGE}`);
}

/** Takes the files into the app's own storage, and from there into the upload queue. */
export async function queuePickedFiles(
  picked: PickedAudio[],
  owner: Pick<UnsentTake, 'userId' | 'bandId'>,
): Promise<void> {
  for (const [place, audio] of picked.entries()) {
    const { id, name, sessionDate, song = null } = audio;
    await keepUnsent({
      version: 1,
      id,
      ...owner,
      file: await store(audio),
      stage: 'queued',
      name: song ? '' : [...fileStem(name)].slice(0, 60).join(''),
      // A millisecond apart, files of one date keep the order of their names.
      recordedAt: new Date(audio.recordedAt.getTime() + place).toISOString(),
      sessionDate,
      parts: [{ startSec: 0, song }],
      markTimes: [],
    });
    dropPickedFile(id);
    sendNext();
  }
}
