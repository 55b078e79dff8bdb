import type { Take } from '@roomtone/core';
import { queryOptions } from '@tanstack/react-query';
import { takesApi } from '@/api/takesApi';

export const notesQuery = ({ bandId, id }: Pick<Take, 'bandId' | 'id'>) =>
  queryOptions({
    queryKey: [bandId, 'takes', id, 'notes'],
    queryFn: () => takesApi.notes(id),
    meta: { offline: true },
  });
