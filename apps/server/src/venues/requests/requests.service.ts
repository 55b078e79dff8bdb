import { isDeepStrictEqual } from 'node:util';
import { ConflictException, Injectable } from '@nestjs/common';
import {
  whyNotAskAgain,
  whyNotBookable,
  type GuestRequest,
  type NewBookingRequest,
  type RequestsQuery,
} from '@roomtone/core';
import { Access } from '../../access/access';
import { SET_LIST } from '../../access/resources';
import { Clock } from '../../common/clock';
import { RateLimits, type RateLimit } from '../../common/rate-limits';
import { Database } from '../../database/database';
import { invalidField } from '../../http/errors';
import { Mail } from '../../mail/mail';
import { CalendarService } from '../calendar/calendar.service';
import { requireListed } from '../directory/directory.service';
import { VenuesRepository, type VenueRow } from '../venues.repository';
import { newRequestLetter } from './request.letters';
import { RequestsRepository, type NewRequest } from './requests.repository';

const PER_BAND: RateLimit = { counts: 'requests from this band', max: 100, perMinutes: 60 };
const PER_ADDRESS: RateLimit = { counts: 'requests from this e-mail address', max: 5, perMinutes: 60 };
const PER_CLIENT: RateLimit = { counts: 'requests from this network', max: 30, perMinutes: 60 };

export function requireTakingRequests(venue: VenueRow): VenueRow {
  if (!venue.takesRequests)
    throw new ConflictException(`${venue.name} does not take requests through Roomtone yet`);
  return venue;
}

/** The asking side of booking. */
@Injectable()
export class RequestsService {
  constructor(
    private readonly requests: RequestsRepository,
    private readonly venues: VenuesRepository,
    private readonly calendar: CalendarService,
    private readonly access: Access,
    private readonly db: Database,
    private readonly mail: Mail,
    private readonly limits: RateLimits,
    private readonly clock: Clock,
  ) {}

  async sendAsBand(bandId: string, { setListId, ...asked }: NewBookingRequest) {
    if (setListId) await this.access.requireIn(bandId, SET_LIST, setListId);
    await this.limits.spend(PER_BAND, bandId);
    const request = { ...asked, band: { id: bandId, setListId } };
    return this.db.transaction(async () => {
      const venue = requireListed(await this.venues.lock(request.venueId));
      const waiting = (await this.requests.pendingLike(request)).flatMap((earlier) => earlier.dates);
      const repeat = request.dates.map((day) => whyNotAskAgain(day, waiting)).find(Boolean);
      if (repeat) throw invalidField('dates', repeat);
      return this.deliver(venue, request);
    });
  }

  /** The same form posted again, by a reload or a second click, adds nothing. */
  async sendAsGuest(
    venueId: string,
    { dates, message, ...guest }: GuestRequest,
    client: string,
  ): Promise<void> {
    await this.limits.spend(PER_CLIENT, client);
    await this.limits.spend(PER_ADDRESS, `${venueId} ${guest.email}`);
    const request = { venueId, dates, message, guest };
    await this.db.transaction(async () => {
      const venue = await this.venues.lock(venueId);
      const isRepeat = (await this.requests.pendingLike(request)).some((earlier) =>
        isDeepStrictEqual(
          [earlier.actName, earlier.links, earlier.dates, earlier.message],
          [guest.name, guest.links, dates, message],
        ),
      );
      if (!isRepeat) await this.deliver(venue, request);
    });
  }

  list(bandId: string, query: RequestsQuery) {
    return this.requests.listOfBand(bandId, query);
  }

  withdraw(id: string) {
    return this.requests.settle(id, 'withdrawn');
  }

  private async deliver(venue: VenueRow, request: NewRequest) {
    const rules = await this.calendar.bookingRulesOf(requireTakingRequests(venue));
    const problem = request.dates.map((day) => whyNotBookable(day, rules, this.clock.now())).find(Boolean);
    if (problem) throw invalidField('dates', problem);
    const added = await this.requests.add(request);
    const url = this.mail.linkToApp(`venue/request/${added.id}?workspace=${venue.id}`);
    await this.mail.notify(venue.id, newRequestLetter(added, url));
    return added;
  }
}
