import { GoneException, Injectable } from '@nestjs/common';
import { NO_LONGER_SHARED } from '@roomtone/core';
import { Signer, type SignedQuery } from '../../common/signer';
import { randomToken } from '../../common/tokens';
import { Settings } from '../../settings';
import { GigsRepository, type GigRecord } from '../gigs.repository';

const printPath = (gigId: string) => `/gigs/${gigId}/advance`;

/** The two ways to the printable page: an expiring address for a venue's people, and a band's private link. */
@Injectable()
export class AdvanceLinks {
  constructor(
    private readonly gigs: GigsRepository,
    private readonly signer: Signer,
    private readonly settings: Settings,
  ) {}

  forVenue(gigId: string): string {
    return this.signer.signUrl(printPath(gigId));
  }

  requireVenues(gigId: string, query: SignedQuery): void {
    this.signer.requireSignedUrl(printPath(gigId), query);
  }

  forToken(token: string): string {
    return `${this.settings.publicUrl}/advance/${token}`;
  }

  /** The gig's private link, made if it has none. */
  async share(gig: GigRecord): Promise<string> {
    const token = gig.shareToken ?? randomToken();
    await this.gigs.setShareToken(gig.id, token);
    return this.forToken(token);
  }

  async revoke(gigId: string): Promise<void> {
    await this.gigs.setShareToken(gigId, null);
  }

  async gigBehind(token: string): Promise<string> {
    const gig = await this.gigs.findShared(token);
    if (!gig) throw new GoneException(NO_LONGER_SHARED);
    return gig.id;
  }
}
