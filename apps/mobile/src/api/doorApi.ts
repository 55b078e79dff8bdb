import type { DoorCount, DoorEntry, Page } from '@roomtone/core';
import { http } from './http';

export const doorApi = {
  list: (gigId: string, q: string, cursor?: string) =>
    http.get<Page<DoorEntry>>(`/gigs/${gigId}/door`, { q, cursor }),
  count: (gigId: string) => http.get<DoorCount>(`/gigs/${gigId}/door/count`),
  printable: (gigId: string) => http.get<string>(`/gigs/${gigId}/door/printable`),
  checkIn: (gigId: string, entryId: string) =>
    http.post<DoorEntry>(`/gigs/${gigId}/door/${entryId}/check-in`),
  undoCheckIn: (gigId: string, entryId: string) => http.delete(`/gigs/${gigId}/door/${entryId}/check-in`),
};
