import { formatDay, joinDetails, takeLabel, takeTitle, type Take, type Workspace } from '@roomtone/core';
import type { AudioMetadata } from 'expo-audio';
import { device } from '@/device/device';
import { hasKeptCopy, keptFileName } from '@/stores/keptStore';
import { isTake, type Track } from '@/stores/playerStore';
import { ACCOUNT, queryClient } from '../queryClient';

export const isReady = (take: Take) => take.status === 'ready';
export const lengthOf = (takes: Take[]) => takes.reduce((sum, take) => sum + (take.durationSec ?? 0), 0);
export const sizeOf = (takes: Take[]) => takes.reduce((sum, take) => sum + (take.sizeBytes ?? 0), 0);

export const trackTitle = (track: Track) => takeTitle({ number: 0, ...track });
export const trackLabel = (track: Track) => (isTake(track) ? takeLabel(track) : 'On this phone');
export const trackName = (track: Track) => joinDetails(trackTitle(track), trackLabel(track));

export const bandNameOf = (bandId: string) =>
  queryClient.getQueryData<Workspace[]>([ACCOUNT, 'workspaces'])?.find(({ id }) => id === bandId)?.name;

export const lockScreenOf = (track: Track): AudioMetadata => ({
  title: trackName(track),
  artist: bandNameOf(track.bandId),
  albumTitle: formatDay(track.sessionDate, 'long'),
});

/** Where the sound comes from: the phone's own copy if it has one. */
export async function sourceOf(track: Track): Promise<string> {
  if (!isTake(track)) return track.uri;
  const { files } = device();
  const name = keptFileName(track);
  return hasKeptCopy(track) && (await files.sizeOf(name)) ? files.uriOf(name) : (track.streamUrl ?? '');
}
