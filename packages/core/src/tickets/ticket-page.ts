import { z } from 'zod';
import { idSchema, requiredLine } from '../common/fields';
import { foldText } from '../common/text';
import { cardRateSchema, feeModeSchema } from './fees';
import { payoutStatusSchema } from './payouts';

export const MIN_TICKET_CENTS = 100;
export const MAX_TICKET_CENTS = 500_000;
export const MAX_TICKET_TIERS = 10;

const tierDraftSchema = z.object({
  /** Left out for a new tier. */
  id: idSchema.optional(),
  name: requiredLine(60, 'Name this tier'),
  priceCents: z
    .int('Enter a price, like 12.50')
    .min(MIN_TICKET_CENTS, 'Charge $1 or more')
    .max(MAX_TICKET_CENTS, 'Charge $5,000 or less'),
  quantity: z.int('Enter a whole number').min(1, 'Offer at least 1').max(100_000, 'Offer at most 100,000'),
});
export type TierDraft = z.infer<typeof tierDraftSchema>;

export const ticketPageDraftSchema = z.object({
  feeMode: feeModeSchema,
  published: z.boolean(),
  tiers: z
    .array(tierDraftSchema)
    .min(1, 'Add a tier')
    .max(MAX_TICKET_TIERS, `Use at most ${MAX_TICKET_TIERS} tiers`)
    .superRefine((tiers, context) => {
      const seen = new Set<string>();
      for (const [index, { name }] of tiers.entries()) {
        if (seen.has(foldText(name)))
          context.addIssue({ code: 'custom', path: [index, 'name'], message: 'Another tier has this name' });
        seen.add(foldText(name));
      }
    }),
});
export type TicketPageDraft = z.infer<typeof ticketPageDraftSchema>;

const ticketTierSchema = z.object({
  id: idSchema,
  name: z.string(),
  priceCents: z.int(),
  quantity: z.int(),
  sold: z.int(),
  /** Seats that buyers have at checkout. */
  held: z.int(),
});
export type TicketTier = z.infer<typeof ticketTierSchema>;

/** `paused`: published, but the gig is back on hold or the venue's account cannot take charges. */
const saleStateSchema = z.enum(['draft', 'on_sale', 'sold_out', 'paused', 'ended', 'cancelled']);
export type SaleState = z.infer<typeof saleStateSchema>;

const ticketPageSchema = z
  .object({
    url: z.string(),
    state: saleStateSchema,
    feeMode: feeModeSchema,
    published: z.boolean(),
    sold: z.int(),
    quantity: z.int(),
    tiers: z.array(ticketTierSchema),
  })
  .meta({ id: 'TicketPage' });
export type TicketPage = z.infer<typeof ticketPageSchema>;

/** What everyone on a gig's page sees of its tickets. Bands do not see a draft. */
export const gigTicketsSchema = z.object({
  canManage: z.boolean(),
  /** False once the gig is over or cancelled. */
  upcoming: z.boolean(),
  page: ticketPageSchema.pick({ url: true, state: true, sold: true, quantity: true }).nullable(),
});
export type GigTicketing = z.infer<typeof gigTicketsSchema>;

/** The venue's view: the page if there is one, and all that making it depends on. */
export const ticketSetupSchema = z.object({
  title: z.string(),
  date: z.string(),
  doorsAt: z.string().nullable(),
  venueId: idSchema,
  capacity: z.int().nullable(),
  confirmed: z.boolean(),
  advanceSent: z.boolean(),
  payouts: payoutStatusSchema,
  cardRate: cardRateSchema,
  page: ticketPageSchema.nullable(),
});
export type TicketSetup = z.infer<typeof ticketSetupSchema>;
