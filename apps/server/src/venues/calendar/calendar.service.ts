import { Injectable } from '@nestjs/common';
import {
  bookingWindow,
  daysOfMonth,
  isClosedOn,
  type BookingRules,
  type CalendarNight,
  type Day,
} from '@roomtone/core';
import { Clock } from '../../common/clock';
import { VenuesRepository, type VenueRow } from '../venues.repository';
import { CalendarRepository, spanOf } from './calendar.repository';

@Injectable()
export class CalendarService {
  constructor(
    private readonly calendar: CalendarRepository,
    private readonly venues: VenuesRepository,
    private readonly clock: Clock,
  ) {}

  async month(venueId: string, month: string): Promise<CalendarNight[]> {
    const venue = await this.venues.find(venueId);
    const days = daysOfMonth(month);
    const span = spanOf(days);
    const [closedByDay, shows, openMics, requests] = await Promise.all([
      this.calendar.closedByDay(venueId, span),
      this.calendar.shows(venueId, span),
      this.calendar.openMics(venue, span),
      this.calendar.pendingRequests(venueId, span),
    ]);
    return days.map((day) => {
      const isThatNight = (entry: { day: Day }) => entry.day === day;
      return {
        day,
        closed: isClosedOn(day, { closedWeekdays: venue.closedWeekdays, closedByDay }),
        show: shows.find(isThatNight) ?? null,
        openMics: openMics.filter(isThatNight),
        requests: requests.filter(isThatNight),
      };
    });
  }

  /** A night put back as its weekday has it follows the weekly rule again. */
  async setClosed(venueId: string, day: Day, closed: boolean): Promise<void> {
    const { closedWeekdays } = await this.venues.find(venueId);
    if (closed === isClosedOn(day, { closedWeekdays, closedByDay: {} }))
      await this.calendar.removeNight(venueId, day);
    else await this.calendar.saveNight(venueId, day, closed);
  }

  async bookingRulesOf(venue: VenueRow): Promise<BookingRules> {
    const closedByDay = await this.calendar.closedByDay(venue.id, bookingWindow(venue, this.clock.now()));
    return { ...venue, closedByDay };
  }
}
