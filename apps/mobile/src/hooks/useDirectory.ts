import type { Coordinates } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { directoryApi } from '@/api/directoryApi';
import { locate, locateOnRequest } from '@/services/places';
import { ACCOUNT } from '@/services/queryClient';
import { usePagedQuery } from './usePagedQuery';

export const DIRECTORY_KEY = [ACCOUNT, 'directory'];

/** Asks once as the screen opens. A refusal or a failure is explained only when the person asks again. */
export function useRoughPosition() {
  const [position, setPosition] = useState<Coordinates | null>(null);
  useEffect(() => {
    locate('Low').then(setPosition, () => setPosition(null));
  }, []);
  return { position, askAgain: () => locateOnRequest('Low', setPosition) };
}

export const useDirectory = (search: string, near: Coordinates | null) =>
  usePagedQuery({
    queryKey: [...DIRECTORY_KEY, 'search', search, near],
    fetchPage: (cursor) => directoryApi.search({ search, cursor, ...near }),
    keepPrevious: true,
  });

export const usePublicVenue = (id: string) =>
  useQuery({ queryKey: [...DIRECTORY_KEY, id], queryFn: () => directoryApi.get(id) });
