import { z } from 'zod';
import { optionalLine } from '../common/fields';
import { pageQuerySchema } from '../common/paging';
import { bookingRulesSchema } from './date-rules';
import { listingSchema } from './listing';

const KM_PER_MILE = 1.609344;

export const directoryQuerySchema = pageQuerySchema
  .extend({
    search: optionalLine(120).default(''),
    lat: z.coerce.number('Not a latitude').min(-90).max(90).optional(),
    lng: z.coerce.number('Not a longitude').min(-180).max(180).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng, or neither');
export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;

/** False for a listing that nobody has claimed: no one would read a request. */
const takesRequests = z.boolean();

export const directoryEntrySchema = listingSchema
  .omit({ website: true, description: true, timeZone: true })
  .extend({ takesRequests, distanceKm: z.number().nullable() })
  .meta({ id: 'DirectoryEntry' });
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

export const publicVenueSchema = listingSchema
  .extend({
    ...bookingRulesSchema.shape,
    takesRequests,
    /** For an unclaimed listing: the domain at which an e-mail address proves a claim, if there is one. */
    claimDomain: z.string().nullable(),
  })
  .meta({ id: 'PublicVenue' });
export type PublicVenue = z.infer<typeof publicVenueSchema>;

/** "< 1 mi", "12 mi" */
export function formatDistance(kilometres: number): string {
  const miles = kilometres / KM_PER_MILE;
  return miles < 1 ? '< 1 mi' : `${Math.round(miles).toLocaleString('en-US')} mi`;
}
