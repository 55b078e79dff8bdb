import { isDeepStrictEqual } from 'node:util';
import { ConflictException, Injectable } from '@nestjs/common';
import {
  advancePartSchema,
  MAX_ADVANCE_PHOTOS,
  MAX_GUESTS,
  type Advance,
  type AdvanceChanges,
  type GuestFields,
} from '@roomtone/core';
import { Access } from '../../access/access';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { PICTURE } from '../../media/media.repository';
import { BillRepository } from '../bill/bill.repository';
import { AdvancesRepository } from './advances.repository';
import { GuestsRepository } from './guests.repository';

/** Pictures compare by id, since their addresses change with the hour. */
const contentOf = (advance: Advance) => ({
  ...advance,
  photos: advance.photos.map((photo) => photo.id),
  stagePlot: advance.stagePlot?.id,
});

/** Writes advances. A sent one stays live, so that a guest added on the night is at the door; what changed is flagged. */
@Injectable()
export class AdvancesService {
  constructor(
    private readonly db: Database,
    private readonly access: Access,
    private readonly clock: Clock,
    private readonly bill: BillRepository,
    private readonly advances: AdvancesRepository,
    private readonly guests: GuestsRepository,
  ) {}

  async change(actId: string, writerId: string, changes: AdvanceChanges): Promise<void> {
    for (const id of [...(changes.photoIds ?? []), changes.stagePlotId])
      if (id) await this.access.requireIn(writerId, PICTURE, id);
    await this.edit(actId, () => this.advances.update(actId, changes));
  }

  async addPhoto(actId: string, writerId: string, pictureId: string): Promise<void> {
    await this.access.requireIn(writerId, PICTURE, pictureId);
    await this.edit(actId, (current) => {
      const photoIds = [...new Set([...contentOf(current).photos, pictureId])];
      if (photoIds.length > MAX_ADVANCE_PHOTOS)
        throw new ConflictException(`An advance holds at most ${MAX_ADVANCE_PHOTOS} photos`);
      return this.advances.update(actId, { photoIds });
    });
  }

  addGuest(actId: string, guest: GuestFields) {
    return this.edit(actId, ({ guestList }) => {
      if (guestList?.length === MAX_GUESTS)
        throw new ConflictException(`A guest list holds at most ${MAX_GUESTS} names`);
      return this.guests.add(actId, guest);
    });
  }

  changeGuest(actId: string, guestId: string, guest: GuestFields) {
    return this.edit(actId, () => this.guests.update(actId, guestId, guest));
  }

  async removeGuest(actId: string, guestId: string): Promise<void> {
    await this.edit(actId, () => this.guests.remove(actId, guestId));
  }

  private edit<Result>(actId: string, write: (current: Advance) => Promise<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      const act = await this.bill.get(actId);
      const current = await this.advances.lock(actId);
      const result = await write(current);
      // The venue writes an outside act's advance itself, so there is nobody left to send it to.
      if (!act.bandId) await this.advances.markSent(actId, this.clock.now());
      else if (current.sentAt) await this.flagChangesSince(current, actId);
      return result;
    });
  }

  private async flagChangesSince(earlier: Advance, actId: string): Promise<void> {
    const [before, after] = [contentOf(earlier), contentOf(await this.advances.ofAct(actId))];
    const changed = advancePartSchema.options.filter(
      (part) => before.changedParts.includes(part) || !isDeepStrictEqual(before[part], after[part]),
    );
    await this.advances.flag(actId, changed);
  }
}
