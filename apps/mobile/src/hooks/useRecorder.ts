import { songKey, type SongSummary, type Take } from '@roomtone/core';
import { startRecording } from '@/services/capture/recording';
import { useMeterStore, useRecorderStore } from '@/stores/recorderStore';
import { useUnsentTakes } from '@/stores/uploadStore';
import { useMe } from './useSession';
import { useSongs } from './useSongs';
import { useBand } from './useWorkspaces';

/** What a take remembers of its song, so that it can be shown with no signal. */
export const asTakeSong = (song: SongSummary | null | undefined): Take['song'] =>
  song ? { id: song.id, title: song.title, key: songKey(song), bpm: song.bpm } : null;

export function useTakeSong(songId: string | undefined): Take['song'] {
  const songs = useSongs(useBand().id);
  return asTakeSong(songs.data?.find(({ id }) => id === songId));
}

export function useLiveTake() {
  const liveId = useRecorderStore((recorder) => recorder.takeId);
  return useUnsentTakes((takes) => takes.find(({ id }) => id === liveId));
}

export const useRecorderPhase = () => useRecorderStore((recorder) => recorder.phase);

/** The whole seconds recorded since a moment of the file. */
export const useSecondsSince = (startSec: number) =>
  useMeterStore(({ elapsedSec }) => Math.floor(elapsedSec - startSec));

export function useStartRecording(): (song: Take['song']) => Promise<void> {
  const owner = { userId: useMe().id, bandId: useBand().id };
  return (song) => startRecording({ ...owner, song });
}
