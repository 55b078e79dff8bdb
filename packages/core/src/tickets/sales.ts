import { z } from 'zod';

/** A show's totals, summed from its orders. Net is gross less refunds and both fees. */
export const salesSummarySchema = z
  .object({
    orders: z.int(),
    grossCents: z.int(),
    refundedCents: z.int(),
    cardFeeCents: z.int(),
    platformFeeCents: z.int(),
    netCents: z.int(),
    /** What cancelling the gig now would give back, and the card fees that the processor would keep. */
    refundable: z.object({ orders: z.int(), tickets: z.int(), cents: z.int(), cardFeeCents: z.int() }),
    /** Counts of orders. */
    refunds: z.object({ done: z.int(), queued: z.int(), failed: z.int() }),
    /** Tickets sold on each of the last days of selling, oldest first. */
    days: z.array(z.object({ day: z.string(), tickets: z.int() })),
  })
  .meta({ id: 'SalesSummary' });
export type SalesSummary = z.infer<typeof salesSummarySchema>;
