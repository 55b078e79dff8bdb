import type { Page, Song, SongSummary } from '@roomtone/core';
import { http } from './http';

export const songsApi = {
  list: (bandId: string, cursor?: string) =>
    http.get<Page<SongSummary>>(`/bands/${bandId}/songs`, { cursor, limit: 200 }),
  get: (id: string) => http.get<Song>(`/songs/${id}`),
  add: (bandId: string, title: string) => http.post<Song>(`/bands/${bandId}/songs`, { title }),
};
