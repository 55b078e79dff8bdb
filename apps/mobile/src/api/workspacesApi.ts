import type { NewBand, NewVenue, Workspace } from '@roomtone/core';
import { http } from './http';

export const workspacesApi = {
  list: () => http.get<Workspace[]>('/workspaces'),
  createBand: (band: NewBand) => http.post<Workspace>('/bands', band),
  createVenue: (venue: NewVenue) => http.post<Workspace>('/venues', venue),
};
