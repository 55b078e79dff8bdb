import { toWallSlot, type Workspace } from '@roomtone/core';
import { useRehearsals } from '@/hooks/useRehearsals';

/** The place and hours that a form starts from: those of the band's nearest rehearsal. */
export function useUsualPlan(band: Workspace) {
  const { data: upcoming = [] } = useRehearsals(band.id, 'upcoming');
  const { data: past = [] } = useRehearsals(band.id, 'past');
  const nearest = [...past, ...upcoming].find(({ cancelledAt }) => !cancelledAt);
  const { from, to } = nearest ? toWallSlot(nearest, band.timeZone) : { from: '19:00', to: '22:00' };
  return { place: nearest?.place ?? '', hours: { from, to } };
}
