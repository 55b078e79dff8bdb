import { z } from 'zod';
import { listingClaimSchema } from './claims';
import { dateRulesSchema } from './date-rules';
import { directoryStatusSchema, listingSchema } from './listing';

/** A venue as its own people see it. */
export const venueSchema = listingSchema
  .extend({
    ...dateRulesSchema.shape,
    directoryStatus: directoryStatusSchema,
    /** Why the listing was last sent back from review; empty if it was not. */
    rejection: z.string(),
    claim: listingClaimSchema.nullable(),
    pendingRequests: z.number(),
    embedUrls: z.object({ booking: z.string(), calendar: z.string() }),
  })
  .meta({ id: 'Venue' });
export type Venue = z.infer<typeof venueSchema>;

export type EmbedKind = keyof Venue['embedUrls'];

export const EMBEDS: Record<EmbedKind, { title: string; height: number }> = {
  booking: { title: 'Booking form', height: 1240 },
  calendar: { title: 'Event calendar', height: 720 },
};

/** What a venue pastes into its own website. */
export function embedCode(kind: EmbedKind, url: string): string {
  const { title, height } = EMBEDS[kind];
  return `<iframe src="${url}" title="${title}" width="100%" height="${height}" style="border:0"></iframe>`;
}
