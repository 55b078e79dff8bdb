import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { songsApi } from '@/api/songsApi';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

/** All of a band's songs by title, without their charts. The first page shows at once and the rest follow. */
export function useSongs(bandId: string) {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = usePagedQuery({
    queryKey: [bandId, 'songs', 'all'],
    fetchPage: (cursor) => songsApi.list(bandId, cursor),
    offline: true,
  });
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, isFetching, error, fetchNextPage]);
  return { data, error, refetch };
}

export const useSong = (bandId: string, id: string) =>
  useQuery({ queryKey: [bandId, 'songs', id], queryFn: () => songsApi.get(id) });

export const useAddSong = (bandId: string) =>
  useChange((title: string) => songsApi.add(bandId, title), [bandId, 'songs']);
