import { ConflictException, GoneException, Injectable, ServiceUnavailableException } from '@nestjs/common';
import {
  addSeconds,
  CLAIM_LINK_HOURS,
  isListed,
  LINK_EXPIRED,
  provesClaim,
  type ClaimInput,
  type User,
} from '@roomtone/core';
import { Clock } from '../../common/clock';
import { RateLimits, type RateLimit } from '../../common/rate-limits';
import { hashToken, randomToken } from '../../common/tokens';
import { Database } from '../../database/database';
import { Mail } from '../../mail/mail';
import { Settings } from '../../settings';
import { requireListed } from '../directory/directory.service';
import { listedLetter, listingPath } from '../listings/listing.letters';
import { ListingsRepository } from '../listings/listings.repository';
import { VenuesRepository, type VenueRow } from '../venues.repository';
import { claimDomainOf } from './claim-domain';
import { claimLinkLetter, claimRejectedLetter } from './claim.letters';
import { ClaimsRepository, type ClaimRow } from './claims.repository';

const CLAIMS_PER_PERSON: RateLimit = { counts: 'claims', max: 10, perMinutes: 60 };

function requireClaimable(listing: VenueRow, claimant: VenueRow): void {
  if (requireListed(listing).takesRequests) throw new ConflictException('That listing has an owner already');
  if (isListed(claimant.directoryStatus))
    throw new ConflictException(
      `${claimant.name} has a listing already. Create another venue to claim this one.`,
    );
}

@Injectable()
export class ClaimsService {
  constructor(
    private readonly claims: ClaimsRepository,
    private readonly listings: ListingsRepository,
    private readonly venues: VenuesRepository,
    private readonly db: Database,
    private readonly mail: Mail,
    private readonly limits: RateLimits,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  async claim(venueId: string, owner: User, claim: ClaimInput): Promise<ClaimRow> {
    const listing = await this.venues.find(claim.listingId);
    requireClaimable(listing, await this.venues.find(venueId));
    await this.limits.spend(CLAIMS_PER_PERSON, owner.id);
    const tokenHash = provesClaim(claim.email, claimDomainOf(listing.website))
      ? await this.mailLink(claim.email, owner, listing)
      : null;
    return this.claims.replace(venueId, { ...claim, tokenHash, createdAt: this.clock.now() });
  }

  async withdraw(venueId: string): Promise<void> {
    await this.claims.removeOf(venueId);
  }

  async findByLink(token: string): Promise<ClaimRow> {
    const oldest = addSeconds(this.clock.now(), -CLAIM_LINK_HOURS * 3600);
    const claim = await this.claims.findMailed(hashToken(token), oldest);
    if (!claim) throw new GoneException(LINK_EXPIRED);
    return claim;
  }

  async confirm(token: string): Promise<ClaimRow> {
    const claim = await this.findByLink(token);
    await this.grant(claim);
    return claim;
  }

  /** Grants a claim under manual review or, given a `rejection`, turns it down. */
  review(id: string, rejection?: string): Promise<void> {
    return this.db.transaction(async () => {
      const claim = await this.claims.findInReview(id);
      if (!claim) throw new ConflictException('No claim with that id is waiting for review');
      if (!rejection) return this.grant(claim);
      await this.claims.reject(id, rejection);
      const url = this.mail.linkToApp(listingPath(claim.venueId));
      await this.mail.notify(claim.venueId, claimRejectedLetter(claim.listingName, rejection, url));
    });
  }

  /** The venue takes the listing's place, and so keeps the staff, calendar and embeds that it has. */
  private grant({ venueId, listingId }: ClaimRow): Promise<void> {
    return this.db.transaction(async () => {
      const listing = await this.venues.lock(listingId);
      const venue = await this.venues.lock(venueId);
      requireClaimable(listing, venue);
      await this.listings.save(venueId, {
        ...venue,
        name: listing.name,
        city: listing.city,
        address: listing.address || venue.address,
        website: listing.website || venue.website,
        description: venue.description || listing.description,
        capacity: venue.capacity ?? listing.capacity,
        lat: venue.lat ?? listing.lat,
        lng: venue.lng ?? listing.lng,
      });
      await this.listings.move(venueId, { from: ['draft', 'submitted'], to: 'claimed' });
      await this.venues.remove(listingId);
      await this.mail.notify(venueId, listedLetter(listing.name, this.mail.linkToApp(listingPath(venueId))));
    });
  }

  /** Returns the hash of the link's token. */
  private async mailLink(email: string, owner: User, listing: VenueRow): Promise<string> {
    const token = randomToken();
    const letter = claimLinkLetter(listing.name, owner, `${this.settings.publicUrl}/claim?token=${token}`);
    await this.mail.sendNow(email, letter).catch((cause: unknown) => {
      throw new ServiceUnavailableException('The link could not be sent. Check the address and try again.', {
        cause,
      });
    });
    return hashToken(token);
  }
}
