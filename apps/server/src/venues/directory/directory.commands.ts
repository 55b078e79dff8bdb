import { Injectable, type OnModuleInit } from '@nestjs/common';
import { fullAddressOf, idSchema, listingInputSchema, requiredLine } from '@roomtone/core';
import { AdminCommands } from '../../common/admin-commands';
import { SetupError } from '../../settings';
import { ClaimsRepository } from '../claims/claims.repository';
import { ClaimsService } from '../claims/claims.service';
import { ListingsRepository } from '../listings/listings.repository';
import { ListingsService } from '../listings/listings.service';

const TEXT_FIELDS = ['name', 'city', 'timeZone', 'address', 'website', 'description'];
const NUMBER_FIELDS = ['capacity', 'lat', 'lng'];

/** "capacity=150" gives ["capacity", 150]. */
function readField(pair: string): [string, string | number | null] {
  const [, field = '', value = ''] = /^(\w+)=(.*)$/s.exec(pair) ?? [];
  if (TEXT_FIELDS.includes(field)) return [field, value];
  if (NUMBER_FIELDS.includes(field)) return [field, value.trim() ? Number(value) : null];
  throw new SetupError(
    `"${pair}" is not field=value with one of ${[...TEXT_FIELDS, ...NUMBER_FIELDS].join(', ')}`,
  );
}

const readReason = (words: string[]) =>
  requiredLine(1000, 'Give a reason after the id').parse(words.join(' '));

/** Each record as its id, then its other lines indented. */
const printRecords = (records: string[][]) =>
  records.map((lines) => lines.filter(Boolean).join('\n').replaceAll('\n', '\n  ')).join('\n\n') ||
  'Nothing is waiting for review.';

/** How whoever runs the server keeps the directory. */
@Injectable()
export class DirectoryCommands implements OnModuleInit {
  constructor(
    private readonly commands: AdminCommands,
    private readonly listings: ListingsService,
    private readonly listingRecords: ListingsRepository,
    private readonly claims: ClaimsService,
    private readonly claimRecords: ClaimsRepository,
  ) {}

  onModuleInit() {
    this.commands.add({
      name: 'add-listing',
      usage:
        'name= city= timeZone= [address= website= description= capacity= lat= lng=]: adds an unclaimed listing',
      run: async (pairs) =>
        this.listings.addUnclaimed(listingInputSchema.parse(Object.fromEntries(pairs.map(readField)))),
    });
    this.addReviewCommands('listing', () => this.submittedListings(), this.listings);
    this.addReviewCommands('claim', () => this.claimsInReview(), this.claims);
  }

  private addReviewCommands(
    noun: string,
    waiting: () => Promise<string[][]>,
    reviewer: { review(id: string, rejection?: string): Promise<void> },
  ) {
    this.commands.add({
      name: `${noun}s`,
      usage: `: shows the ${noun}s that wait for review`,
      run: async () => printRecords(await waiting()),
    });
    this.commands.add({
      name: `approve-${noun}`,
      usage: '<id>',
      run: async ([id]) => reviewer.review(idSchema.parse(id)).then(() => 'Approved.'),
    });
    this.commands.add({
      name: `reject-${noun}`,
      usage: '<id> <reason>: the venue reads the reason',
      run: async ([id, ...reason]) =>
        reviewer.review(idSchema.parse(id), readReason(reason)).then(() => 'Rejected.'),
    });
  }

  private async submittedListings() {
    return (await this.listingRecords.listSubmitted()).map((listing) => [
      listing.id,
      `${listing.name}, ${fullAddressOf(listing)}`,
      listing.website,
      `Owner: ${listing.owners.join(', ')}`,
      listing.description,
    ]);
  }

  private async claimsInReview() {
    return (await this.claimRecords.listInReview()).map((claim) => [
      claim.id,
      `${claim.venueName} claims ${claim.listingName}`,
      claim.listingWebsite,
      `Contact (not verified): ${claim.email}`,
      claim.note,
    ]);
  }
}
