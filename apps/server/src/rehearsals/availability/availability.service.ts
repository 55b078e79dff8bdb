import { Injectable } from '@nestjs/common';
import { dayIn, DAYS_AWAY_HORIZON, daysBetween, type DaysAwayChange, type Workspace } from '@roomtone/core';
import { Clock } from '../../common/clock';
import { invalidField } from '../../http/errors';
import { AvailabilityRepository } from './availability.repository';

@Injectable()
export class AvailabilityService {
  constructor(
    private readonly availability: AvailabilityRepository,
    private readonly clock: Clock,
  ) {}

  fromToday(band: Workspace) {
    return this.availability.since(band.id, this.today(band));
  }

  async change(userId: string, band: Workspace, { from, to, away }: DaysAwayChange) {
    const daysAhead = daysBetween(this.today(band), to);
    if (daysAhead < 0) throw invalidField('to', 'That day has already passed');
    if (daysAhead > DAYS_AWAY_HORIZON) throw invalidField('to', 'Pick a day within the next two years');

    if (away) await this.availability.mark(userId, band.id, from, to);
    else await this.availability.clear(userId, band.id, from, to);
    return this.fromToday(band);
  }

  private today(band: Workspace) {
    return dayIn(this.clock.now(), band.timeZone);
  }
}
