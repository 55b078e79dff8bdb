import type { AdvanceChanges, AdvanceDelivery, Guest, GuestFields } from '@roomtone/core';
import { http } from './http';

export const actsApi = {
  changeAdvance: (id: string, changes: AdvanceChanges) => http.patch(`/acts/${id}/advance`, changes),
  sendAdvance: (id: string, delivery: AdvanceDelivery) => http.post(`/acts/${id}/advance/send`, delivery),
  addPhoto: (id: string, pictureId: string) => http.put(`/acts/${id}/photos/${pictureId}`),
  addGuest: (id: string, guest: GuestFields) => http.post<Guest>(`/acts/${id}/guests`, guest),
  changeGuest: (id: string, guest: Guest) => http.put<Guest>(`/acts/${id}/guests/${guest.id}`, guest),
  removeGuest: (id: string, guestId: string) => http.delete(`/acts/${id}/guests/${guestId}`),
  attachSet: (id: string, setId: string) => http.put(`/acts/${id}/sets/${setId}`),
  detachSet: (id: string, setId: string) => http.delete(`/acts/${id}/sets/${setId}`),
};
