import { BadRequestException, Logger } from '@nestjs/common';
import type { CardRate } from '@roomtone/core';
import Stripe from 'stripe';
import { render } from '../../http/views';
import {
  PaymentsError,
  type AccountStatus,
  type CardForm,
  type NewAccount,
  type NewPayment,
  type PaymentRef,
  type Payments,
} from './payments';
import { newsOf, problemOf, reportOf } from './stripe-events';

interface StripeSettings {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  cardRate: CardRate;
}

const { StripeError, StripeInvalidRequestError, StripePermissionError, StripeCardError } = Stripe.errors;

const ACCOUNT_STATUSES = {
  active: 'active',
  pending: 'pending',
  restricted: 'incomplete',
  rejected: 'rejected',
  unsupported: 'rejected',
} as const;

export const isLiveKey = (key: string) => key.includes('_live_');

function explain(error: unknown): never {
  if (!(error instanceof StripeError)) throw error;
  Logger.warn(`${error.type}: ${error.message}`, 'Stripe');
  // Stripe's own words for this one quote part of the secret key.
  if (error instanceof StripePermissionError)
    throw new PaymentsError('Roomtone has no access to this Stripe account.', true);
  if (error instanceof StripeInvalidRequestError || error instanceof StripeCardError)
    throw new PaymentsError(`Stripe refused: ${error.message}`, true);
  throw new PaymentsError('Stripe is not answering. Try again soon.');
}

/** Stripe Connect with direct charges: each payment is made on the venue's own account. */
export class StripePayments implements Payments {
  readonly cardRate: CardRate;
  private readonly stripe: Stripe;

  constructor(
    private readonly settings: StripeSettings,
    address?: Pick<Stripe.StripeConfig, 'protocol' | 'host' | 'port'>,
  ) {
    this.cardRate = settings.cardRate;
    // A buyer is waiting, and two tries must fit in the 15 seconds that the app allows a call.
    this.stripe = new Stripe(settings.secretKey, {
      timeout: 6000,
      maxNetworkRetries: 1,
      telemetry: false,
      ...address,
    });
  }

  async createAccount({ key, name, email }: NewAccount) {
    const account: Stripe.V2.Core.AccountCreateParams = {
      display_name: name,
      contact_email: email,
      dashboard: 'full',
      identity: { country: 'us' },
      defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
      configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
    };
    const { id } = await this.stripe.v2.core.accounts
      .create(account, { idempotencyKey: `account-${key}` })
      .catch(explain);
    return id;
  }

  async onboardingUrl(accountId: string, returnUrl: string) {
    // A spent link leads back to the app too, since only the signed-in owner may have another.
    const urls = { return_url: returnUrl, refresh_url: returnUrl };
    const { url } = await this.stripe.v2.core.accountLinks
      .create({ account: accountId, use_case: { type: 'account_onboarding', account_onboarding: urls } })
      .catch(explain);
    return url;
  }

  async accountStatus(accountId: string): Promise<AccountStatus> {
    try {
      const account = await this.stripe.v2.core.accounts.retrieve(accountId, {
        include: ['configuration.merchant'],
      });
      const cards = account.configuration?.merchant?.capabilities?.card_payments;
      return account.closed ? 'disconnected' : ACCOUNT_STATUSES[cards?.status ?? 'restricted'];
    } catch (error) {
      return error instanceof StripePermissionError ? 'disconnected' : explain(error);
    }
  }

  async startPayment({ orderId, accountId, amountCents, platformFeeCents, description }: NewPayment) {
    const payment: Stripe.PaymentIntentCreateParams = {
      amount: amountCents,
      currency: 'usd',
      application_fee_amount: platformFeeCents,
      // Other methods can settle days after the seat hold has ended.
      allowed_payment_method_types: ['card'],
      description,
      metadata: { orderId },
    };
    const intent = await this.stripe.paymentIntents
      .create(payment, { stripeAccount: accountId, idempotencyKey: `payment-${orderId}` })
      .catch(explain);
    if (!intent.client_secret) throw new PaymentsError('Stripe gave no way to pay.');
    return { paymentId: intent.id, secret: intent.client_secret };
  }

  cardForm(form: CardForm) {
    return render('tickets/stripe-card', { ...form, publishableKey: this.settings.publishableKey });
  }

  lookUp({ accountId, paymentId }: PaymentRef) {
    return this.stripe.paymentIntents
      .retrieve(paymentId, {}, { stripeAccount: accountId })
      .then(reportOf, explain);
  }

  cancel(payment: PaymentRef) {
    return this.stripe.paymentIntents
      .cancel(payment.paymentId, { cancellation_reason: 'abandoned' }, { stripeAccount: payment.accountId })
      .then(reportOf, (error) =>
        error instanceof StripeInvalidRequestError ? this.lookUp(payment) : explain(error),
      );
  }

  async refundedCents({ accountId, paymentId }: PaymentRef) {
    const { data: refunds } = await this.stripe.refunds
      .list({ payment_intent: paymentId, limit: 100 }, { stripeAccount: accountId })
      .catch(explain);
    return refunds
      .filter(({ status }) => status !== 'failed' && status !== 'canceled')
      .reduce((cents, refund) => cents + refund.amount, 0);
  }

  async refund({ accountId, paymentId }: PaymentRef, key: string) {
    const refund = await this.stripe.refunds
      .create(
        { payment_intent: paymentId, refund_application_fee: true },
        { stripeAccount: accountId, idempotencyKey: `refund-${key}` },
      )
      .catch((error) =>
        error instanceof StripeError && error.code === 'charge_already_refunded' ? null : explain(error),
      );
    if (refund?.status === 'failed') throw new PaymentsError(problemOf(refund), true);
  }

  readEvent(body: Buffer, signature: string) {
    const event = this.verified(body, signature);
    // A live endpoint is sent its accounts' test events too.
    if (!event.account || event.livemode !== isLiveKey(this.settings.secretKey)) return null;
    const news = newsOf(event, event.account);
    return news && { id: event.id, ...news };
  }

  private verified(body: Buffer, signature: string): Stripe.Event {
    try {
      return this.stripe.webhooks.constructEvent(body, signature, this.settings.webhookSecret);
    } catch (cause) {
      throw new BadRequestException('That is not an event signed by Stripe', { cause });
    }
  }
}
