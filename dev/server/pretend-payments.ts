/// <reference types="vite/client" />
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Eta } from 'eta';
import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { VIEWS_DIR } from '../../apps/server/src/paths';
import type { CardForm } from '../../apps/server/src/tickets/payments/payments';
import { FakePayments, type Books } from '../../apps/server/test/fakes/fake-payments';
import cardPage from './pretend-card.eta?raw';
import onboardingPage from './pretend-onboarding.eta?raw';

const SLOW_BANK_MS = 4000;

const eta = new Eta({ views: VIEWS_DIR });
const onboardingSchema = z.object({
  returnUrl: z.string(),
  status: z.enum(['active', 'pending', 'incomplete']),
});
const cardSchema = z.object({
  returnUrl: z.string(),
  outcome: z.enum(['succeeded', 'declined', 'processing']),
});

/** The fake with a card page, and with its books in a file so that they outlive a restart. */
class PretendPayments extends FakePayments {
  constructor(
    publicUrl: string,
    private readonly file: string,
  ) {
    super(publicUrl);
    if (existsSync(file)) this.books = JSON.parse(readFileSync(file, 'utf8')) as Books;
  }

  override cardForm(form: CardForm) {
    return eta.renderString(cardPage, form);
  }

  protected override async withBooks<Result>(work: (books: Books) => Result) {
    const result = await super.withBooks(work);
    writeFileSync(this.file, JSON.stringify(this.books));
    return result;
  }
}

/** The payments fake, and its pages under /dev. */
export async function pretendPayments(publicUrl: string, dataDir: string) {
  mkdirSync(dataDir, { recursive: true });
  const payments = new PretendPayments(publicUrl, join(dataDir, 'pretend-payments.json'));
  const pages = Router()
    .get('/onboarding/:accountId', ({ query }, response) => {
      response.send(eta.renderString(onboardingPage, { returnUrl: query.returnUrl }));
    })
    .post('/onboarding/:accountId', urlencoded(), async (request, response) => {
      const { status, returnUrl } = onboardingSchema.parse(request.body);
      await payments.setAccountStatus(request.params.accountId, status);
      response.redirect(303, returnUrl);
    })
    .post('/payments/:paymentId', urlencoded(), async (request, response) => {
      const { paymentId } = request.params;
      const { outcome, returnUrl } = cardSchema.parse(request.body);
      await payments.settle(paymentId, outcome);
      if (outcome === 'processing')
        setTimeout(() => void payments.settle(paymentId, 'succeeded'), SLOW_BANK_MS);
      response.redirect(303, returnUrl);
    });
  return { payments, pages };
}
