import type { RosterMember, Workspace } from '@roomtone/core';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { CalendarAttachment } from '../mail/mailer';
import type { StoredRehearsal } from './rehearsals.repository';

/**
 * Calendars replace an event when a file has its id, its organizer and a higher sequence, and names the reader
 * as an attendee. Times go out in UTC, which no reader can mistake.
 */
export function calendarFile(
  band: Workspace,
  rehearsal: StoredRehearsal,
  { attendees, url, now }: { attendees: RosterMember[]; url: string; now: Date },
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
    organizer: { name: 'Roomtone', email: `no-reply@${new URL(url).hostname}` },
    attendees: attendees.map(({ email }) => ({ email, rsvp: false })),
  });
  return { method, content: calendar.toString() };
}
