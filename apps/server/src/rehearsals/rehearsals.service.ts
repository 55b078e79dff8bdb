import { ConflictException, Injectable } from '@nestjs/common';
import {
  hasPassed,
  sessionDateOf,
  type RehearsalPlan,
  type ScheduleQuery,
  type Workspace,
} from '@roomtone/core';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { Mail } from '../mail/mail';
import { Mailer } from '../mail/mailer';
import { MembersRepository } from '../members/members.repository';
import { calendarFile } from './calendar-file';
import { rehearsalLetter } from './rehearsal.letter';
import { RehearsalsRepository, type StoredRehearsal } from './rehearsals.repository';

@Injectable()
export class RehearsalsService {
  constructor(
    private readonly rehearsals: RehearsalsRepository,
    private readonly members: MembersRepository,
    private readonly db: Database,
    private readonly mail: Mail,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  list(bandId: string, query: ScheduleQuery) {
    return this.rehearsals.page(bandId, query, this.clock.now());
  }

  get(id: string) {
    return this.rehearsals.get(id);
  }

  add(band: Workspace, plan: RehearsalPlan) {
    return this.db.transaction(async () => this.followUp(band, await this.rehearsals.add(band.id, plan)));
  }

  change(band: Workspace, id: string, plan: RehearsalPlan) {
    return this.db.transaction(async () => {
      const before = await this.rehearsals.lock(id);
      if (before.cancelledAt)
        throw new ConflictException('That rehearsal is cancelled. Add a new one instead.');
      return (await this.rehearsals.change(id, plan)) ? this.followUp(band, id, before) : before;
    });
  }

  cancel(band: Workspace, id: string) {
    return this.db.transaction(async () => {
      const before = await this.rehearsals.lock(id);
      if (before.cancelledAt) return before;
      await this.rehearsals.cancel(id, this.clock.now());
      return this.followUp(band, id, before);
    });
  }

  private async followUp(band: Workspace, id: string, before?: StoredRehearsal): Promise<StoredRehearsal> {
    const rehearsal = await this.rehearsals.get(id);
    await this.rehearsals.gatherTakes(id, sessionDateOf(rehearsal.startsAt, band.timeZone));
    const isHistory = [rehearsal, before ?? rehearsal].every(({ endsAt }) =>
      hasPassed(endsAt, this.clock.now()),
    );
    if (!isHistory) await this.tellTheBand(band, rehearsal, before);
    return rehearsal;
  }

  /** Whoever made the change is told too, as their calendar needs the file. */
  private async tellTheBand(band: Workspace, rehearsal: StoredRehearsal, before?: StoredRehearsal) {
    const url = this.mail.linkToApp(`rehearse/rehearsal/${rehearsal.id}?workspace=${band.id}`);
    const attendees = await this.members.of(band.id);
    await this.mail.notify(band.id, {
      ...rehearsalLetter(band, rehearsal, before, url),
      calendar: calendarFile(band, rehearsal, {
        sender: this.mailer.address,
        attendees,
        url,
        now: this.clock.now(),
      }),
    });
  }
}
