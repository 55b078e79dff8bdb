import type { Page, SetList, SetSummary, Song } from '@roomtone/core';
import { http } from './http';

export const setsApi = {
  list: (bandId: string, cursor?: string) => http.get<Page<SetSummary>>(`/bands/${bandId}/sets`, { cursor }),
  songs: (id: string) => http.get<Song[]>(`/sets/${id}/songs`),
  share: (id: string) => http.put<SetList>(`/sets/${id}/share`),
  stopSharing: (id: string) => http.delete<SetList>(`/sets/${id}/share`),
};
