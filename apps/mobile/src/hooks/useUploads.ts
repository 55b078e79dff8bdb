import { useNavigation } from '@react-navigation/native';
import { localTimeZone, sessionDateOf, type Day, type UnsentTake } from '@roomtone/core';
import { useMemo } from 'react';
import { pickAudioFiles } from '@/services/capture/importing';
import { useRecorderStore } from '@/stores/recorderStore';
import { useUnsentTakes } from '@/stores/uploadStore';
import { useBand, useWorkspaces } from './useWorkspaces';

export type PendingUpload = UnsentTake & { sessionDate: Day; songId: string | null };

const asPending = (take: UnsentTake, timeZone = localTimeZone()): PendingUpload => ({
  ...take,
  sessionDate: take.sessionDate ?? sessionDateOf(take.recordedAt, timeZone),
  songId: take.parts[0].song?.id ?? null,
});

/**
 * A band's takes that wait to reach the server, oldest first. Those of a band that the person has left are
 * among them, or nothing would lead to them.
 */
export function usePendingUploads(bandId: string): PendingUpload[] {
  const takes = useUnsentTakes();
  const { data: workspaces } = useWorkspaces();
  return useMemo(
    () =>
      takes.flatMap((take) => {
        const band = workspaces?.find(({ id }) => id === take.bandId);
        return take.stage === 'recording' || (band && band.id !== bandId)
          ? []
          : asPending(take, band?.timeZone);
      }),
    [takes, workspaces, bandId],
  );
}

/** The account's recordings that a crash or a dead battery cut off. */
export function useRecoveredTakes(): PendingUpload[] {
  const liveId = useRecorderStore((recorder) => recorder.takeId);
  return useUnsentTakes().flatMap((take) =>
    take.stage === 'recording' && take.id !== liveId ? asPending(take) : [],
  );
}

/** Opens the phone's file picker, and then the screen on which the files are checked. */
export function usePickAudio(songId?: string): () => Promise<void> {
  const navigation = useNavigation();
  const { timeZone } = useBand();
  return async () => {
    if (await pickAudioFiles(timeZone)) navigation.navigate('UploadTakes', { songId });
  };
}
