// Stripe's Payment Element. Whatever it reports, the order page asks the server what really happened.

const form = document.getElementById('card-form');
const problem = document.getElementById('card-problem');
const button = form.querySelector('button');
const { key, account, secret, returnUrl } = form.dataset;

function showProblem(message) {
  problem.textContent = message;
  problem.hidden = false;
}

function appearance() {
  const token = (name) => getComputedStyle(form).getPropertyValue(name).trim();
  return {
    theme: matchMedia('(prefers-color-scheme: dark)').matches ? 'night' : 'stripe',
    variables: {
      colorPrimary: token('--primary'),
      colorBackground: token('--card'),
      colorText: token('--ink'),
      colorDanger: token('--bad'),
      borderRadius: '10px',
    },
  };
}

function takeCard(stripe) {
  const elements = stripe.elements({ clientSecret: secret, appearance: appearance() });
  const fields = elements.create('payment', { wallets: { link: 'never' } });
  fields.on('ready', () => (button.disabled = false));
  fields.on('loaderror', () => showProblem('The card form did not load. Reload this page to try again.'));
  fields.mount('#card-fields');

  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    const label = button.textContent;
    Object.assign(button, { disabled: true, textContent: 'Paying…' });
    problem.hidden = true;
    // On success this leaves for the return address and never resolves.
    const { error } = await stripe.confirmPayment({ elements, confirmParams: { return_url: returnUrl } });
    if (error.code === 'payment_intent_unexpected_state') return location.assign(returnUrl);
    showProblem(error.message);
    Object.assign(button, { disabled: false, textContent: label });
  });
}

if (window.Stripe) takeCard(window.Stripe(key, { stripeAccount: account }));
else showProblem('Stripe cannot be reached. Check your connection or content blocker, then reload.');
