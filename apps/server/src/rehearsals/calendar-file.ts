import type { RosterMember, Workspace } from '@roomtone/core';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { CalendarAttachment } from '../mail/mailer';
import type { StoredRehearsal } from './rehearsals.repository';

interface Delivery {
  /** Mail programs distrust an invitation whose organizer is not its sender. */
  sender: string;
  attendees: RosterMember[];
  url: string;
  now: Date;
}

/**
 * Calendars replace an event when a file has its id, its organizer and a higher sequence, and names the reader
 * as an attendee. Times go out in UTC, which no reader can mistake.
 */
export function calendarFile(
  band: Workspace,
  rehearsal: StoredRehearsal,
  { sender, attendees, url, now }: Delivery,
): CalendarAttachment {
  const method = rehearsal.cancelledAt ? 'CANCEL' : 'REQUEST';
  const calendar = ical({ method: ICalCalendarMethod[method], prodId: '//Roomtone//Rehearsals//EN' });
  calendar.createEvent({
    id: rehearsal.id,
    sequence: rehearsal.revision,
    status: rehearsal.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: now,
    start: new Date(rehearsal.startsAt),
    end: new Date(rehearsal.endsAt),
    summary: `${band.name}: ${rehearsal.title}`,
    location: rehearsal.place || null,
    url,
    organizer: { name: 'Roomtone', email: sender },
    attendees: attendees.map(({ email }) => ({ email, rsvp: false })),
  });
  return { method, content: calendar.toString() };
}
