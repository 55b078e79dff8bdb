import type { Page, SongSummary } from '@roomtone/core';
import { http } from './http';

export const songsApi = {
  list: (bandId: string, cursor?: string) =>
    http.get<Page<SongSummary>>(`/bands/${bandId}/songs`, { cursor, limit: 200 }),
};
