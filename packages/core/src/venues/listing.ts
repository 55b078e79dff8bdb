import { z } from 'zod';
import { idSchema, longText, optionalLine } from '../common/fields';
import { pictureSchema } from '../gigs/pictures';
import { newVenueSchema } from '../workspaces';
import { isWebAddress, withScheme } from './web-address';

export const directoryStatusSchema = z.enum(['draft', 'submitted', 'live', 'claimed']);
export type DirectoryStatus = z.infer<typeof directoryStatusSchema>;

export const isListed = (status: DirectoryStatus) => status === 'live' || status === 'claimed';

export interface Coordinates {
  lat: number;
  lng: number;
}

const degrees = (limit: number) =>
  z.number(`Enter a number from -${limit} to ${limit}`).min(-limit).max(limit);

export const listingInputSchema = newVenueSchema
  .extend({
    address: optionalLine(200).default(''),
    website: optionalLine(300)
      .overwrite(withScheme)
      .refine((website) => !website || isWebAddress(website), 'That does not look like a web address')
      .default(''),
    description: longText(2000).default(''),
    photoId: idSchema.nullable().default(null),
    capacity: z.int('Enter a whole number from 1 to 200,000').min(1).max(200_000).nullable().default(null),
    lat: degrees(90).nullable().default(null),
    lng: degrees(180).nullable().default(null),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, { path: ['lat'], error: 'Enter the latitude too' })
  .refine(({ lat, lng }) => lng !== null || lat === null, {
    path: ['lng'],
    error: 'Enter the longitude too',
  });
export type ListingInput = z.infer<typeof listingInputSchema>;
export type ListingDraft = z.input<typeof listingInputSchema>;

export const listingSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  address: z.string(),
  website: z.string(),
  description: z.string(),
  photo: pictureSchema.nullable(),
  capacity: z.number().nullable(),
  timeZone: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Listing = z.infer<typeof listingSchema>;

/** "12 Wharf Street, Providence" */
export const fullAddressOf = ({ address, city }: Pick<Listing, 'address' | 'city'>) =>
  [address, city].filter(Boolean).join(', ');
