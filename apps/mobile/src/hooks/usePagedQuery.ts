import type { Page } from '@roomtone/core';
import { keepPreviousData, useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

interface PagedQuery<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  offline?: boolean;
  enabled?: boolean;
  /** Keeps the last rows on screen while a new search loads. */
  keepPrevious?: boolean;
  /** How long until the list loads again by itself, given its rows. */
  pollMs?: (items: Item[]) => number | false;
}

const itemsOf = <Item>(data: InfiniteData<Page<Item>>) => data.pages.flatMap((page) => page.items);

/** A list paged by cursor. Its `data` is all the rows loaded so far. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  offline,
  enabled,
  keepPrevious,
  pollMs,
}: PagedQuery<Item>) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf<Item>,
    enabled,
    meta: { offline },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    refetchInterval: ({ state }) => (state.data && pollMs ? pollMs(itemsOf(state.data)) : false),
  });
}
