import { onTestFinished } from 'vitest';
import { PaymentsError } from '../../src/tickets/payments/payments';
import { advancedGig } from '../gigs/support';
import { checkOut, publishPage, startOnboarding } from './support';

/** A new venue's show with $10 tickets on sale, and short cuts for buying them from the fake. */
export async function showOnSale(server, draft = {}, advance = undefined) {
  const booked = await advancedGig(server, advance);
  const { owner, venue, gig } = booked;
  const { accountId } = await startOnboarding(owner, venue);
  await server.payments.setAccountStatus(accountId, 'active');
  const page = await publishPage(owner, gig.id, draft);

  async function hold(buyer?, headers?) {
    const order = await checkOut(page, buyer, headers);
    const payment = () => server.payments.books.payments[order.paymentId];
    return {
      ...order,
      id: payment()?.orderId,
      payment,
      settle: (outcome) => server.payments.settle(order.paymentId, outcome),
      /** Sends a webhook about the payment without changing the fake's books. */
      report: (news, id?) => server.payments.deliver({ kind: 'payment', ...payment(), ...news }, id),
      row: async () => (await server.sql('SELECT * FROM orders WHERE payment_id = $1', [order.paymentId]))[0],
      view: () => server.visitor.get(order.orderUrl),
    };
  }

  return {
    ...booked,
    accountId,
    page,
    hold,
    async buy(buyer?) {
      const order = await hold(buyer);
      await order.settle('succeeded');
      return order;
    },
    tier: async () => (await owner.get(`/gigs/${gig.id}/ticket-page`)).page.tiers[0],
    sales: () => owner.get(`/gigs/${gig.id}/sales`),
    cancel: () => owner.patch(`/gigs/${gig.id}`, { status: 'cancelled' }),
  };
}

/** Makes the fake silent, or with `refusal` makes it say no. Returns what ends the trouble. */
export function troublePayments(server, refusal?) {
  const mend = () => void (server.payments.trouble = undefined);
  server.payments.trouble = new PaymentsError(refusal ?? 'No answer.', Boolean(refusal));
  onTestFinished(mend);
  return mend;
}

/** The subjects of all letters ever queued for an address, sent or not. */
export async function lettersTo(server, email) {
  const jobs = await server.sql(
    `SELECT data FROM pgboss.job WHERE name = 'send-mail' AND data->>'to' = $1 ORDER BY created_on`,
    [email],
  );
  return jobs.map((job) => job.data.letter.subject);
}
