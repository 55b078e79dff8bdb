import { ConflictException, Injectable } from '@nestjs/common';
import type { ListingInput } from '@roomtone/core';
import { Access } from '../../access/access';
import { Database } from '../../database/database';
import { invalidField } from '../../http/errors';
import { Mail } from '../../mail/mail';
import { PICTURE } from '../../media/media.repository';
import { VenuesRepository } from '../venues.repository';
import { listedLetter, listingPath, listingRejectedLetter } from './listing.letters';
import { ListingsRepository } from './listings.repository';

@Injectable()
export class ListingsService {
  constructor(
    private readonly listings: ListingsRepository,
    private readonly venues: VenuesRepository,
    private readonly access: Access,
    private readonly db: Database,
    private readonly mail: Mail,
  ) {}

  async save(id: string, listing: ListingInput): Promise<void> {
    if (listing.photoId) await this.access.requireIn(id, PICTURE, listing.photoId);
    await this.listings.save(id, listing);
  }

  async submit(id: string): Promise<void> {
    const { address } = await this.venues.find(id);
    if (!address) throw invalidField('address', 'Add the street address before you submit the listing');
    await this.listings.move(id, { from: ['draft'], to: 'submitted' });
  }

  async withdraw(id: string): Promise<void> {
    await this.listings.move(id, { from: ['submitted', 'live', 'claimed'], to: 'draft' });
  }

  addUnclaimed(listing: ListingInput): Promise<string> {
    return this.db.transaction(async () => {
      const { id } = await this.listings.addLive(listing);
      await this.listings.save(id, listing);
      return id;
    });
  }

  /** Puts a submitted listing in the directory or, given a `rejection`, sends it back. */
  review(id: string, rejection?: string): Promise<void> {
    return this.db.transaction(async () => {
      const venue = await this.listings.move(id, {
        from: ['submitted'],
        to: rejection ? 'draft' : 'live',
        rejection,
      });
      if (!venue) throw new ConflictException('No listing with that id is waiting for review');
      const url = this.mail.linkToApp(listingPath(id));
      await this.mail.notify(
        id,
        rejection ? listingRejectedLetter(venue.name, rejection, url) : listedLetter(venue.name, url),
      );
    });
  }
}
