import type {
  GigTicketing,
  OrderQuery,
  Page,
  PayoutOnboarding,
  Payouts,
  SalesSummary,
  TicketOrder,
  TicketPageDraft,
  TicketSetup,
} from '@roomtone/core';
import { http } from './http';

export const ticketsApi = {
  payouts: (venueId: string) => http.get<Payouts>(`/venues/${venueId}/payouts`),
  startOnboarding: (venueId: string) => http.post<PayoutOnboarding>(`/venues/${venueId}/payouts/onboarding`),
  glance: (gigId: string) => http.get<GigTicketing>(`/gigs/${gigId}/tickets`),
  setup: (gigId: string) => http.get<TicketSetup>(`/gigs/${gigId}/ticket-page`),
  savePage: (gigId: string, draft: TicketPageDraft) =>
    http.put<TicketSetup>(`/gigs/${gigId}/ticket-page`, draft),
  sales: (gigId: string) => http.get<SalesSummary>(`/gigs/${gigId}/sales`),
  orders: (gigId: string, query: Partial<OrderQuery>) =>
    http.get<Page<TicketOrder>>(`/gigs/${gigId}/orders`, query),
  refund: (orderId: string) => http.post(`/orders/${orderId}/refund`),
  retryRefunds: (gigId: string) => http.post(`/gigs/${gigId}/refunds/retry`),
};
