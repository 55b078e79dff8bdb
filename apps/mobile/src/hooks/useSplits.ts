import type { Recording, Split, TimeRange } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { splitsApi } from '@/api/splitsApi';
import { dropFromQueue, updateQueue } from '@/services/listening/playback';
import { whenSent } from '@/services/offline/editQueue';
import { useChange } from './useChange';
import { takesKey } from './useTakes';

export interface Splittable {
  takeId: string;
  recording: Recording;
  /** The songs that the server hears in the take. */
  heard: TimeRange[];
}

/** Loaded afresh for each visit, and then left alone while it is being edited. */
export const useSplittable = (bandId: string, takeId: string) =>
  useQuery({
    queryKey: [bandId, 'splittable', takeId],
    async queryFn(): Promise<Splittable> {
      const [recording, heard] = await Promise.all([
        splitsApi.recording(takeId),
        splitsApi.suggestions(takeId),
      ]);
      return { takeId, recording, heard };
    },
    staleTime: Infinity,
    gcTime: 0,
  });

export const useSaveSplit = (bandId: string, takeId: string) =>
  useChange(async (split: Split) => {
    for (const { songId } of split.parts) if (songId) await whenSent(songId);
    updateQueue(await splitsApi.save(takeId, split));
    for (const id of split.removedIds) dropFromQueue(id);
  }, takesKey(bandId));
