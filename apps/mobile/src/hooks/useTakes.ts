import type { Day, Take, TakeChanges, TakeSession } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { takesApi, type TakeFilter } from '@/api/takesApi';
import { updateKept } from '@/services/listening/keptSessions';
import { dropFromQueue, updateQueue } from '@/services/listening/playback';
import { trackName } from '@/services/listening/tracks';
import { whenSent } from '@/services/offline/editQueue';
import { nameOf, useKeptAnswers } from '@/services/offline/keptAnswers';
import { keepAnswer } from '@/services/offline/offlineCache';
import { showToast } from '@/stores/toastStore';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

const WHILE_PROCESSING_MS = 1000;

export const takesKey = (bandId: string) => [bandId, 'takes'];
const latestKey = (bandId: string) => [...takesKey(bandId), 'latest'];

const pollMs = (takes: Take[]) => takes.some(({ status }) => status === 'processing') && WHILE_PROCESSING_MS;
const takesOf = (sessions: TakeSession[]) => sessions.flatMap((session) => session.takes);

/** Each page also updates the copies that outlive the list: the player's queue and what is on the phone. */
async function fetchSessions(bandId: string, filter: TakeFilter, cursor: string | undefined) {
  const page = await takesApi.sessions(bandId, { ...filter, cursor });
  const [newest = '', oldest = ''] = [page.items[0]?.date, page.items.at(-1)?.date];
  const covers = (date: Day) => (!cursor || date <= newest) && (!page.nextCursor || date >= oldest);
  updateQueue(takesOf(page.items));
  if (Object.values(filter).some(Boolean)) return page;
  updateKept(bandId, page.items, covers);
  if (!cursor) keepAnswer(latestKey(bandId), page.items);
  return page;
}

export const useSessions = (bandId: string, filter: TakeFilter = {}) =>
  usePagedQuery({
    queryKey: [...takesKey(bandId), 'sessions', filter],
    fetchPage: (cursor) => fetchSessions(bandId, filter, cursor),
    pollMs: (sessions) => pollMs(takesOf(sessions)),
  });

/** The list's first page as it was last loaded. Storing every page would make each launch load them all again. */
export const useStoredSessions = (bandId: string, wanted: boolean) =>
  useKeptAnswers((kept) =>
    wanted ? (kept.get(nameOf(latestKey(bandId)))?.data as TakeSession[] | undefined) : undefined,
  );

export const useWholeSession = (bandId: string, date: Day) =>
  useQuery({
    queryKey: [...takesKey(bandId), 'session', date],
    queryFn: () => takesApi.session(bandId, date),
  });

export const useChangeTake = ({ id, bandId }: Take) =>
  useChange(async (changes: TakeChanges) => {
    if (changes.songId) await whenSent(changes.songId);
    updateQueue([await takesApi.change(id, changes)]);
  }, takesKey(bandId));

export const useRetryTake = ({ id, bandId }: Take) => useChange(() => takesApi.retry(id), takesKey(bandId));

/** Deletes a take, and offers to bring it back. */
export function useDeleteTake(bandId: string) {
  const restore = useChange(takesApi.restore, takesKey(bandId));
  return useChange(async (take: Take) => {
    await takesApi.remove(take.id);
    dropFromQueue(take.id);
    showToast(`Deleted “${trackName(take)}”`, { action: { label: 'Undo', onPress: () => restore(take.id) } });
  }, takesKey(bandId));
}
