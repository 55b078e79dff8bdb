import { addDays, dayIn, fromWallSlot, toWallSlot, type RehearsalPlan } from '@roomtone/core';
import type { Loadable } from '@/components/common';
import { useRehearsals } from '@/hooks/useRehearsals';
import { useBand } from '@/hooks/useWorkspaces';

const EVENING = { from: '19:00', to: '22:00' };

/** What a form starts from: tomorrow, at the place and hours of the band's last rehearsal, or else its next. */
export function useUsualPlan(): Loadable<RehearsalPlan> {
  const { id, timeZone } = useBand();
  const past = useRehearsals(id, 'past');
  const upcoming = useRehearsals(id, 'upcoming');
  const model = [past.data ?? [], upcoming.data ?? []].flat().find(({ cancelledAt }) => !cancelledAt);
  const hours = model ? toWallSlot(model, timeZone) : EVENING;
  const slot = fromWallSlot({ ...hours, day: addDays(dayIn(new Date(), timeZone), 1) }, timeZone);
  return {
    data: past.data && upcoming.data && { title: 'Rehearsal', place: model?.place ?? '', ...slot },
    error: past.error ?? upcoming.error,
    refetch: () => Promise.all([past.refetch(), upcoming.refetch()]),
  };
}
