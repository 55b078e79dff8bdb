import { setChartOf, type SetChart, type SetList, type Song } from '@roomtone/core';
import { queryOptions } from '@tanstack/react-query';
import { isUnreachable } from '@/api/errors';
import { setsApi } from '@/api/setsApi';
import { editOf } from '../offline/editStore';
import { keepAnswer } from '../offline/offlineCache';
import { recordQuery } from '../offline/records';
import { queryClient } from '../queryClient';

function keepNewest(song: Song): void {
  const { queryKey } = recordQuery('song', song);
  const known = queryClient.getQueryData(queryKey);
  keepAnswer(queryKey, known && known.updatedAt > song.updatedAt ? known : song);
}

/** Fetches all of a set's songs in one call, and stores each as if it had been opened. */
export const storeChartsQuery = ({ bandId, id, items }: SetList) =>
  queryOptions({
    queryKey: [bandId, 'charts', id, items.map((item) => item.songId).sort()],
    async queryFn({ signal }) {
      const songs = await setsApi.songs(id);
      if (!signal.aborted) songs.forEach(keepNewest);
      return songs.length;
    },
  });

/** A set's charts as this phone knows them, unsent edits included. */
export function chartsOf({ bandId, items }: SetList): Promise<SetChart[]> {
  return Promise.all(
    items.map(async (item) => {
      try {
        const draft = editOf(item.songId)?.draft as Song | undefined;
        const song =
          draft ?? (await queryClient.ensureQueryData(recordQuery('song', { bandId, id: item.songId })));
        return setChartOf(item, song);
      } catch (error) {
        throw isUnreachable(error)
          ? new Error(`The chart of “${item.title}” isn’t on this phone yet`)
          : error;
      }
    }),
  );
}
