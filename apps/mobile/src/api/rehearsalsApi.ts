import type {
  DaysAwayChange,
  MemberAvailability,
  Page,
  Rehearsal,
  RehearsalPlan,
  ScheduleQuery,
} from '@roomtone/core';
import { http } from './http';

export const rehearsalsApi = {
  list: (bandId: string, query: ScheduleQuery) =>
    http.get<Page<Rehearsal>>(`/bands/${bandId}/rehearsals`, query),
  get: (id: string) => http.get<Rehearsal>(`/rehearsals/${id}`),
  add: (bandId: string, plan: RehearsalPlan) => http.post<Rehearsal>(`/bands/${bandId}/rehearsals`, plan),
  change: (id: string, plan: RehearsalPlan) => http.put<Rehearsal>(`/rehearsals/${id}`, plan),
  cancel: (id: string) => http.post<Rehearsal>(`/rehearsals/${id}/cancel`),
  availability: (bandId: string) => http.get<MemberAvailability[]>(`/bands/${bandId}/availability`),
  changeDaysAway: (bandId: string, change: DaysAwayChange) =>
    http.patch<MemberAvailability[]>(`/bands/${bandId}/availability`, change),
};
