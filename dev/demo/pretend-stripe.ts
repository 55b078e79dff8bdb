import type { Checkout, TicketPage, Workspace } from '@roomtone/core';
import type { Person } from '../../apps/server/test/support/client';
import { checkOut, startOnboarding } from '../../apps/server/test/tickets/support';

async function press(url: string | URL, button: Record<string, string>): Promise<void> {
  const body = new URLSearchParams({ ...button, returnUrl: '/' });
  const { status } = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  if (status !== 303) throw new Error(`${String(url)} answered ${status}`);
}

/** Takes a venue through the dev server's pretend onboarding. */
export async function connectPayouts(owner: Person, venue: Workspace): Promise<void> {
  await press((await startOnboarding(owner, venue)).url, { status: 'active' });
}

/** Buys tickets with the dev server's pretend card. */
export async function buyTickets(page: TicketPage, buyer?: Partial<Checkout>) {
  const order = await checkOut(page, buyer);
  await press(new URL(`/dev/payments/${order.paymentId}`, page.url), { outcome: 'succeeded' });
  return order;
}
