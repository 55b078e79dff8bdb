import { Injectable } from '@nestjs/common';
import { calendarMonthOf, dayIn, daysOfMonth, formatTime, formatTimeOfDay, type Day } from '@roomtone/core';
import { Clock } from '../../common/clock';
import { render } from '../../http/views';
import { TicketSales } from '../../tickets/ticket-sales';
import { CalendarRepository, spanOf } from '../calendar/calendar.repository';
import { VenuesRepository, type VenueRow } from '../venues.repository';
import { monthGrid, monthsOn } from './month-grid';

/** All that the public learns of a night. */
interface PublicEvent {
  day: Day;
  title: string;
  support: string[];
  time: string | null;
  link?: { label: string; url: string };
}

/** The calendar on a venue's own website: confirmed shows and open mics, and nothing else. */
@Injectable()
export class EventCalendar {
  constructor(
    private readonly venues: VenuesRepository,
    private readonly calendar: CalendarRepository,
    private readonly sales: TicketSales,
    private readonly clock: Clock,
  ) {}

  async show(venueId: string, wanted?: string): Promise<string> {
    const venue = await this.venues.find(venueId);
    const today = dayIn(this.clock.now(), venue.timeZone);
    const month = wanted ?? calendarMonthOf(today);
    const days = daysOfMonth(month).filter((day) => day >= today || month < calendarMonthOf(today));
    const events = [...(await this.shows(venue, days)), ...(await this.openMics(venue, days))];
    return render('venues/calendar', {
      name: venue.name,
      month: monthGrid(month, (day) => ({
        past: day < today,
        events: events.filter((event) => event.day === day),
      })),
      previous: monthsOn(month, -1),
      next: monthsOn(month, 1),
    });
  }

  private async shows(venue: VenueRow, days: Day[]): Promise<PublicEvent[]> {
    const shows = (await this.calendar.shows(venue.id, spanOf(days))).filter(
      (show) => show.status !== 'hold',
    );
    const ticketUrls = await this.sales.linksOf(shows.map((show) => show.id));
    return shows.map(({ id, day, doorsAt, bill }) => {
      const [title = 'Live music', ...support] = bill.map((act) => act.name);
      const url = ticketUrls.get(id);
      const time = doorsAt && `Doors ${formatTimeOfDay(doorsAt)}`;
      return { day, title, support, time, link: url ? { label: 'Tickets', url } : undefined };
    });
  }

  private async openMics(venue: VenueRow, days: Day[]): Promise<PublicEvent[]> {
    return (await this.calendar.openMics(venue, spanOf(days))).map(({ id, day, title, startsAt }) => ({
      day,
      title,
      support: [],
      time: `Starts ${formatTime(startsAt, venue.timeZone)}`,
      link: { label: 'Sign up', url: `/open-mic/${id}` },
    }));
  }
}
