import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import type { Letter } from '../mail/letter';
import { Mail } from '../mail/mail';
import { BandsService, type Band } from '../workspaces/bands.service';
import { bandGoneLetter, gigChangedLetter } from './gig.letters';
import { GigsRepository, type GigRecord } from './gigs.repository';
import { GigsService, type GigChange } from './gigs.service';

/** Mails the sides of a gig about it. */
@Injectable()
export class GigNotices implements OnModuleInit {
  constructor(
    private readonly gigs: GigsService,
    private readonly records: GigsRepository,
    private readonly bands: BandsService,
    private readonly mail: Mail,
    private readonly clock: Clock,
  ) {}

  onModuleInit() {
    this.gigs.onChange((change) => this.tellActs(change));
    this.bands.onDisband((band) => this.tellVenues(band));
  }

  /** Mails a band or venue, with a button that opens the gig page as theirs. */
  tell(workspaceId: string, gig: GigRecord, letter: Letter, exceptUserId?: string): Promise<void> {
    const url = this.mail.linkToApp(`gigs/gig/${gig.id}?workspace=${workspaceId}`);
    return this.mail.notify(
      workspaceId,
      { ...letter, action: { label: 'Open the gig', url } },
      { exceptUserId },
    );
  }

  private async tellActs({ before, after, userId }: GigChange): Promise<void> {
    const letter = after.venueId && gigChangedLetter(before, after);
    if (!letter) return;
    for (const { bandId, contactEmail } of after.bill) {
      if (bandId) await this.tell(bandId, after, letter, userId);
      else if (contactEmail) await this.mail.queue(contactEmail, letter);
    }
  }

  private async tellVenues(band: Band): Promise<void> {
    for (const gig of await this.records.comingWith(band.id, this.clock.now()))
      if (gig.venueId) await this.tell(gig.venueId, gig, bandGoneLetter(gig, band.name));
  }
}
