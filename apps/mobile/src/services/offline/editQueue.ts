import { countOf, NEVER_SAVED, type RecordKind } from '@roomtone/core';
import { isUnreachable } from '@/api/errors';
import { recordsApi, type Records } from '@/api/recordsApi';
import type { AccountService } from '../account/accountService';
import { onChanceToSend } from '../connection';
import { queryClient, refresh } from '../queryClient';
import { readEdits } from './editFile';
import { changeEdits, editOf, useEditStore } from './editStore';
import { ownVersions } from './ownVersions';
import { recordKey, type RecordAddress } from './records';
import { sendEdits, trySending } from './sendEdits';
import { isGone } from './verdicts';

const RETRY_EVERY_MS = 20_000;

const isOnlyHere = (id: string) => editOf(id)?.draft.updatedAt === NEVER_SAVED;

/**
 * Saves a song or set list, with or without signal. The draft's `updatedAt` is that of the version that it
 * was made from, or `NEVER_SAVED`. Resolves once the edit is on disk; it is sent behind the scenes.
 */
export async function saveEdit<Kind extends RecordKind>(kind: Kind, draft: Records[Kind]): Promise<void> {
  const edit = { kind, draft: ownVersions.rebase(draft) };
  const earlier = editOf(draft.id);
  // A song keeps its place in line and a set goes to the back, so no set arrives before its new songs.
  await changeEdits((edits) =>
    earlier && kind === 'song'
      ? edits.map((other) => (other === earlier ? edit : other))
      : [...edits.filter((other) => other !== earlier), edit],
  ).finally(() => void trySending());
}

export const discardEdit = (id: string) =>
  changeEdits((edits) => edits.filter((edit) => edit.draft.id !== id));

/** For a call that names a record: waits until the server has had its say on one that was made offline. */
export async function whenSent(id: string): Promise<void> {
  if (isOnlyHere(id)) await sendEdits();
}

/** Deleting needs signal, unless the record has never left the phone. */
export async function deleteRecord(kind: RecordKind, record: RecordAddress): Promise<void> {
  // A save still under way would otherwise bring the record back.
  if (editOf(record.id)) await trySending();
  await recordsApi.remove(kind, record.id).catch((error: unknown) => {
    if (!isGone(error) && !(isUnreachable(error) && isOnlyHere(record.id))) throw error;
  });
  await discardEdit(record.id);
  queryClient.removeQueries({ queryKey: recordKey(kind, record) });
  void refresh([record.bandId]);
}

let stopRetrying: (() => void) | undefined;

export const editQueue: AccountService = {
  async start(userId) {
    stopRetrying?.();
    useEditStore.setState({ userId, edits: await readEdits(userId) });
    const stopListening = onChanceToSend(() => void trySending());
    const timer = setInterval(() => void trySending(), RETRY_EVERY_MS);
    stopRetrying = () => {
      stopListening();
      clearInterval(timer);
    };
    void trySending();
  },

  stop() {
    stopRetrying?.();
    useEditStore.setState({ userId: undefined, edits: [], stalled: false });
  },

  unsent() {
    const { length } = useEditStore.getState().edits;
    return length ? countOf(length, 'song or set list edit') : undefined;
  },
};
