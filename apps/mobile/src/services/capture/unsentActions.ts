import {
  audioExtensionOf,
  partsWithSong,
  safeFileName,
  takeTitle,
  type Day,
  type Take,
  type UnsentTake,
} from '@roomtone/core';
import { Platform } from 'react-native';
import { device } from '@/device/device';
import { confirm } from '@/stores/confirmStore';
import { dropFromQueue, playFile } from '../listening/playback';
import { refresh } from '../queryClient';
import { changeUnsent, findUnsent, removeUnsent } from './unsentTakes';
import { sendSong } from './uploadQueue';

export const unsentTitle = ({ parts, name }: UnsentTake) =>
  takeTitle({ song: parts[0].song, name, number: 1 });

export async function playUnsent(take: UnsentTake & { sessionDate: Day }): Promise<void> {
  const { id, bandId, name, sessionDate, durationSec = null } = take;
  const uri = await device().files.uriOf(take.file);
  // Android's player cannot seek in raw AAC.
  const seekable = Platform.OS !== 'android' || audioExtensionOf(take.file) !== 'aac';
  playFile({ id, bandId, uri, song: take.parts[0].song, name, sessionDate, durationSec, seekable });
}

/** Names a saved take's song, wherever its upload has got to. */
export async function chooseSavedSong({ id, bandId }: UnsentTake, song: Take['song']): Promise<void> {
  const take = findUnsent(id);
  if (take) return changeUnsent(id, { parts: partsWithSong(take, 0, song), songChanged: true });
  await sendSong(id, song?.id ?? null);
  await refresh([bandId, 'takes']);
}

export const shareUnsent = (take: UnsentTake) =>
  device().files.share(take.file, {
    fileName: `${safeFileName(unsentTitle(take))}.${audioExtensionOf(take.file)}`,
    mimeType: 'audio/*',
  });

export async function deleteUnsent(take: UnsentTake): Promise<void> {
  const sure = await confirm({
    title: 'Delete this recording?',
    message: 'It has not been uploaded, so it cannot be brought back.',
    action: 'Delete',
    cancel: 'Keep it',
    destructive: true,
  });
  if (!sure) return;
  dropFromQueue(take.id);
  await removeUnsent(take);
}
