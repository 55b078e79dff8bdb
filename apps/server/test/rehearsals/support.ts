import { fromWallSlot, type Day, type NewPoll, type Poll, type Vote, type Workspace } from '@roomtone/core';
import { inDays } from '../gigs/support';
import type { Person } from '../support/client';
import { HOME_ZONE } from '../support/world';

export const evening = (day: Day) => fromWallSlot({ day, from: '19:00', to: '22:00' }, HOME_ZONE);

/** So many evenings in a row, from three days on. */
export const evenings = (count: number) =>
  Array.from({ length: count }, (_, index) => evening(inDays(3 + index)));

export const startPoll = (author: Person, band: Workspace, fields: Partial<NewPoll> = {}) =>
  author.post<Poll>(`/bands/${band.id}/polls`, {
    title: 'Next week',
    place: 'The Garage',
    slots: evenings(3),
    deadline: evening(inDays(2)).startsAt,
    ...fields,
  });

/** Votes on the poll's first slots, in order. */
export const vote = (voter: Person, poll: Poll, ...values: Vote[]) =>
  voter.put<Poll>(`/polls/${poll.id}/votes`, {
    votes: values.map((value, index) => ({ slotId: poll.slots[index]?.id, value })),
  });
