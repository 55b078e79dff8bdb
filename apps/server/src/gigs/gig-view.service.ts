import { Injectable } from '@nestjs/common';
import type { Act, Advance, Gig, Workspace } from '@roomtone/core';
import { AdvanceLinks } from './advances/advance-links';
import { AdvancesRepository } from './advances/advances.repository';
import { GigsRepository } from './gigs.repository';
import { GigSetsRepository } from './history/gig-sets.repository';

/** What someone who does not write an advance may read of it. */
function asReceived(advance: Advance | null, atVenue: boolean): Advance | null {
  if (!advance?.sentAt) return null;
  return atVenue ? advance : { ...advance, guestList: null, changedParts: [] };
}

/** Decides what each person sees of a gig. Someone on several of its sides sees what any of them would. */
@Injectable()
export class GigViewService {
  constructor(
    private readonly gigs: GigsRepository,
    private readonly advances: AdvancesRepository,
    private readonly sets: GigSetsRepository,
    private readonly links: AdvanceLinks,
  ) {}

  async seenFrom(sides: Workspace[], gigId: string): Promise<Gig> {
    const [gig, advances, sets] = await Promise.all([
      this.gigs.get(gigId),
      this.advances.ofGig(gigId),
      this.sets.ofGig(gigId),
    ]);
    const isIn = (workspaceId: string | null) => sides.some((side) => side.id === workspaceId);
    const atVenue = isIn(gig.venueId);
    const isHost = atVenue || isIn(gig.ownBandId);

    const bill = gig.bill.map((act): Act => {
      const canWrite = act.bandId ? isIn(act.bandId) : isHost;
      const advance = advances.get(act.id) ?? null;
      return {
        ...act,
        canWrite,
        advance: canWrite ? advance : asReceived(advance, atVenue),
        setLists: canWrite ? sets.filter((set) => set.actId === act.id) : [],
        contactEmail: isHost ? act.contactEmail : null,
      };
    });

    return {
      ...gig,
      bill,
      isHost,
      printUrl: atVenue ? this.links.forVenue(gigId) : null,
      shareUrl: isHost && gig.shareToken ? this.links.forToken(gig.shareToken) : null,
    };
  }
}
