import { countOf, formatCents, type TicketPageDraft } from '@roomtone/core';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { ticketsApi } from '@/api/ticketsApi';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';
import { useWorkspace } from './useWorkspaces';

const SALES_POLL_MS = 15_000;
const REFUND_POLL_MS = 1500;

export const useTicketsKey = (gigId: string) => [useWorkspace().id, 'tickets', gigId];

/** Options for figures that change while they are watched. They rest while another screen is in front. */
export const useLive = (everyMs = SALES_POLL_MS) => ({
  staleTime: 0,
  refetchInterval: everyMs,
  subscribed: useIsFocused(),
});

/** Never taken as fresh, so that coming back from Stripe's form asks again. */
export const usePayouts = (venueId: string | undefined) =>
  useQuery({
    queryKey: [venueId, 'payouts'],
    queryFn: venueId ? () => ticketsApi.payouts(venueId) : skipToken,
    staleTime: 0,
  });

export const useConnectPayouts = (venueId: string) =>
  useChange(
    async () => Linking.openURL((await ticketsApi.startOnboarding(venueId)).url),
    [venueId, 'payouts'],
  );

export const useGigTickets = (gigId: string) =>
  useQuery({
    queryKey: [...useTicketsKey(gigId), 'glance'],
    queryFn: () => ticketsApi.glance(gigId),
    ...useLive(),
  });

export const useTicketSetup = (gigId: string) =>
  useQuery({
    queryKey: [...useTicketsKey(gigId), 'setup'],
    queryFn: () => ticketsApi.setup(gigId),
    gcTime: 0,
  });

/** The page and its totals, read together so that they agree. There are no totals without a page. */
export const useTicketSales = (gigId: string) =>
  useQuery({
    queryKey: [...useTicketsKey(gigId), 'sales'],
    queryFn: async () => {
      const setup = await ticketsApi.setup(gigId);
      return { ...setup, sales: setup.page && (await ticketsApi.sales(gigId)) };
    },
    ...useLive(),
    refetchInterval: ({ state }) => (state.data?.sales?.refunds.queued ? REFUND_POLL_MS : SALES_POLL_MS),
  });

export const useOrders = (gigId: string, q: string, owed: boolean) =>
  usePagedQuery({
    queryKey: [...useTicketsKey(gigId), 'orders', q, owed],
    fetchPage: (cursor) => ticketsApi.orders(gigId, { q, owed, cursor }),
    keepPrevious: true,
    pollMs: (orders) => orders.some((order) => order.refundState === 'queued') && REFUND_POLL_MS,
  });

export const useSaveTicketPage = (gigId: string) =>
  useChange((draft: TicketPageDraft) => ticketsApi.savePage(gigId, draft), useTicketsKey(gigId));

export const useRefundOrder = (gigId: string) => useChange(ticketsApi.refund, useTicketsKey(gigId));

export const useRetryRefunds = (gigId: string) =>
  useChange(() => ticketsApi.retryRefunds(gigId), useTicketsKey(gigId));

/** What cancelling a gig would refund, in words for the question that comes first. Empty if nothing. */
export async function describeRefunds(gigId: string): Promise<string> {
  const { page, canManage } = await ticketsApi.glance(gigId);
  if (!page || !canManage) return '';
  const { orders, tickets, cents, cardFeeCents } = (await ticketsApi.sales(gigId)).refundable;
  if (!orders) return page.state === 'on_sale' ? 'Ticket sales stop.' : '';
  return [
    `Sales stop, and ${formatCents(cents)} is refunded for ${countOf(tickets, 'ticket')} in ${countOf(orders, 'order')}, Roomtone’s fee included.`,
    `Stripe keeps about ${formatCents(cardFeeCents)} in card fees, which the venue bears.`,
    'Buyers get an e-mail. Refunds cannot be undone.',
  ].join(' ');
}
