import {
  changeDaysAway,
  type DaysAwayChange,
  type MemberAvailability,
  type RehearsalPlan,
  type ScheduleQuery,
} from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { rehearsalsApi } from '@/api/rehearsalsApi';
import { useChange } from './useChange';
import { useOptimisticQuery } from './useOptimisticQuery';
import { usePagedQuery } from './usePagedQuery';
import { useMe } from './useSession';

export type When = ScheduleQuery['when'];

/** The past starts as a glimpse, and grows when asked to. */
export const scheduleQuery = (when: When, cursor: string | undefined): ScheduleQuery => ({
  when,
  cursor,
  limit: when === 'past' && !cursor ? 3 : 20,
});

/** Takes follow the rehearsal that they were recorded in, so a change of schedule outdates them too. */
export const scheduleKeys = (bandId: string) => [
  [bandId, 'rehearsals'],
  [bandId, 'takes'],
];

export const useRehearsals = (bandId: string, when: When) =>
  usePagedQuery({
    queryKey: [bandId, 'rehearsals', when],
    fetchPage: (cursor) => rehearsalsApi.list(bandId, scheduleQuery(when, cursor)),
    offline: true,
  });

export const useRehearsal = (bandId: string, id: string) =>
  useQuery({ queryKey: [bandId, 'rehearsals', id], queryFn: () => rehearsalsApi.get(id) });

/** Changes the rehearsal with that id, or adds one. */
export const useSaveRehearsal = (bandId: string, id: string | undefined) =>
  useChange(
    (plan: RehearsalPlan) => (id ? rehearsalsApi.change(id, plan) : rehearsalsApi.add(bandId, plan)),
    ...scheduleKeys(bandId),
  );

export const useCancelRehearsal = (bandId: string) =>
  useChange(rehearsalsApi.cancel, ...scheduleKeys(bandId));

export function useAvailability(bandId: string) {
  const me = useMe();
  return useOptimisticQuery<MemberAvailability[], DaysAwayChange>({
    queryKey: [bandId, 'availability'],
    queryFn: () => rehearsalsApi.availability(bandId),
    send: (change) => rehearsalsApi.changeDaysAway(bandId, change),
    preview: (members, change) =>
      members.map((member) =>
        member.id === me.id ? { ...member, daysAway: changeDaysAway(member.daysAway, change) } : member,
      ),
    outdates: [[bandId, 'poll']],
  });
}

export const useSaveDaysAway = (bandId: string) =>
  useChange(
    (change: DaysAwayChange) => rehearsalsApi.changeDaysAway(bandId, change),
    [bandId, 'availability'],
    [bandId, 'poll'],
  );
