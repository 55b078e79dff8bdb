import { HttpException, Injectable } from '@nestjs/common';
import {
  bookingWindow,
  calendarMonthOf,
  errorSchema,
  formatClosedNights,
  formatDay,
  formatLeadDays,
  guestRequestSchema,
  isClosedOn,
  MOST_REQUEST_DATES,
  TOO_MANY_REQUEST_DATES,
  whyNotBookable,
  type BookingRules,
} from '@roomtone/core';
import { Clock } from '../../common/clock';
import { invalidInput } from '../../http/errors';
import { render } from '../../http/views';
import { CalendarService } from '../calendar/calendar.service';
import { RequestsService, requireTakingRequests } from '../requests/requests.service';
import { VenuesRepository } from '../venues.repository';
import { monthGrid, monthsOn } from './month-grid';

function* bookableMonths(rules: BookingRules, now: Date) {
  const { first, last } = bookingWindow(rules, now);
  for (let month = calendarMonthOf(first); month <= calendarMonthOf(last); month = monthsOn(month, 1)) {
    yield monthGrid(month, (day) => ({
      brief: formatDay(day),
      closed: isClosedOn(day, rules),
      problem: whyNotBookable(day, rules, now),
    }));
  }
}

/** The form on a venue's own website, for acts without an account. */
@Injectable()
export class BookingForm {
  constructor(
    private readonly venues: VenuesRepository,
    private readonly calendar: CalendarService,
    private readonly requests: RequestsService,
    private readonly clock: Clock,
  ) {}

  async show(venueId: string, typed: object = {}, errors: Record<string, string> = {}): Promise<string> {
    const venue = requireTakingRequests(await this.venues.find(venueId));
    return render('venues/booking', {
      name: venue.name,
      rules: `Books ${formatLeadDays(venue)}\n${formatClosedNights(venue)}`,
      months: [...bookableMonths(await this.calendar.bookingRulesOf(venue), this.clock.now())],
      limit: { count: MOST_REQUEST_DATES, message: TOO_MANY_REQUEST_DATES },
      typed,
      errors,
    });
  }

  /** A refusal brings the form back with all that was typed. */
  async submit(venueId: string, typed: object, client: string): Promise<{ status: number; page: string }> {
    const { name } = await this.venues.find(venueId);
    try {
      const { data: request, error } = guestRequestSchema.safeParse(typed);
      if (error) throw invalidInput(error.issues);
      await this.requests.sendAsGuest(venueId, request, client);
      const dates = request.dates.map((day) => formatDay(day));
      return { status: 200, page: render('venues/booking-sent', { name, email: request.email, dates }) };
    } catch (error) {
      if (!(error instanceof HttpException)) throw error;
      const errors = errorSchema.safeParse(error.getResponse()).data?.fields ?? { form: error.message };
      return { status: error.getStatus(), page: await this.show(venueId, typed, errors) };
    }
  }
}
