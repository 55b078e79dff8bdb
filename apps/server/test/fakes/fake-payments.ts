import { randomUUID } from 'node:crypto';
import { BadRequestException } from '@nestjs/common';
import { STANDARD_CARD_RATE } from '@roomtone/core';
import {
  PaymentsError,
  type AccountStatus,
  type CardForm,
  type NewAccount,
  type NewPayment,
  type PaymentEvent,
  type PaymentNews,
  type PaymentRef,
  type PaymentReport,
  type Payments,
} from '../../src/tickets/payments/payments';

type FakePayment = NewPayment & PaymentRef & PaymentReport & { refundedCents: number };

/** All that the fake knows, as plain data. */
export interface Books {
  accounts: Record<string, AccountStatus>;
  payments: Record<string, FakePayment>;
}

const SIGNATURE = 'signed by the fake';

/** A card processor in memory. `settle` plays the buyer's bank, and `deliver` sends a webhook. */
export class FakePayments implements Payments {
  readonly cardRate = STANDARD_CARD_RATE;
  books: Books = { accounts: {}, payments: {} };
  /** While set, every call fails with it. */
  trouble?: PaymentsError;

  constructor(readonly publicUrl: string) {}

  createAccount({ key }: NewAccount) {
    return this.withBooks(({ accounts }) => {
      accounts[`acct_${key}`] ??= 'incomplete';
      return `acct_${key}`;
    });
  }

  async onboardingUrl(accountId: string, returnUrl: string) {
    return `${this.publicUrl}/dev/onboarding/${accountId}?returnUrl=${encodeURIComponent(returnUrl)}`;
  }

  accountStatus(accountId: string) {
    return this.withBooks(({ accounts }) => accounts[accountId] ?? 'disconnected');
  }

  setAccountStatus(accountId: string, status: AccountStatus) {
    return this.withBooks(({ accounts }) => (accounts[accountId] = status));
  }

  startPayment(payment: NewPayment) {
    const paymentId = `pi_${payment.orderId}`;
    return this.withBooks(({ payments }) => {
      payments[paymentId] ??= { ...payment, paymentId, currency: 'usd', state: 'open', refundedCents: 0 };
      return { paymentId, secret: `${paymentId}_secret` };
    });
  }

  cardForm({ paymentId, label }: CardForm) {
    return `<form action="/dev/payments/${paymentId}">${label}</form>`;
  }

  lookUp({ paymentId }: PaymentRef) {
    return this.change(paymentId, () => ({}));
  }

  cancel({ paymentId }: PaymentRef) {
    return this.change(paymentId, ({ state }) =>
      state === 'open' || state === 'declined' ? { state: 'cancelled' } : {},
    );
  }

  async refundedCents(payment: PaymentRef) {
    return (await this.lookUp(payment)).refundedCents;
  }

  async refund({ paymentId }: PaymentRef) {
    await this.change(paymentId, ({ state, amountCents }) => {
      if (state !== 'succeeded') throw new PaymentsError('There is nothing to refund.', true);
      return { refundedCents: amountCents };
    });
  }

  readEvent(body: Buffer, signature: string) {
    if (signature !== SIGNATURE) throw new BadRequestException('That event is not signed');
    return JSON.parse(body.toString()) as PaymentEvent;
  }

  /** A payment that has succeeded or was cancelled stays so. */
  async settle(paymentId: string, outcome: 'succeeded' | 'declined' | 'processing') {
    const decline = outcome === 'declined' ? 'Your card was declined.' : undefined;
    const payment = await this.change(paymentId, ({ state }) =>
      state === 'succeeded' || state === 'cancelled' ? {} : { state: outcome, decline },
    );
    if (payment.state !== 'processing') await this.deliver({ kind: 'payment', ...payment });
  }

  async deliver(news: PaymentNews, id: string = randomUUID()) {
    const response = await fetch(`${this.publicUrl}/webhooks/stripe`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'stripe-signature': SIGNATURE },
      body: JSON.stringify({ ...news, id }),
    });
    if (!response.ok) throw new Error(`The webhook answered ${response.status}: ${await response.text()}`);
  }

  protected async withBooks<Result>(work: (books: Books) => Result): Promise<Result> {
    if (this.trouble) throw this.trouble;
    return work(this.books);
  }

  private change(paymentId: string, changes: (payment: FakePayment) => Partial<FakePayment>) {
    return this.withBooks(({ payments }): FakePayment => {
      const payment = payments[paymentId];
      if (!payment) throw new PaymentsError('There is no such payment.', true);
      return (payments[paymentId] = { ...payment, ...changes(payment) });
    });
  }
}
