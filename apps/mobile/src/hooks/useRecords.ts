import { NEVER_SAVED, type RecordKind } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { recordsApi, type Records } from '@/api/recordsApi';
import { overwrittenQuery } from '@/services/offline/conflicts';
import { editOf, useEditStore } from '@/services/offline/editStore';
import { useKeptAnswers } from '@/services/offline/keptAnswers';
import { recordQuery, type RecordAddress } from '@/services/offline/records';
import { useChange } from './useChange';

/** This phone's edit of a record, while the server does not have it. */
export const useEdit = (id: string) => useEditStore((state) => editOf(id, state));

/** A song or set list, kept on the phone once opened. An unsent edit shows in place of the server's version. */
export function useRecord<Kind extends RecordKind>(kind: Kind, bandId: string, id: string) {
  const draft = useEdit(id)?.draft as Records[Kind] | undefined;
  const { data, error, refetch } = useQuery({
    ...recordQuery(kind, { bandId, id }),
    enabled: draft?.updatedAt !== NEVER_SAVED,
  });
  return { data: draft ?? data, error, refetch };
}

/** The band's records with unsent edits, as their author sees them. */
export function useDrafts<Kind extends RecordKind>(kind: Kind, bandId: string): Records[Kind][] {
  return useEditStore(
    useShallow(({ edits }) =>
      edits
        .filter((edit) => edit.kind === kind && edit.draft.bandId === bandId)
        .map((edit) => edit.draft as Records[Kind]),
    ),
  );
}

/** The band's records that are stored on this phone. */
export function useStoredRecords<Kind extends RecordKind>(kind: Kind, bandId: string): Records[Kind][] {
  return useKeptAnswers(
    useShallow((kept) =>
      [...kept.values()]
        .filter(({ queryKey }) => queryKey.length === 3 && queryKey[0] === bandId && queryKey[1] === kind)
        .map((answer) => answer.data as Records[Kind]),
    ),
  );
}

export function useOverwritten(kind: RecordKind, record: RecordAddress) {
  const onServer = useEdit(record.id)?.draft.updatedAt !== NEVER_SAVED;
  return useQuery({ ...overwrittenQuery(kind, record), enabled: onServer });
}

export const useDiscardOverwritten = (kind: RecordKind, record: RecordAddress) =>
  useChange(recordsApi.discardOverwritten, overwrittenQuery(kind, record).queryKey);
