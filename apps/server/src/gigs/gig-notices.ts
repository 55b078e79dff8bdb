import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Letter } from '../mail/letter';
import { Mail } from '../mail/mail';
import { gigChangedLetter } from './gig.letters';
import type { GigRecord } from './gigs.repository';
import { GigsService } from './gigs.service';

/** Mails the sides of a gig about it. */
@Injectable()
export class GigNotices implements OnModuleInit {
  constructor(
    private readonly gigs: GigsService,
    private readonly mail: Mail,
  ) {}

  onModuleInit() {
    this.gigs.onChange(async ({ before, after, userId }) => {
      const letter = after.venueId && gigChangedLetter(before, after);
      if (!letter) return;
      for (const { bandId, contactEmail } of after.bill) {
        if (bandId) await this.tell(bandId, after, letter, userId);
        else if (contactEmail) await this.mail.queue(contactEmail, letter);
      }
    });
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
}
