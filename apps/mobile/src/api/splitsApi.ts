import type { Recording, Split, Take, TimeRange } from '@roomtone/core';
import { http } from './http';

export const splitsApi = {
  recording: (takeId: string) => http.get<Recording>(`/takes/${takeId}/recording`),
  suggestions: (takeId: string) => http.get<TimeRange[]>(`/takes/${takeId}/suggested-splits`),
  save: (takeId: string, split: Split) => http.put<Take[]>(`/takes/${takeId}/splits`, split),
};
