import { Injectable, NotFoundException } from '@nestjs/common';
import {
  isListed,
  type DirectoryEntry,
  type DirectoryQuery,
  type Page,
  type PublicVenue,
} from '@roomtone/core';
import { CalendarService } from '../calendar/calendar.service';
import { claimDomainOf } from '../claims/claim-domain';
import { ListingPhotos } from '../listings/listing-photos';
import { VenuesRepository, type VenueRow } from '../venues.repository';
import { DirectoryRepository } from './directory.repository';

export function requireListed(venue: VenueRow): VenueRow {
  if (!isListed(venue.directoryStatus)) throw new NotFoundException('That venue is not in the directory');
  return venue;
}

@Injectable()
export class DirectoryService {
  constructor(
    private readonly directory: DirectoryRepository,
    private readonly venues: VenuesRepository,
    private readonly calendar: CalendarService,
    private readonly photos: ListingPhotos,
  ) {}

  async search(query: DirectoryQuery): Promise<Page<DirectoryEntry>> {
    const page = await (query.lat === undefined
      ? this.directory.byName(query)
      : this.directory.byDistance(query));
    return { ...page, items: page.items.map((entry) => this.photos.attach(entry)) };
  }

  async read(id: string): Promise<PublicVenue> {
    const venue = requireListed(await this.venues.find(id));
    return {
      ...this.photos.attach(venue),
      ...(await this.calendar.bookingRulesOf(venue)),
      claimDomain: venue.takesRequests ? null : claimDomainOf(venue.website),
    };
  }
}
