import { Injectable } from '@nestjs/common';
import { Access } from '../../access/access';
import { SET_LIST } from '../../access/resources';
import { Database } from '../../database/database';
import { BillRepository } from '../bill/bill.repository';
import { GigsRepository } from '../gigs.repository';
import { GigSetsRepository } from './gig-sets.repository';
import { PerformancesRepository } from './performances.repository';

/** The set lists that a band plays at a gig. On a played gig, changing them is how history is corrected. */
@Injectable()
export class GigSetsService {
  constructor(
    private readonly db: Database,
    private readonly access: Access,
    private readonly gigs: GigsRepository,
    private readonly bill: BillRepository,
    private readonly sets: GigSetsRepository,
    private readonly performances: PerformancesRepository,
  ) {}

  attach(actId: string, bandId: string, setListId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.access.requireIn(bandId, SET_LIST, setListId);
      const gig = await this.lockGigOf(actId);
      await this.sets.attach(actId, setListId);
      if (gig.status === 'played') await this.performances.record(gig.id);
    });
  }

  detach(actId: string, setListId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.lockGigOf(actId);
      await this.sets.detach(actId, setListId);
      await this.performances.forgetSet(actId, setListId);
    });
  }

  private async lockGigOf(actId: string) {
    return this.gigs.lock((await this.bill.get(actId)).gigId);
  }
}
