import { fromWallSlot, type Rehearsal, type RehearsalPlan } from '@roomtone/core';
import { evening, startPoll, vote } from '../../apps/server/test/rehearsals/support';
import type { Cast } from './cast';

async function seedSchedule({ vera, noor, ferries, orchard, day }: Cast) {
  const add = (plan: Partial<RehearsalPlan>) =>
    vera.post<Rehearsal>(`/bands/${ferries.id}/rehearsals`, { place: 'The Garage', ...plan });

  await add({ ...evening(day(-16)), title: 'Writing night' });
  await add({ ...evening(day(-9)), title: 'New songs' });
  await add({ ...evening(day(-2)), title: 'Endings and harmonies' });
  await add({
    ...fromWallSlot({ day: day(19), from: '13:00', to: '17:30' }, ferries.timeZone),
    title: 'Demo session',
    place: 'Foundry Studio B',
  });
  await noor.post(`/bands/${orchard.id}/rehearsals`, { ...evening(day(3)), place: 'Noor’s basement' });
}

async function seedPolls({ vera, ben, dani, noor, ferries, orchard, day }: Cast) {
  const on = (...days: number[]) => days.map(day).map(evening);

  const settled = await startPoll(vera, ferries, { title: 'Run the whole set', slots: on(4, 5, 6) });
  await vote(vera, settled, 'yes', 'yes', 'no');
  await vote(ben, settled, 'no', 'yes', 'yes');
  await vote(dani, settled, 'maybe', 'yes', 'yes');
  await vera.post(`/polls/${settled.id}/confirm`, { slotId: settled.slots[1]?.id });

  const open = await startPoll(ben, ferries, {
    title: 'One more before the studio',
    slots: on(11, 12, 13, 17),
    deadline: evening(day(8)).startsAt,
  });
  await vote(ben, open, 'yes', 'yes', 'maybe', 'no');
  await vote(dani, open, 'no', 'yes', 'yes', 'maybe');
  await startPoll(noor, orchard, {
    title: 'Drums and bass only',
    place: 'Noor’s basement',
    slots: on(9, 10),
  });
}

export async function seedRehearsals(cast: Cast): Promise<void> {
  const { vera, ben, dani, ferries, day } = cast;
  const availability = `/bands/${ferries.id}/availability`;
  await dani.patch(availability, { from: day(11), to: day(11), away: true });
  await ben.patch(availability, { from: day(17), to: day(19), away: true });
  await vera.patch(availability, { from: day(2), to: day(3), away: true });
  await seedSchedule(cast);
  await seedPolls(cast);
}
