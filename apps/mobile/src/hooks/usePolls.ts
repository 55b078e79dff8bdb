import { withBallot, type Ballot, type NewPoll, type Poll } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { pollsApi } from '@/api/pollsApi';
import { ACCOUNT, refresh } from '@/services/queryClient';
import { useChange } from './useChange';
import { useOptimisticQuery } from './useOptimisticQuery';
import { usePagedQuery } from './usePagedQuery';
import { scheduleKeys, scheduleQuery, type When } from './useRehearsals';
import { useMe } from './useSession';
import { useBand } from './useWorkspaces';

const WAITING = [ACCOUNT, 'waiting-polls'];
const pollKey = (bandId: string, id: string) => [bandId, 'poll', id];
const listKeys = (bandId: string) => [[bandId, 'polls'], WAITING];

/** The open polls, in all the person's bands, that they have not voted in. */
export const useAllWaitingPolls = () =>
  useQuery({ queryKey: WAITING, queryFn: pollsApi.waiting, refetchInterval: 60_000 }).data ?? [];

/** How many of them are the current band's. */
export function useWaitingPolls(): number {
  const band = useBand();
  return useAllWaitingPolls().filter(({ bandId }) => bandId === band.id).length;
}

export const usePolls = (bandId: string, when: When) =>
  usePagedQuery({
    queryKey: [bandId, 'polls', when],
    fetchPage: (cursor) => pollsApi.list(bandId, scheduleQuery(when, cursor)),
    offline: true,
    pollMs: () => when === 'upcoming' && 60_000,
  });

/** A poll that follows the others' votes; `change` casts the person's own. */
export function usePoll(bandId: string, id: string) {
  const me = useMe();
  return useOptimisticQuery<Poll, Ballot>({
    queryKey: pollKey(bandId, id),
    queryFn: () => pollsApi.get(id),
    refetchInterval: 15_000,
    send: (ballot) => pollsApi.vote(id, ballot),
    preview: (poll, ballot) => withBallot(poll, me.id, ballot),
    outdates: listKeys(bandId),
  });
}

export const useCreatePoll = (bandId: string) =>
  useChange((poll: NewPoll) => pollsApi.create(bandId, poll), ...listKeys(bandId));

/** Another admin may have confirmed first, so everything reloads after a refusal too. */
export const useConfirmSlot = ({ id, bandId }: Poll) =>
  useChange((slotId: string) =>
    pollsApi
      .confirm(id, slotId)
      .finally(() => refresh(pollKey(bandId, id), ...listKeys(bandId), ...scheduleKeys(bandId))),
  );

export const useDeletePoll = (bandId: string) => useChange(pollsApi.delete, ...listKeys(bandId));
