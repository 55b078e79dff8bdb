import { z } from 'zod';
import { daySchema, optionalLine, requiredLine, timeOfDaySchema } from '../common/fields';
import { formatDay, formatTimeOfDay, joinDetails } from '../common/format';
import { pageQuerySchema } from '../common/paging';
import { actSchema, billedActSchema, billTitle } from './bill';
import { gigStatusSchema } from './status';

export const gigSummarySchema = z
  .object({
    id: z.string(),
    /** Null at a venue that is not, or no longer, on Roomtone. */
    venueId: z.string().nullable(),
    /** The band that added the gig at a typed venue. */
    ownBandId: z.string().nullable(),
    venueName: z.string(),
    address: z.string(),
    timeZone: z.string(),
    date: z.iso.date(),
    /** By the clock on the venue's wall: "19:30". */
    doorsAt: z.string().nullable(),
    status: gigStatusSchema,
    /** Headliner first. */
    bill: z.array(billedActSchema),
  })
  .meta({ id: 'GigSummary' });
export type GigSummary = z.infer<typeof gigSummarySchema>;

/** A band knows a gig by its venue, and the venue by its bill. */
export const gigTitleFor = (workspace: { id: string }, gig: GigSummary) =>
  workspace.id === gig.venueId ? billTitle(gig.bill) : gig.venueName;

/** "Friday, Feb 12 · Doors 7:30 pm" */
export const describeGigNight = ({ date, doorsAt }: GigSummary, style: Parameters<typeof formatDay>[1]) =>
  joinDetails(formatDay(date, style), doorsAt && `Doors ${formatTimeOfDay(doorsAt)}`);

/** The gig page, as one person sees it. */
export const gigSchema = gigSummarySchema
  .extend({
    bill: z.array(actSchema),
    /** Whether they run the gig: they work at its venue, or it is their band's own. */
    isHost: z.boolean(),
    /** For its hosts: the printable page of all sent advances. It works for 12 to 24 hours. */
    printUrl: z.string().nullable(),
    /** The private link to that page, while a band shares its own gig's advance. */
    shareUrl: z.string().nullable(),
  })
  .meta({ id: 'Gig' });
export type Gig = z.infer<typeof gigSchema>;

export const gigQuerySchema = pageQuerySchema.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type GigQuery = z.infer<typeof gigQuerySchema>;

const nightSchema = z.object({ date: daySchema, doorsAt: timeOfDaySchema.nullish() });
const openingStatusSchema = z.enum(['confirmed', 'hold']).default('confirmed');

export const gigDetailsSchema = nightSchema.extend({
  venueName: requiredLine(120, 'Enter the venue’s name'),
  address: optionalLine(400).optional(),
});

export const newBandGigSchema = gigDetailsSchema.extend({ status: openingStatusSchema });
export type NewBandGig = z.infer<typeof newBandGigSchema>;

export const newVenueGigSchema = nightSchema.extend({
  status: openingStatusSchema,
  /** The first act on the bill, by name. */
  actName: optionalLine(120).optional(),
});
export type NewVenueGig = z.infer<typeof newVenueGigSchema>;

export const gigChangesSchema = gigDetailsSchema.extend({ status: gigStatusSchema }).partial();
export type GigChanges = z.infer<typeof gigChangesSchema>;
