import { localTimeZone, sessionDateOf, type Day, type UnsentTake } from '@roomtone/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { pickAudioFiles } from '@/services/capture/importing';
import { useRecorderStore } from '@/stores/recorderStore';
import { useUnsentTakes } from '@/stores/uploadStore';
import { useBand, useWorkspaces } from './useWorkspaces';

export type PendingUpload = UnsentTake & { sessionDate: Day; songId: string | null };

/** A band's takes on this phone. Those of a band that the person has left show too, or nothing could reach them. */
function useTakesOnPhone(bandId: string): PendingUpload[] {
  const takes = useUnsentTakes();
  const { data: workspaces } = useWorkspaces();
  return useMemo(
    () =>
      takes.flatMap((take) => {
        const band = workspaces?.find(({ id }) => id === take.bandId);
        if (band && band.id !== bandId) return [];
        const sessionDate =
          take.sessionDate ?? sessionDateOf(take.recordedAt, band?.timeZone ?? localTimeZone());
        return { ...take, sessionDate, songId: take.parts[0].song?.id ?? null };
      }),
    [takes, workspaces, bandId],
  );
}

/** The takes that wait to reach the server, oldest first. */
export function usePendingUploads(bandId: string): PendingUpload[] {
  const takes = useTakesOnPhone(bandId);
  return useMemo(() => takes.filter(({ stage }) => stage === 'queued' || stage === 'held'), [takes]);
}

/** Recordings that a crash or a dead battery cut off. */
export function useRecoveredTakes(bandId: string): PendingUpload[] {
  const liveId = useRecorderStore((recorder) => recorder.takeId);
  return useTakesOnPhone(bandId).filter(({ id, stage }) => stage === 'recording' && id !== liveId);
}

/** Opens the phone's file picker, and then the screen on which the files are checked. */
export function usePickAudio(songId?: string): () => Promise<void> {
  const navigation = useNavigation();
  const { timeZone } = useBand();
  return async () => {
    if (await pickAudioFiles(timeZone)) navigation.navigate('UploadTakes', { songId });
  };
}
