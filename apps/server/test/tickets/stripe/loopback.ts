import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import Stripe from 'stripe';
import { expect, onTestFinished } from 'vitest';
import { KEYS } from './adapter';

export const ACCOUNT = 'acct_lantern';

export function signedEvent(
  type,
  object,
  { secret = KEYS.webhookSecret, timestamp = undefined, ...fields } = {},
) {
  const event = {
    id: `evt_${randomUUID()}`,
    object: 'event',
    type,
    account: ACCOUNT,
    livemode: false,
    data: { object },
    ...fields,
  };
  const payload = JSON.stringify(event, null, 2);
  return { payload, signature: Stripe.webhooks.generateTestHeaderString({ payload, secret, timestamp }) };
}

const refuse = (response, status, code) =>
  response.status(status).json({ error: { type: 'invalid_request_error', code, message: code } });

/** What is wrong with a request, by the rules that hold for all of ours. */
function faultOf({ method, path, headers }) {
  if (headers.authorization !== `Bearer ${KEYS.secretKey}`) return 'the wrong key';
  if (path.startsWith('/v1') !== (headers['stripe-account'] === ACCOUNT)) return 'the wrong account';
  if (
    method === 'POST' &&
    /(accounts|intents|refunds)$/.test(path) &&
    !/^(account|payment|refund)-/.test(headers['idempotency-key'])
  )
    return 'no key of our own';
}

/**
 * The part of Stripe's API that we call, on loopback, for the length of one test. It is harsher than Stripe
 * in one way: it remembers no idempotency key, and refunds a payment as often as it is asked.
 */
export async function stripeOnLoopback() {
  const stripe = {
    port: 0,
    requests: [],
    intents: {},
    refunds: [],
    cardPayments: 'active',
    failWith: [],
    beforeAnsweringRefund: async () => {},
  };
  const server = express()
    .use(express.json(), express.urlencoded({ extended: true }), (request, response, next) => {
      const { method, path, query, body, headers } = request;
      stripe.requests.push({ method, path, query, body, headers });
      if (stripe.failWith.length) refuse(response, ...stripe.failWith.shift());
      else next();
    })
    .post('/v2/core/accounts', (_, response) => response.json({ id: ACCOUNT }))
    .post('/v2/core/account_links', ({ body }, response) =>
      response.json({ url: `https://onboarding.example/${body.account}` }),
    )
    .get(`/v2/core/accounts/${ACCOUNT}`, ({ query }, response) => {
      const merchant = { capabilities: { card_payments: { status: stripe.cardPayments } } };
      response.json({
        id: ACCOUNT,
        configuration: Object.values(query).includes('configuration.merchant') ? { merchant } : null,
      });
    })
    .post('/v1/payment_intents', ({ body: { amount, currency } }, response) => {
      const id = `pi_${randomUUID()}`;
      stripe.intents[id] = {
        id,
        amount: Number(amount),
        currency,
        status: 'requires_payment_method',
        client_secret: `${id}_secret`,
      };
      response.json(stripe.intents[id]);
    })
    .get('/v1/payment_intents/:id', ({ params }, response) => response.json(stripe.intents[params.id]))
    .post('/v1/payment_intents/:id/cancel', ({ params }, response) => {
      const intent = stripe.intents[params.id];
      if (intent.status.startsWith('requires_')) response.json(Object.assign(intent, { status: 'canceled' }));
      else refuse(response, 400, 'payment_intent_unexpected_state');
    })
    .get('/v1/refunds', ({ query }, response) =>
      response.json({
        data: stripe.refunds.filter((refund) => refund.payment_intent === query.payment_intent),
      }),
    )
    .post('/v1/refunds', async ({ body }, response) => {
      const refund = { ...body, amount: stripe.intents[body.payment_intent].amount, status: 'succeeded' };
      stripe.refunds.push(refund);
      await stripe.beforeAnsweringRefund();
      response.json(refund);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
    expect(
      stripe.requests.flatMap((request) =>
        faultOf(request) ? `${request.path} had ${faultOf(request)}` : [],
      ),
    ).toEqual([]);
  });
  return Object.assign(stripe, { port: server.address().port });
}
