import { RECORD_NOUNS, type RecordKind } from '@roomtone/core';
import { queryOptions } from '@tanstack/react-query';
import { PLURALS, recordsApi, type Records } from '@/api/recordsApi';
import { queryClient, refresh } from '../queryClient';
import { keepAnswer } from './offlineCache';

export type SongOrSet = Records[RecordKind];

export interface RecordAddress {
  bandId: string;
  id: string;
}

export const titleOf = (record: SongOrSet) => ('title' in record ? record.title : record.name);

export const recordKey = (kind: RecordKind, { bandId, id }: RecordAddress) => [bandId, kind, id];

export const recordQuery = <Kind extends RecordKind>(kind: Kind, address: RecordAddress) =>
  queryOptions({
    queryKey: recordKey(kind, address),
    async queryFn() {
      const record = await recordsApi.get(kind, address.id);
      // Stored under this band, it would outlive the membership of its own.
      if (record.bandId !== address.bandId)
        throw new Error(
          `This ${RECORD_NOUNS[kind]} belongs to another of your bands. Switch to that band first.`,
        );
      return record;
    },
    meta: { offline: true },
  });

/** Takes in a version that the server has just saved, and reloads whatever else shows the record. */
export async function acceptSaved(kind: RecordKind, saved: SongOrSet): Promise<void> {
  const queryKey = recordKey(kind, saved);
  await queryClient.cancelQueries({ queryKey });
  keepAnswer(queryKey, saved);
  // A song's title and key show all over its band's screens.
  await refresh(kind === 'song' ? [saved.bandId] : [saved.bandId, PLURALS[kind]]);
}
