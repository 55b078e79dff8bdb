import { STANDARD_CARD_RATE } from '@roomtone/core';
import { z } from 'zod';
import { parseEnvironment } from '../../settings';
import type { Payments } from './payments';
import { isLiveKey, StripePayments } from './stripe-payments';

const key = (shape: RegExp, start: string) =>
  z.string('is missing').trim().regex(shape, `must start with ${start}`);
const upTo = (max: number) => z.coerce.number(`must be a number from 0 to ${max}`).min(0).max(max);

const KEYS = {
  STRIPE_SECRET_KEY: key(/^[sr]k_(live|test)_/, 'sk_live_ or sk_test_'),
  STRIPE_PUBLISHABLE_KEY: key(/^pk_(live|test)_/, 'pk_live_ or pk_test_'),
  STRIPE_WEBHOOK_SECRET: key(/^whsec_/, 'whsec_'),
};

const environmentSchema = z
  .object({
    ...KEYS,
    STRIPE_FEE_PERCENT: upTo(10).default(STANDARD_CARD_RATE.basisPoints / 100),
    STRIPE_FEE_CENTS: upTo(50).int('must be whole cents').default(STANDARD_CARD_RATE.fixedCents),
  })
  .refine((env) => isLiveKey(env.STRIPE_SECRET_KEY) === isLiveKey(env.STRIPE_PUBLISHABLE_KEY), {
    path: ['STRIPE_PUBLISHABLE_KEY'],
    error: 'and STRIPE_SECRET_KEY must both be live keys or both be test keys',
  });

/** Null with none of Stripe's keys. With only some, the start stops and names the rest. */
export function paymentsFromEnvironment(env: NodeJS.ProcessEnv): Payments | null {
  if (!Object.keys(KEYS).some((name) => env[name])) return null;
  const values = parseEnvironment(environmentSchema, env);
  return new StripePayments({
    secretKey: values.STRIPE_SECRET_KEY,
    publishableKey: values.STRIPE_PUBLISHABLE_KEY,
    webhookSecret: values.STRIPE_WEBHOOK_SECRET,
    cardRate: {
      basisPoints: Math.round(values.STRIPE_FEE_PERCENT * 100),
      fixedCents: values.STRIPE_FEE_CENTS,
    },
  });
}
