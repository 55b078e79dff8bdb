import type { DirectoryEntry, DirectoryQuery, Page, PublicVenue } from '@roomtone/core';
import { http } from './http';

export const directoryApi = {
  search: (query: Partial<DirectoryQuery>) => http.get<Page<DirectoryEntry>>('/directory', query),
  get: (id: string) => http.get<PublicVenue>(`/directory/${id}`),
};
