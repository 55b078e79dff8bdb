import { ConflictException, ForbiddenException, Injectable } from '@nestjs/common';
import {
  dayIn,
  hasPassed,
  isManagerOf,
  NOT_ALLOWED,
  type Ballot,
  type NewPoll,
  type Poll,
  type PollSlot,
  type Rehearsal,
  type ScheduleQuery,
  type User,
  type Workspace,
} from '@roomtone/core';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { invalidField } from '../../http/errors';
import { Mail } from '../../mail/mail';
import { AvailabilityRepository } from '../availability/availability.repository';
import { RehearsalsService } from '../rehearsals.service';
import { pollLetter } from './poll.letter';
import { PollsRepository } from './polls.repository';

function slotAmong(slots: PollSlot[], slotId: string): PollSlot {
  const slot = slots.find(({ id }) => id === slotId);
  if (!slot) throw new ForbiddenException(NOT_ALLOWED);
  return slot;
}

@Injectable()
export class PollsService {
  constructor(
    private readonly polls: PollsRepository,
    private readonly availability: AvailabilityRepository,
    private readonly rehearsals: RehearsalsService,
    private readonly db: Database,
    private readonly mail: Mail,
    private readonly clock: Clock,
  ) {}

  waitingFor(user: User) {
    return this.polls.waitingFor(user.id, this.clock.now());
  }

  list(bandId: string, query: ScheduleQuery) {
    return this.polls.page(bandId, query, this.clock.now());
  }

  async get(band: Workspace, id: string): Promise<Poll> {
    const summary = await this.polls.summary(id, this.clock.now());
    const slots = await this.polls.slots(id);
    const days = slots.map((slot) => dayIn(slot.startsAt, band.timeZone));
    return { ...summary, slots, members: await this.availability.on(band.id, days) };
  }

  create(author: User, band: Workspace, draft: NewPoll): Promise<Poll> {
    const now = this.clock.now();
    if (draft.slots.some((slot) => hasPassed(slot.startsAt, now)))
      throw invalidField('slots', 'One of the slots has already started');
    if (hasPassed(draft.deadline, now)) throw invalidField('deadline', 'That time has already passed');

    return this.db.transaction(async () => {
      const poll = await this.get(band, await this.polls.add(band.id, author.id, draft));
      const url = this.mail.linkToApp(`rehearse/poll/${poll.id}?workspace=${band.id}`);
      await this.mail.notify(band.id, pollLetter(author, band, poll, url), { exceptUserId: author.id });
      return poll;
    });
  }

  vote(voter: User, band: Workspace, id: string, ballot: Ballot): Promise<Poll> {
    return this.db.transaction(async () => {
      if ((await this.locked(id)).status !== 'open') throw new ConflictException('Voting has closed');
      const slots = await this.polls.slots(id);
      for (const { slotId } of ballot.votes) slotAmong(slots, slotId);
      await this.polls.vote(band.id, voter.id, ballot);
      return this.get(band, id);
    });
  }

  confirm(band: Workspace, id: string, slotId: string): Promise<Rehearsal> {
    return this.db.transaction(async () => {
      const { status, title, place } = await this.locked(id);
      if (status === 'confirmed') throw new ConflictException('A slot has already been confirmed');
      const { startsAt, endsAt } = slotAmong(await this.polls.slots(id), slotId);
      if (hasPassed(endsAt, this.clock.now())) throw new ConflictException('That slot has already passed');

      const rehearsal = await this.rehearsals.add(band, { title, place, startsAt, endsAt });
      await this.polls.confirm(slotId, rehearsal.id, this.clock.now());
      return rehearsal;
    });
  }

  async remove(user: User, band: Workspace, id: string): Promise<void> {
    const { createdBy } = await this.polls.summary(id, this.clock.now());
    if (createdBy !== user.id && !isManagerOf(band)) throw new ForbiddenException(NOT_ALLOWED);
    await this.polls.remove(id);
  }

  private async locked(id: string) {
    await this.polls.lock(id);
    return this.polls.summary(id, this.clock.now());
  }
}
