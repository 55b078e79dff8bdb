import { withSongs } from '@roomtone/core';
import { useEffect, useMemo } from 'react';
import { isUnreachable } from '@/api/errors';
import { songsApi } from '@/api/songsApi';
import { usePagedQuery } from './usePagedQuery';
import { useDrafts, useRecord, useStoredRecords } from './useRecords';

/**
 * All of a band's songs by title, without their charts, so that searching and picking need no signal.
 * The first page shows at once and the rest follow.
 */
export function useSongs(bandId: string) {
  const {
    data: listed,
    error,
    refetch,
    hasNextPage,
    isFetching,
    fetchNextPage,
  } = usePagedQuery({
    queryKey: [bandId, 'songs', 'all'],
    fetchPage: (cursor) => songsApi.list(bandId, cursor),
    offline: true,
  });
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage({ cancelRefetch: false });
  }, [listed, hasNextPage, isFetching, error, fetchNextPage]);

  const drafts = useDrafts('song', bandId);
  const stored = useStoredRecords('song', bandId);
  const data = useMemo(() => {
    if (listed) return withSongs(listed, drafts);
    const onPhone = [...stored, ...drafts];
    return isUnreachable(error) && onPhone.length ? withSongs([], onPhone) : undefined;
  }, [listed, drafts, stored, error]);

  return { data, error, refetch };
}

export const useSong = (bandId: string, id: string) => useRecord('song', bandId, id);
