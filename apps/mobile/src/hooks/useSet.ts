import { setDetailsOf, type SetList } from '@roomtone/core';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { storeChartsQuery } from '@/services/sets/setCharts';
import { useDrafts, useEdit, useRecord } from './useRecords';

/** A set list, with unsent edits of its songs showing. Opening it stores it and all its charts on the phone. */
export function useSet(bandId: string, setId: string) {
  const { data: record, error, refetch } = useRecord('set', bandId, setId);
  const unsent = useEdit(setId) !== undefined;
  useQueries({ queries: (record && !unsent ? [record] : []).map(storeChartsQuery) });

  const editedSongs = useDrafts('song', bandId);
  const set = useMemo((): SetList | undefined => {
    const details = new Map(editedSongs.map((song) => [song.id, setDetailsOf(song)]));
    return (
      record && { ...record, items: record.items.map((item) => ({ ...item, ...details.get(item.songId) })) }
    );
  }, [record, editedSongs]);

  return { data: set, error, refetch };
}
