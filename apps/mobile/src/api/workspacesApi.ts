import type { BandChanges, BandDeletion, NewBand, NewVenue, TimeZoneChoice, Workspace } from '@roomtone/core';
import { http } from './http';

export const workspacesApi = {
  list: () => http.get<Workspace[]>('/workspaces'),
  createBand: (band: NewBand) => http.post<Workspace>('/bands', band),
  createVenue: (venue: NewVenue) => http.post<Workspace>('/venues', venue),
  changeBand: (id: string, changes: BandChanges) => http.patch<Workspace>(`/bands/${id}`, changes),
  deleteBand: (id: string, proof: BandDeletion) => http.delete(`/bands/${id}`, proof),
  timeZones: () => http.get<TimeZoneChoice[]>('/time-zones'),
};
