import type {
  HostedOpenMic,
  HouseBandChoice,
  HouseBandDate,
  OpenMic,
  OpenMicInput,
  OpenMicQuery,
  Page,
  QrCode,
  Signup,
  WalkIn,
} from '@roomtone/core';
import { http } from './http';

export const openMicsApi = {
  list: (venueId: string, query: OpenMicQuery) =>
    http.get<Page<OpenMic>>(`/venues/${venueId}/open-mics`, query),
  listBacked: (bandId: string, cursor?: string) =>
    http.get<Page<HouseBandDate>>(`/bands/${bandId}/open-mics`, { cursor, limit: 3 }),
  knownBands: (venueId: string) => http.get<HouseBandChoice[]>(`/venues/${venueId}/house-bands`),
  get: (id: string) => http.get<HostedOpenMic>(`/open-mics/${id}`),
  qrCode: (id: string) => http.get<QrCode>(`/open-mics/${id}/qr-code`),
  add: (venueId: string, night: OpenMicInput) =>
    http.post<HostedOpenMic>(`/venues/${venueId}/open-mics`, night),
  update: (id: string, night: OpenMicInput) => http.put<HostedOpenMic>(`/open-mics/${id}`, night),
  setLocked: (id: string, locked: boolean) => http.put(`/open-mics/${id}/lock`, { locked }),
  copyToNextWeek: (id: string) => http.post<HostedOpenMic>(`/open-mics/${id}/next-week`),
  remove: (id: string) => http.delete(`/open-mics/${id}`),
  addWalkIn: (id: string, walkIn: WalkIn) => http.post<Signup>(`/open-mics/${id}/signups`, walkIn),
  reorder: (id: string, signupIds: string[]) => http.put(`/open-mics/${id}/order`, { signupIds }),
  removeSignup: (id: string, signupId: string) => http.delete(`/open-mics/${id}/signups/${signupId}`),
};
