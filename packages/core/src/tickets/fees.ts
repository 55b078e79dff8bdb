import { z } from 'zod';

export const PLATFORM_FEE_CENTS = 25;

export const feeModeSchema = z.enum(['absorb', 'pass'], 'Choose who pays the fees');
export type FeeMode = z.infer<typeof feeModeSchema>;

/** What the card processor takes of each payment. A basis point is a hundredth of a percent. */
export const cardRateSchema = z.object({ basisPoints: z.int(), fixedCents: z.int() });
export type CardRate = z.infer<typeof cardRateSchema>;

export const STANDARD_CARD_RATE: CardRate = { basisPoints: 290, fixedCents: 30 };

const WHOLE = 10_000;

/** Where each cent of an order goes: the buyer's amount is the sum of the other three. */
export interface OrderPrice {
  amountCents: number;
  cardFeeCents: number;
  platformFeeCents: number;
  venueCents: number;
}

export function priceOrder(
  priceCents: number,
  quantity: number,
  feeMode: FeeMode,
  rate: CardRate,
): OrderPrice {
  const subtotal = priceCents * quantity;
  const platformFeeCents = PLATFORM_FEE_CENTS * quantity;
  // The processor takes its share of the fees too, so passing them on means dividing, not adding.
  const withFees = ((subtotal + platformFeeCents + rate.fixedCents) * WHOLE) / (WHOLE - rate.basisPoints);
  const amountCents = feeMode === 'pass' ? Math.round(withFees) : subtotal;
  const cardFeeCents = Math.round((amountCents * rate.basisPoints) / WHOLE) + rate.fixedCents;
  return {
    amountCents,
    cardFeeCents,
    platformFeeCents,
    venueCents: amountCents - cardFeeCents - platformFeeCents,
  };
}
