import { z } from 'zod';

export const SALES_NOT_SET_UP = 'Ticket sales are not set up on this server';

/** `unavailable`: the server has no Stripe keys. `none`: the venue has no account. Only `active` can take charges. */
export const payoutStatusSchema = z.enum([
  'unavailable',
  'none',
  'incomplete',
  'pending',
  'active',
  'rejected',
  'disconnected',
]);
export type PayoutStatus = z.infer<typeof payoutStatusSchema>;

export const payoutsSchema = z.object({ status: payoutStatusSchema }).meta({ id: 'Payouts' });
export type Payouts = z.infer<typeof payoutsSchema>;

export const payoutOnboardingSchema = z.object({ url: z.string() });
export type PayoutOnboarding = z.infer<typeof payoutOnboardingSchema>;
