import type {
  ApprovedRequest,
  BookingRequest,
  InboxRequest,
  NewBookingRequest,
  Page,
  RequestApproval,
  RequestDecline,
  RequestsQuery,
} from '@roomtone/core';
import { http } from './http';

export const requestsApi = {
  send: (bandId: string, request: NewBookingRequest) =>
    http.post(`/bands/${bandId}/booking-requests`, request),
  sent: (bandId: string, query: Partial<RequestsQuery>) =>
    http.get<Page<BookingRequest>>(`/bands/${bandId}/booking-requests`, query),
  withdraw: (id: string) => http.post(`/booking-requests/${id}/withdraw`),
  received: (venueId: string, query: Partial<RequestsQuery>) =>
    http.get<Page<InboxRequest>>(`/venues/${venueId}/booking-requests`, query),
  get: (id: string) => http.get<InboxRequest>(`/booking-requests/${id}`),
  approve: (id: string, approval: RequestApproval) =>
    http.post<ApprovedRequest>(`/booking-requests/${id}/approve`, approval),
  decline: (id: string, decline: RequestDecline) => http.post(`/booking-requests/${id}/decline`, decline),
};
