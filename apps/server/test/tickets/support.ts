import { randomUUID } from 'node:crypto';
import type { Checkout, PayoutOnboarding, TicketPage, TicketPageDraft, Workspace } from '@roomtone/core';
import type { Person } from '../support/client';

export const tier = (quantity = 150, priceCents = 1000, name = 'General admission') => ({
  name,
  priceCents,
  quantity,
});

/** Gives the address of the onboarding form, and the account that it is for. */
export async function startOnboarding(owner: Person, venue: Workspace) {
  const { url } = await owner.post<PayoutOnboarding>(`/venues/${venue.id}/payouts/onboarding`);
  return { url, accountId: /acct_[\w-]+/.exec(url)?.[0] ?? '' };
}

export async function publishPage(staff: Person, gigId: string, draft: Partial<TicketPageDraft> = {}) {
  const body = { feeMode: 'pass', published: true, tiers: [tier()], ...draft };
  return (await staff.put<{ page: TicketPage }>(`/gigs/${gigId}/ticket-page`, body)).page;
}

/** Sends the ticket page's form as a browser would, and follows it to the card page. */
export async function checkOut(
  page: TicketPage,
  { quantity = 2, ...buyer }: Partial<Checkout> = {},
  headers = {},
) {
  const form = {
    tierId: page.tiers[0]?.id ?? '',
    name: 'Ada Quill',
    email: `${randomUUID()}@example.com`,
    ...buyer,
  };
  const response = await fetch(page.url, {
    method: 'POST',
    headers,
    body: new URLSearchParams({ ...form, quantity: String(quantity) }),
  });
  const html = await response.text();
  return {
    status: response.status,
    html,
    email: form.email,
    orderUrl: response.url.replace(/\/pay$/, ''),
    paymentId: /\bpi_[\da-f-]{36}/.exec(html)?.[0] ?? '',
  };
}
