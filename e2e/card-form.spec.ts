import { render } from '../apps/server/src/http/views';
import { checkOut } from '../apps/server/test/tickets/support';
import { button, expect, test } from './support/test';
import { showOnSale } from './support/tickets';

/** Stands in for Stripe.js: it notes each call, declines the first card and takes the second. */
function pretendStripeJs() {
  const calls = (window.stripeCalls = []);
  const listeners = {};
  const fields = { on: (event, listener) => (listeners[event] = listener), mount: () => listeners.ready() };
  const declines = [{ error: { type: 'card_error', message: 'Your card was declined.' } }];
  window.Stripe = (key, options) => {
    calls.push({ key, ...options });
    return {
      elements(settings) {
        calls.push(settings);
        return { create: () => fields };
      },
      async confirmPayment({ confirmParams }) {
        return declines.pop() ?? new Promise(() => location.assign(confirmParams.return_url));
      },
    };
  };
}

test('the real card form names a blocked Stripe.js, shows a decline and tries again', async ({
  world,
  open,
}) => {
  const { tickets } = await showOnSale(world);
  const payUrl = new URL(`${(await checkOut(tickets)).orderUrl}/pay`, tickets.url).href;
  const cardForm = render('tickets/stripe-card', {
    publishableKey: 'pk_test_1',
    accountId: 'acct_1',
    secret: 'pi_1_secret',
    label: 'Pay $21.42',
    returnUrl: tickets.url,
  });
  const buyer = await open('about:blank');
  await buyer.route(/stripe\.com/, (route) => route.abort());
  await buyer.route(payUrl, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace(/<form.*<\/form>/s, () => cardForm),
    });
  });

  await buyer.goto(payUrl);
  await expect(buyer.getByRole('alert')).toContainText('Stripe cannot be reached');
  await expect(button(buyer, 'Pay $21.42')).toBeDisabled();

  await buyer.route('https://js.stripe.com/v3/', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: `(${pretendStripeJs})()` }),
  );
  await buyer.reload();
  await expect(buyer.getByRole('alert')).toBeHidden();
  await button(buyer, 'Pay $21.42').click();
  await expect(buyer.getByRole('alert')).toHaveText('Your card was declined.');
  expect(await buyer.evaluate(() => window.stripeCalls)).toMatchObject([
    { key: 'pk_test_1', stripeAccount: 'acct_1' },
    { clientSecret: 'pi_1_secret', appearance: { variables: { colorPrimary: '#6739b7' } } },
  ]);
  await button(buyer, 'Pay $21.42').click();
  await expect(buyer).toHaveURL(tickets.url);
});
