import { ConflictException, Injectable, type OnModuleInit } from '@nestjs/common';
import {
  dayIn,
  formatDay,
  MAX_ACTS,
  settledGigStatus,
  showNightOf,
  type Advance,
  type BilledAct,
  type ErrorBody,
  type GigChanges,
  type GigQuery,
  type GigSummary,
  type NewBandGig,
  type NewVenueGig,
  type Workspace,
} from '@roomtone/core';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { invalidField } from '../http/errors';
import { Jobs } from '../jobs/jobs';
import { AdvancesRepository } from './advances/advances.repository';
import { BillRepository, type NewAct } from './bill/bill.repository';
import { GigsRepository, type GigRecord } from './gigs.repository';
import { PerformancesRepository } from './history/performances.repository';

/** A gig as its venue may read it. An act's advance is null until it is sent, and holds its guest list. */
export interface AdvancedGig extends GigSummary {
  bill: (BilledAct & { advance: Advance | null })[];
}

export interface GigChange {
  before: GigRecord;
  after: GigRecord;
  /** Who made it, unless the clock did. */
  userId?: string;
}

function nightTaken(date: string): ConflictException {
  const message = `There is already a gig on ${formatDay(date)}`;
  return new ConflictException({ message, fields: { date: message } } satisfies ErrorBody);
}

/** A gig's life, from being booked to being played. */
@Injectable()
export class GigsService implements OnModuleInit {
  private readonly listeners: ((change: GigChange) => Promise<unknown>)[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly gigs: GigsRepository,
    private readonly bill: BillRepository,
    private readonly advances: AdvancesRepository,
    private readonly performances: PerformancesRepository,
  ) {}

  onModuleInit() {
    // Every zone's 06:00 falls on a quarter hour.
    this.jobs.every('mark-gigs-played', '*/15 * * * *', () => this.markPlayed());
  }

  /** `listener` runs inside the transaction of every change, with the gig locked. By throwing, it refuses the change. */
  onChange(listener: (change: GigChange) => Promise<unknown>): void {
    this.listeners.push(listener);
  }

  listOf(workspace: Workspace, query: GigQuery) {
    return this.gigs.listOf(workspace, showNightOf(this.clock.now(), workspace.timeZone), query);
  }

  async withSentAdvances(gigId: string): Promise<AdvancedGig> {
    const gig = await this.gigs.get(gigId);
    const advances = await this.advances.ofGig(gigId);
    const sent = (advance?: Advance) => (advance?.sentAt ? advance : null);
    return { ...gig, bill: gig.bill.map((act) => ({ ...act, advance: sent(advances.get(act.id)) })) };
  }

  /** Gives the new gig's id, or 409 where the venue has a gig that night. */
  create(venueId: string, gig: NewVenueGig): Promise<string> {
    return this.db.transaction(async () => {
      const added = await this.gigs.addAtVenue(venueId, gig);
      if (!added) throw nightTaken(gig.date);
      if (gig.actName) await this.bill.add(added.id, { name: gig.actName });
      await this.settle(added.id);
      return added.id;
    });
  }

  createOwn(band: Workspace, gig: NewBandGig): Promise<string> {
    return this.db.transaction(async () => {
      const { id } = await this.gigs.addOwn(band, gig);
      await this.bill.add(id, { bandId: band.id });
      await this.settle(id);
      return id;
    });
  }

  /** Puts an act at the foot of the bill. A band that is on it already stays where it is. */
  addAct(gigId: string, act: NewAct): Promise<void> {
    return this.db.transaction(async () => {
      const { bill } = await this.gigs.lock(gigId);
      if (act.bandId && bill.some(({ bandId }) => bandId === act.bandId)) return;
      if (bill.length >= MAX_ACTS) throw new ConflictException(`A bill holds at most ${MAX_ACTS} acts`);
      await this.bill.add(gigId, act);
    });
  }

  change(gigId: string, changes: GigChanges, userId?: string): Promise<void> {
    return this.db.transaction(async () => {
      const before = await this.gigs.lock(gigId);
      if (before.venueId && (changes.venueName ?? changes.address) !== undefined)
        throw invalidField('venueName', 'Change the venue’s name and address in its settings');
      await this.gigs.update(gigId, changes).catch((error: Error & { constraint?: string }) => {
        throw error.constraint === 'one_gig_a_night' ? nightTaken(changes.date ?? before.date) : error;
      });
      const after = await this.settle(gigId);
      if (changes.status === 'played' && after.status !== 'played')
        throw invalidField('status', 'A gig cannot be played before its date');
      for (const listener of this.listeners) await listener({ before, after, userId });
    });
  }

  /** For a venue that is about to be deleted: its bands hear that nobody runs these gigs any more. */
  async cancelComing(venueId: string): Promise<void> {
    for (const { id } of await this.gigs.comingAt(venueId, this.clock.now()))
      await this.change(id, { status: 'cancelled' });
  }

  async removeOwn(gigId: string): Promise<void> {
    if (!(await this.gigs.removeOwn(gigId)))
      throw new ConflictException('A venue’s gig is shared with its bands. Cancel it instead.');
  }

  /** Brings a gig's status in line with the clock, and its performances in line with its status. */
  private async settle(gigId: string): Promise<GigRecord> {
    const gig = await this.gigs.get(gigId);
    const status = settledGigStatus(gig, this.clock.now());
    if (status !== gig.status) await this.gigs.update(gigId, { status });
    if (status === 'played') await this.performances.record(gigId);
    if (status === 'confirmed') await this.performances.forgetGig(gigId);
    return { ...gig, status };
  }

  private async markPlayed(): Promise<void> {
    const now = this.clock.now();
    for (const gig of await this.gigs.confirmedUpTo(dayIn(now, 'UTC')))
      if (settledGigStatus(gig, now) === 'played') await this.change(gig.id, {});
  }
}
