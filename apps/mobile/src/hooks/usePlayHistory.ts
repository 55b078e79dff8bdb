import { useQuery } from '@tanstack/react-query';
import { gigsApi } from '@/api/gigsApi';
import { usePagedQuery } from './usePagedQuery';
import { useBand } from './useWorkspaces';

export const usePlayStats = (songId: string) =>
  useQuery({ queryKey: [useBand().id, 'plays', songId, 'stats'], queryFn: () => gigsApi.playStats(songId) });

export const usePerformances = (songId: string) =>
  usePagedQuery({
    queryKey: [useBand().id, 'plays', songId, 'gigs'],
    fetchPage: (cursor) => gigsApi.performances(songId, cursor),
  });
