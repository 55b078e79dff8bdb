import { ConflictException, Injectable } from '@nestjs/common';
import {
  dayIn,
  formatDay,
  weekAround,
  weeklyTargetWarnings,
  type ApprovedRequest,
  type CalendarShow,
  type Day,
  type InboxRequest,
  type Page,
  type RequestApproval,
  type RequestsQuery,
  type User,
} from '@roomtone/core';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { GigsService } from '../../gigs/gigs.service';
import { invalidField } from '../../http/errors';
import type { Letter } from '../../mail/letter';
import { Mail } from '../../mail/mail';
import { CalendarRepository, spanOf } from '../calendar/calendar.repository';
import { VenuesRepository } from '../venues.repository';
import { approvedLetter, declinedLetter, venueGoneLetter, type BookedNight } from './request.letters';
import { RequestsRepository, type RequestRow } from './requests.repository';

function requireApprovable(days: Day[], request: RequestRow, today: Day): void {
  for (const day of days) {
    const date = formatDay(day, 'brief');
    if (!request.dates.includes(day)) throw invalidField('dates', `The request does not ask for ${date}`);
    if (day < today) throw invalidField('dates', `${date} has passed`);
  }
}

/** The answering side of booking. */
@Injectable()
export class InboxService {
  constructor(
    private readonly requests: RequestsRepository,
    private readonly venues: VenuesRepository,
    private readonly calendar: CalendarRepository,
    private readonly gigs: GigsService,
    private readonly db: Database,
    private readonly mail: Mail,
    private readonly clock: Clock,
  ) {}

  async list(venueId: string, query: RequestsQuery): Promise<Page<InboxRequest>> {
    const page = await this.requests.listOfVenue(venueId, query);
    const showsNear = await this.loadShowsNear(venueId, page.items);
    return { ...page, items: page.items.map((request) => ({ ...request, nearbyShows: showsNear(request) })) };
  }

  async read(id: string): Promise<InboxRequest> {
    const request = await this.requests.find(id);
    const showsNear = await this.loadShowsNear(request.venueId, [request]);
    return { ...request, nearbyShows: showsNear(request) };
  }

  approve(id: string, reviewer: User, approval: RequestApproval): Promise<ApprovedRequest> {
    const { dates, note } = approval;
    return this.db.transaction(async () => {
      const venue = await this.venues.lock((await this.requests.find(id)).venueId);
      const request = await this.read(id);
      const status = dates.length < request.dates.length ? 'partly_approved' : 'approved';
      await this.requests.settle(id, status, { userId: reviewer.id, note });
      requireApprovable(dates, request, dayIn(this.clock.now(), venue.timeZone));

      const nights: BookedNight[] = [];
      for (const day of dates) nights.push(await this.book(request, day, approval));
      const answered = await this.requests.find(id);
      await this.tellAct(answered, reviewer, approvedLetter(answered, nights));
      const booked = request.nearbyShows.map((show) => show.day);
      return { ...answered, warnings: weeklyTargetWarnings(venue.targetPerWeek, booked, dates) };
    });
  }

  decline(id: string, reviewer: User, note: string) {
    return this.db.transaction(async () => {
      const request = await this.requests.settle(id, 'declined', { userId: reviewer.id, note });
      await this.tellAct(request, reviewer, declinedLetter(request));
      return request;
    });
  }

  /** For a venue that is about to be deleted, with its inbox. */
  async tellWaitingActs(venueId: string): Promise<void> {
    for (const request of await this.requests.pendingAt(venueId)) {
      const letter = venueGoneLetter(request);
      if (request.actEmail) await this.mail.queue(request.actEmail, letter);
      if (request.bandId) await this.mail.notify(request.bandId, letter);
    }
  }

  /** An act never joins a bill unasked: a colleague may have booked that night since the reviewer looked. */
  private async book(request: InboxRequest, day: Day, { as: status, joinBillOn }: RequestApproval) {
    const { bandId, actName, actEmail, venueId } = request;
    const show = request.nearbyShows.find((each) => each.day === day);
    if (show && !joinBillOn.includes(day))
      throw new ConflictException(
        `${formatDay(day, 'brief')} has a gig already. Add ${actName} to its bill, or leave that date out.`,
      );
    // An act takes the status of the gig that it joins, and a confirmed bill is public.
    if (show && status === 'hold' && show.status !== 'hold')
      throw new ConflictException(
        `The gig on ${formatDay(day, 'brief')} is confirmed, so nobody can join it on hold. Confirm that date, or leave it out.`,
      );
    const night: BookedNight = show ?? {
      id: await this.gigs.create(venueId, { date: day, status }),
      day,
      status,
    };
    await this.gigs.addAct(night.id, { bandId, name: actName, contactEmail: actEmail });
    await this.requests.approveDate(request.id, day, night.id);
    return night;
  }

  /** One query for many requests: each then gets the gigs in the weeks of its dates, while it is pending. */
  private async loadShowsNear(venueId: string, requests: RequestRow[]) {
    const weeksOf = (request: RequestRow) =>
      request.status === 'pending' ? request.dates.flatMap(weekAround) : [];
    const days = requests.flatMap(weeksOf);
    const shows = days.length ? await this.calendar.shows(venueId, spanOf(days)) : [];
    return (request: RequestRow): CalendarShow[] => {
      const near = new Set(weeksOf(request));
      return shows.filter((show) => near.has(show.day));
    };
  }

  /** A guest has no gig page to talk on, so their letter can be answered. */
  private async tellAct({ bandId, actEmail }: RequestRow, reviewer: User, letter: Letter): Promise<void> {
    if (actEmail) await this.mail.queue(actEmail, { ...letter, replyTo: reviewer.email });
    if (!bandId) return;
    const url = this.mail.linkToApp(`gigs?section=requests&workspace=${bandId}`);
    await this.mail.notify(bandId, { ...letter, action: { label: 'See the request', url } });
  }
}
