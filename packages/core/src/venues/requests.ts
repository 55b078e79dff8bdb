import { z } from 'zod';
import type { Day } from '../common/dates';
import { daySchema, emailSchema, idSchema, longText, requiredLine } from '../common/fields';
import { formatDay } from '../common/format';
import { pageQuerySchema } from '../common/paging';
import { calendarShowSchema } from './calendar';
import { isWebAddress, withScheme } from './web-address';

export const MOST_REQUEST_DATES = 5;
export const TOO_MANY_REQUEST_DATES = `Pick at most ${MOST_REQUEST_DATES} dates`;
const MOST_LINKS = 5;

export const whyNotAskAgain = (day: Day, waiting: Day[]) =>
  waiting.includes(day) ? `Your band has asked for ${formatDay(day, 'brief')} already` : undefined;

const datesSchema = z
  .array(daySchema, 'Pick at least one date')
  .overwrite((days) => [...new Set(days)].sort())
  .min(1)
  .max(MOST_REQUEST_DATES, TOO_MANY_REQUEST_DATES);

const messageSchema = longText(2000).default('');

export const newBookingRequestSchema = z.object({
  venueId: idSchema,
  dates: datesSchema,
  message: messageSchema,
  setListId: idSchema.nullable().default(null),
});
export type NewBookingRequest = z.infer<typeof newBookingRequestSchema>;

const linksSchema = longText(2000)
  .default('')
  .transform((text) => (text.match(/\S*[^\s,;]/g) ?? []).map(withScheme))
  .refine((links) => links.every(isWebAddress), 'Enter web addresses only, one on each line')
  .refine((links) => links.length <= MOST_LINKS, `Give at most ${MOST_LINKS} links`);

/** The booking form on a venue's website, as a browser posts it: one ticked date is not a list. */
export const guestRequestSchema = z.object({
  name: requiredLine(120, 'Enter the name of your act'),
  email: emailSchema,
  links: linksSchema,
  dates: z.preprocess((dates) => (typeof dates === 'string' ? [dates] : dates), datesSchema),
  message: messageSchema,
});
export type GuestRequest = z.infer<typeof guestRequestSchema>;

export const requestApprovalSchema = z.object({
  dates: datesSchema,
  as: z.enum(['confirmed', 'hold'], 'Approve as confirmed or as a hold').default('confirmed'),
  /** Those of the dates that have a gig already, whose bill the act is to join. */
  joinBillOn: z.array(daySchema).max(MOST_REQUEST_DATES, TOO_MANY_REQUEST_DATES).default([]),
  note: longText(1000).default(''),
});
export type RequestApproval = z.infer<typeof requestApprovalSchema>;

export const requestDeclineSchema = requestApprovalSchema.pick({ note: true });
export type RequestDecline = z.infer<typeof requestDeclineSchema>;

export const requestStatusSchema = z.enum([
  'pending',
  'approved',
  'partly_approved',
  'declined',
  'withdrawn',
]);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const requestsQuerySchema = pageQuerySchema.extend({
  only: z.enum(['pending', 'answered']).optional(),
});
export type RequestsQuery = z.infer<typeof requestsQuerySchema>;

export const bookingRequestSchema = z
  .object({
    id: idSchema,
    venueId: idSchema,
    venueName: z.string(),
    /** Null for an act that used the form on the venue's website. */
    bandId: idSchema.nullable(),
    actName: z.string(),
    actEmail: z.string().nullable(),
    links: z.array(z.string()),
    dates: z.array(z.string()),
    approved: z.array(z.object({ day: z.string(), gigId: idSchema.nullable() })),
    message: z.string(),
    /** All that a venue learns of a linked set list. */
    set: z.object({ titles: z.array(z.string()), durationSec: z.number() }).nullable(),
    status: requestStatusSchema,
    /** What the venue wrote with its answer. */
    note: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'BookingRequest' });
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

/** A request as the venue sees it. */
export const inboxRequestSchema = bookingRequestSchema
  .extend({
    reviewerName: z.string().nullable(),
    /** While it is pending: the venue's gigs in the weeks of its dates. */
    nearbyShows: z.array(calendarShowSchema),
  })
  .meta({ id: 'InboxRequest' });
export type InboxRequest = z.infer<typeof inboxRequestSchema>;

export const approvedRequestSchema = bookingRequestSchema.extend({ warnings: z.array(z.string()) });
export type ApprovedRequest = z.infer<typeof approvedRequestSchema>;
