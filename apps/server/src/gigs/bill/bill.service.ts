import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import type { ActChanges } from '@roomtone/core';
import { Access } from '../../access/access';
import { Database } from '../../database/database';
import { invalidField, NOT_FOUND } from '../../http/errors';
import { Mail } from '../../mail/mail';
import { offTheBillLetter } from '../gig.letters';
import { GigsRepository, type GigRecord } from '../gigs.repository';
import { HOSTED_ACT } from '../resources';
import { BillRepository } from './bill.repository';

function actOn(gig: GigRecord, actId: string) {
  const act = gig.bill.find(({ id }) => id === actId);
  if (!act) throw new NotFoundException(NOT_FOUND);
  return act;
}

@Injectable()
export class BillService {
  constructor(
    private readonly db: Database,
    private readonly access: Access,
    private readonly mail: Mail,
    private readonly gigs: GigsRepository,
    private readonly bill: BillRepository,
  ) {}

  async reorder(gigId: string, hostId: string, actIds: string[]): Promise<void> {
    for (const id of actIds) await this.access.existsIn(hostId, HOSTED_ACT, id);
    await this.db.transaction(async () => {
      await this.gigs.lock(gigId);
      await this.bill.reorder(gigId, actIds);
    });
  }

  async change(gigId: string, actId: string, changes: ActChanges): Promise<void> {
    const act = actOn(await this.gigs.get(gigId), actId);
    if (act.bandId && (changes.name ?? act.name) !== act.name)
      throw invalidField('name', 'Only the band can change its name');
    await this.bill.update(actId, changes);
  }

  remove(gigId: string, actId: string, userId: string): Promise<void> {
    return this.db.transaction(async () => {
      const gig = await this.gigs.lock(gigId);
      const { bandId, name, contactEmail } = actOn(gig, actId);
      if (bandId && bandId === gig.ownBandId)
        throw new ConflictException('This is your own gig. Delete it instead.');
      if (bandId && gig.status === 'played')
        throw new ConflictException(`This gig is played, and part of the history of ${name}`);
      await this.bill.remove(actId);
      if (gig.status === 'played' || gig.status === 'cancelled') return;
      const letter = offTheBillLetter(await this.gigs.get(gigId), name);
      if (bandId) await this.mail.notify(bandId, letter, { exceptUserId: userId });
      else if (contactEmail) await this.mail.queue(contactEmail, letter);
    });
  }
}
