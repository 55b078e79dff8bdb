import {
  NEVER_SAVED,
  type Overwritten,
  type RecordKind,
  type Saved,
  type SetList,
  type Song,
} from '@roomtone/core';
import { http } from './http';

/** The record of each kind. */
export interface Records {
  song: Song;
  set: SetList;
}

export const PLURALS = { song: 'songs', set: 'sets' } as const;

/** The calls that songs and set lists have in common. */
export const recordsApi = {
  get: <Kind extends RecordKind>(kind: Kind, id: string) =>
    http.get<Records[Kind]>(`/${PLURALS[kind]}/${id}`),
  /** The record's `updatedAt` says which version it was made from. */
  save: <Kind extends RecordKind>(kind: Kind, record: Records[Kind]) =>
    http.put<Saved<Records[Kind]>>(`/bands/${record.bandId}/${PLURALS[kind]}/${record.id}`, {
      ...record,
      baseUpdatedAt: record.updatedAt === NEVER_SAVED ? null : record.updatedAt,
    }),
  remove: (kind: RecordKind, id: string) => http.delete(`/${PLURALS[kind]}/${id}`),
  overwritten: <Kind extends RecordKind>(kind: Kind, id: string) =>
    http.get<Overwritten<Records[Kind]>[]>(`/${PLURALS[kind]}/${id}/overwritten`),
  discardOverwritten: (id: string) => http.delete(`/overwritten/${id}`),
};
