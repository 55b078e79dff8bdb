import type { DoorEntry, Page } from '@roomtone/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { doorApi } from '@/api/doorApi';
import { device } from '@/device/device';
import { queryClient, refresh } from '@/services/queryClient';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';
import { useLive, useTicketsKey } from './useTickets';

/** Several phones may work one door, and tickets still sell in the queue. */
const DOOR_POLL_MS = 8000;

const useDoorKey = (gigId: string) => [...useTicketsKey(gigId), 'door'];

export function useDoorList(gigId: string, search: string) {
  const watched = useIsFocused();
  return usePagedQuery({
    queryKey: [...useDoorKey(gigId), 'list', search],
    fetchPage: (cursor) => doorApi.list(gigId, search, cursor),
    keepPrevious: true,
    pollMs: () => watched && DOOR_POLL_MS,
  });
}

export const useDoorCount = (gigId: string) =>
  useQuery({
    queryKey: [...useDoorKey(gigId), 'count'],
    queryFn: () => doorApi.count(gigId),
    ...useLive(DOOR_POLL_MS),
  });

/** Resolves with the server's verdict as soon as there is one: people are waiting, so the list catches up behind it. */
export function useCheckIn(gigId: string) {
  const key = useDoorKey(gigId);
  return async (entryId: string) => {
    const entry = await doorApi.checkIn(gigId, entryId);
    const withEntry = (page: Page<DoorEntry>) => ({
      ...page,
      items: page.items.map((each) => (each.id === entryId ? entry : each)),
    });
    queryClient.setQueriesData<InfiniteData<Page<DoorEntry>>>(
      { queryKey: [...key, 'list'] },
      (list) => list && { ...list, pages: list.pages.map(withEntry) },
    );
    void refresh(key);
    return entry;
  };
}

export const useUndoCheckIn = (gigId: string) =>
  useChange((entryId: string) => doorApi.undoCheckIn(gigId, entryId), useDoorKey(gigId));

export const printDoorList = async (gigId: string) => device().printer.print(await doorApi.printable(gigId));
