import { summaryOfSet, type SetList, type SetSummary } from '@roomtone/core';
import { useMemo } from 'react';
import { setsApi } from '@/api/setsApi';
import { usePagedQuery } from './usePagedQuery';
import { useDrafts, useStoredRecords } from './useRecords';

/** Unsent sets first, then the last changed; of two versions of one set, the first in that order. */
function merge(drafts: SetList[], saved: SetSummary[]): SetSummary[] {
  const newestFirst = [...saved].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const byId = new Map<string, SetSummary>();
  for (const set of [...drafts.map(summaryOfSet).reverse(), ...newestFirst])
    if (!byId.has(set.id)) byId.set(set.id, set);
  return [...byId.values()];
}

/** A band's set lists. Without the server, the last list is filled out with the sets stored on the phone. */
export function useSets(bandId: string) {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = usePagedQuery({
    queryKey: [bandId, 'sets', 'list'],
    fetchPage: (cursor) => setsApi.list(bandId, cursor),
    offline: true,
  });
  const drafts = useDrafts('set', bandId);
  const stored = useStoredRecords('set', bandId);
  const sets = useMemo(() => {
    // An older set that a complete list leaves out has been deleted.
    const listedUpTo = (!hasNextPage && data?.[0]?.updatedAt) || '';
    const unlisted = error ? stored.filter((set) => set.updatedAt > listedUpTo) : [];
    const merged = merge(drafts, [...(data ?? []), ...unlisted.map(summaryOfSet)]);
    return data || merged.length ? merged : undefined;
  }, [data, drafts, error, hasNextPage, stored]);
  return { data: sets, error, refetch, hasNextPage, isFetching, fetchNextPage };
}
