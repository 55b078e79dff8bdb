import type {
  CalendarNight,
  ClaimInput,
  DateRules,
  Day,
  ListingClaim,
  ListingInput,
  Venue,
} from '@roomtone/core';
import { http } from './http';

export const venuesApi = {
  get: (id: string) => http.get<Venue>(`/venues/${id}`),
  remove: (id: string) => http.delete(`/venues/${id}`),
  saveRules: (id: string, rules: DateRules) => http.put(`/venues/${id}/date-rules`, rules),
  saveListing: (id: string, listing: ListingInput) => http.put(`/venues/${id}/listing`, listing),
  submitListing: (id: string) => http.post(`/venues/${id}/listing/submit`),
  withdrawListing: (id: string) => http.post(`/venues/${id}/listing/withdraw`),
  claim: (id: string, claim: ClaimInput) => http.put<ListingClaim>(`/venues/${id}/claim`, claim),
  withdrawClaim: (id: string) => http.delete(`/venues/${id}/claim`),
  month: (id: string, month: string) => http.get<CalendarNight[]>(`/venues/${id}/calendar`, { month }),
  setClosed: (id: string, day: Day, closed: boolean) => http.put(`/venues/${id}/calendar/${day}`, { closed }),
};
