import { z } from 'zod';
import { emailSchema, idSchema, optionalLine, requiredLine } from '../common/fields';
import { pageQuerySchema } from '../common/paging';

export const MAX_TICKETS_PER_ORDER = 10;
export const SEAT_HOLD_MINUTES = 10;

const HOW_MANY = `Choose 1 to ${MAX_TICKETS_PER_ORDER} tickets`;

/** All that a buyer sends. Amounts are the server's to work out. */
export const checkoutSchema = z.object({
  tierId: z.uuid('Choose a ticket').toLowerCase(),
  quantity: z.coerce.number(HOW_MANY).int(HOW_MANY).min(1, HOW_MANY).max(MAX_TICKETS_PER_ORDER, HOW_MANY),
  name: requiredLine(120, 'Enter your name'),
  email: emailSchema,
});
export type Checkout = z.infer<typeof checkoutSchema>;

export const ticketOrderSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    status: z.enum(['pending', 'paid', 'refunded', 'failed']),
    buyerName: z.string(),
    buyerEmail: z.string(),
    tierName: z.string(),
    quantity: z.int(),
    amountCents: z.int(),
    cardFeeCents: z.int(),
    platformFeeCents: z.int(),
    refundedCents: z.int(),
    paidAt: z.string().nullable(),
    /** Set while the buyer is owed their money. */
    refundState: z.enum(['queued', 'failed']).nullable(),
    refundProblem: z.string().nullable(),
  })
  .meta({ id: 'Order' });
export type TicketOrder = z.infer<typeof ticketOrderSchema>;

/** A page of orders or of the door list. `q` finds names, e-mail addresses and order codes. */
export const buyerQuerySchema = pageQuerySchema.extend({ q: optionalLine(120).default('') });
export type BuyerQuery = z.infer<typeof buyerQuerySchema>;

/** `owed` keeps only the orders whose refund is under way or has failed. */
export const orderQuerySchema = buyerQuerySchema.extend({ owed: z.stringbool().default(false) });
export type OrderQuery = z.infer<typeof orderQuerySchema>;
