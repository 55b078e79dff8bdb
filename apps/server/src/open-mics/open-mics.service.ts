import { ForbiddenException, Injectable, type OnModuleInit } from '@nestjs/common';
import {
  countOf,
  NOT_ALLOWED,
  timesNextWeek,
  type HostedOpenMic,
  type OpenMic,
  type OpenMicInput,
  type OpenMicQuery,
} from '@roomtone/core';
import QRCode from 'qrcode';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { invalidField } from '../http/errors';
import type { Letter } from '../mail/letter';
import { Mail } from '../mail/mail';
import { BandsService } from '../workspaces/bands.service';
import {
  calledOffLetter,
  houseBandGoneLetter,
  houseBandLetter,
  movedLetter,
  stoodDownLetter,
} from './open-mic.letters';
import { OpenMicsRepository } from './open-mics.repository';
import { SignupsRepository } from './signups.repository';
import { SignupsService } from './signups.service';

@Injectable()
export class OpenMicsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly mail: Mail,
    private readonly nights: OpenMicsRepository,
    private readonly signups: SignupsRepository,
    private readonly performers: SignupsService,
    private readonly bands: BandsService,
  ) {}

  onModuleInit() {
    this.bands.onDisband(async (band) => {
      for (const night of await this.nights.yetToStart('house_band_id', band.id))
        await this.mail.notify(night.venueId, houseBandGoneLetter(night));
    });
  }

  listAt(venueId: string, query: OpenMicQuery) {
    return this.nights.list('venue_id', venueId, query);
  }

  async listBackedBy(bandId: string, query: OpenMicQuery) {
    const { items, nextCursor } = await this.nights.list('house_band_id', bandId, query);
    const signups = await this.signups.listOf(...items.map(({ id }) => id));
    const backedAt = ({ id }: OpenMic) =>
      signups.filter((signup) => signup.openMicId === id && signup.withHouseBand);
    return { items: items.map((night) => ({ ...night, signups: backedAt(night) })), nextCursor };
  }

  knownBands(hostId: string, venueId: string) {
    return this.nights.knownBands(venueId, hostId);
  }

  async get(id: string): Promise<HostedOpenMic> {
    return { ...(await this.nights.get(id)), signups: await this.signups.listOf(id) };
  }

  async qrCode(id: string) {
    const { formUrl } = await this.nights.get(id);
    return { svg: await QRCode.toString(formUrl, { type: 'svg' }) };
  }

  add(hostId: string, venueId: string, input: OpenMicInput) {
    return this.db.transaction(async () => {
      await this.requireKnownBand(hostId, venueId, input);
      const night = await this.get((await this.nights.add(venueId, input)).id);
      await this.tellHouseBand(hostId, night);
      return night;
    });
  }

  /** Without its list. Asking again gives the same copy. */
  copyToNextWeek(hostId: string, id: string) {
    return this.nights.changing(id, async (night) => {
      const copy = { ...night, ...timesNextWeek(night, night.timeZone, this.clock.now()) };
      const twin = await this.nights.findTwin(night.venueId, copy);
      return twin ? this.get(twin.id) : this.add(hostId, night.venueId, copy);
    });
  }

  update(hostId: string, id: string, input: OpenMicInput) {
    return this.nights.changing(id, async (before) => {
      if (input.slotCount < before.taken)
        throw invalidField('slotCount', `The list already holds ${countOf(before.taken, 'performer')}`);
      await this.requireKnownBand(hostId, before.venueId, input);
      await this.nights.update(id, input);

      const night = await this.get(id);
      const moved = night.startsAt !== before.startsAt;
      if (moved) await this.performers.tellAll(night, movedLetter);
      const bandChanged = night.houseBandId !== before.houseBandId;
      if (bandChanged) await this.tellHouseBand(hostId, before, stoodDownLetter(before));
      if (moved || bandChanged) await this.tellHouseBand(hostId, night);
      return night;
    });
  }

  /** Unlocking before the closing time leaves that time in force. */
  setLocked(id: string, locked: boolean) {
    return this.nights.changing(id, ({ lockAt }) =>
      this.nights.setHostLock(id, locked || this.clock.now() >= new Date(lockAt) ? locked : null),
    );
  }

  remove(hostId: string, id: string) {
    return this.nights.changing(id, async (night) => {
      if (this.clock.now() < new Date(night.startsAt)) {
        await this.performers.tellAll(night, calledOffLetter);
        await this.tellHouseBand(hostId, night, calledOffLetter(night));
      }
      await this.nights.remove(id);
    });
  }

  /** For a venue that is about to be deleted. */
  async callOffComing(hostId: string, venueId: string): Promise<void> {
    for (const { id } of await this.nights.yetToStart('venue_id', venueId)) await this.remove(hostId, id);
  }

  private async requireKnownBand(hostId: string, venueId: string, { houseBandId }: OpenMicInput) {
    if (!houseBandId) return;
    const known = await this.knownBands(hostId, venueId);
    if (!known.some(({ id }) => id === houseBandId)) throw new ForbiddenException(NOT_ALLOWED);
  }

  private async tellHouseBand(hostId: string, night: OpenMic, letter?: Letter) {
    if (!night.houseBandId) return;
    const link = this.mail.linkToApp(`gigs?workspace=${night.houseBandId}`);
    await this.mail.notify(night.houseBandId, letter ?? houseBandLetter(night, link), {
      exceptUserId: hostId,
    });
  }
}
