import type {
  Day,
  NewNote,
  NoteText,
  Page,
  SessionQuery,
  Take,
  TakeChanges,
  TakeNote,
  TakeSession,
} from '@roomtone/core';
import { http } from './http';

export type TakeFilter = Pick<SessionQuery, 'songId' | 'starred' | 'date'>;

export const takesApi = {
  sessions: (bandId: string, query: Partial<SessionQuery>) =>
    http.get<Page<TakeSession>>(`/bands/${bandId}/sessions`, query),
  /** One date's session; it has no takes if there is none. */
  async session(bandId: string, date: Day): Promise<TakeSession> {
    return (await takesApi.sessions(bandId, { date })).items[0] ?? { date, place: null, takes: [] };
  },
  get: (id: string) => http.get<Take>(`/takes/${id}`),
  change: (id: string, changes: TakeChanges) => http.patch<Take>(`/takes/${id}`, changes),
  remove: (id: string) => http.delete(`/takes/${id}`),
  restore: (id: string) => http.post<Take>(`/takes/${id}/restore`),
  retry: (id: string) => http.post<Take>(`/takes/${id}/retry`),
  notes: (takeId: string) => http.get<TakeNote[]>(`/takes/${takeId}/notes`),
  addNote: (takeId: string, note: NewNote) => http.post<TakeNote>(`/takes/${takeId}/notes`, note),
  changeNote: (id: string, note: NoteText) => http.patch(`/notes/${id}`, note),
  removeNote: (id: string) => http.delete(`/notes/${id}`),
};
