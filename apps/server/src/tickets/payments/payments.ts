import { BadGatewayException, ServiceUnavailableException } from '@nestjs/common';
import { SALES_NOT_SET_UP, type CardRate, type PayoutStatus } from '@roomtone/core';

export type AccountStatus = Exclude<PayoutStatus, 'unavailable' | 'none'>;

export interface NewAccount {
  /** The same key gives the same account. */
  key: string;
  name: string;
  email: string;
}

/** A payment, which lives on a venue's own account. */
export interface PaymentRef {
  accountId: string;
  paymentId: string;
}

export interface NewPayment {
  /** The same order gives the same payment. */
  orderId: string;
  accountId: string;
  amountCents: number;
  platformFeeCents: number;
  description: string;
}

export interface CardForm extends PaymentRef {
  secret: string;
  /** The button's words. */
  label: string;
  returnUrl: string;
}

export interface Charged {
  amountCents: number;
  currency: string;
}

export interface PaymentReport extends Charged {
  state: 'open' | 'processing' | 'declined' | 'succeeded' | 'cancelled';
  /** Why the card was declined, in words for the buyer. */
  decline?: string;
}

export type PaymentNews =
  | ({ kind: 'payment' } & PaymentRef & PaymentReport)
  | ({ kind: 'refund'; refundedCents: number } & PaymentRef & Charged)
  | ({ kind: 'refund-failed'; failedCents: number; problem: string } & PaymentRef)
  | { kind: 'disconnected'; accountId: string };

export type PaymentEvent = PaymentNews & { id: string };

/** The processor gave no answer, or said no. */
export class PaymentsError extends BadGatewayException {
  constructor(
    message: string,
    /** Whether it said no, so that asking again cannot help. */
    readonly refused = false,
  ) {
    super(message);
  }
}

/** The card processor. Any call to it may throw a `PaymentsError`. */
export abstract class Payments {
  abstract readonly cardRate: CardRate;

  abstract createAccount(account: NewAccount): Promise<string>;
  /** A link to the processor's own onboarding form. It works once. */
  abstract onboardingUrl(accountId: string, returnUrl: string): Promise<string>;
  abstract accountStatus(accountId: string): Promise<AccountStatus>;

  abstract startPayment(payment: NewPayment): Promise<{ paymentId: string; secret: string }>;
  /** The HTML that takes the buyer's card, which never passes through this server. */
  abstract cardForm(form: CardForm): string;
  abstract lookUp(payment: PaymentRef): Promise<PaymentReport>;
  /** Cancels a payment unless it is too late for that, and reports where it stands. */
  abstract cancel(payment: PaymentRef): Promise<PaymentReport>;

  /** What has gone back to the buyer or is on its way, leaving out refunds that failed. */
  abstract refundedCents(payment: PaymentRef): Promise<number>;
  /** Gives back all that is left of a payment, our fee included. The same key makes no second refund. */
  abstract refund(payment: PaymentRef, key: string): Promise<void>;

  /** Reads a webhook: 400 if its signature is wrong, null if it is about something else. */
  abstract readEvent(body: Buffer, signature: string): PaymentEvent | null;
}

export function required(payments: Payments | null): Payments {
  if (!payments) throw new ServiceUnavailableException(SALES_NOT_SET_UP);
  return payments;
}

/** For `.catch`, where the work can go on without the processor's answer. */
export function unanswered(error: unknown): undefined {
  if (!(error instanceof PaymentsError)) throw error;
}
