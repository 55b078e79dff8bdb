import { NEVER_SAVED } from '@roomtone/core';
import type { ApiError } from '@/api/errors';
import { recordsApi } from '@/api/recordsApi';
import { showToast } from '@/stores/toastStore';
import { announceConflict } from './conflicts';
import type { Edit } from './editFile';
import { changeEdits, useEditStore } from './editStore';
import { ownVersions } from './ownVersions';
import { acceptSaved, titleOf } from './records';
import { isGone, isServerFault, isVerdict } from './verdicts';

/** An edit that breaks the server this often counts as refused, or it would hold up the queue for good. */
const MOST_FAULTS = 3;
const faults = new WeakMap<Edit, number>();

const currentAccount = () => useEditStore.getState().userId;
const nextEdit = () => useEditStore.getState().edits.find((edit) => !edit.refusal);

function isHopeless(edit: Edit, error: unknown): error is ApiError {
  if (!isServerFault(error)) return isVerdict(error);
  const count = (faults.get(edit) ?? 0) + 1;
  faults.set(edit, count);
  return count >= MOST_FAULTS;
}

async function setAside({ draft }: Edit, error: ApiError): Promise<void> {
  // If its author sends a deleted record again, it goes as a new one.
  const base = isGone(error) ? { updatedAt: NEVER_SAVED } : {};
  ownVersions.forget(draft.id);
  showToast(`“${titleOf(draft)}” wasn’t saved for the band. Your version is kept on this phone.`, {
    tone: 'bad',
  });
  await changeEdits((edits) =>
    edits.map((edit) =>
      edit.draft.id === draft.id
        ? { ...edit, draft: { ...edit.draft, ...base }, refusal: error.message }
        : edit,
    ),
  );
}

async function send(sent: Edit): Promise<void> {
  const author = currentAccount();
  try {
    const { saved, overwrote } = await recordsApi.save(sent.kind, sent.draft);
    if (currentAccount() !== author) return;
    ownVersions.note(sent.draft, saved);
    await acceptSaved(sent.kind, saved);
    // The record may have been edited again meanwhile. That edit stays, and now builds on this one.
    await changeEdits((edits) =>
      edits
        .filter((edit) => edit !== sent)
        .map((edit) => ({ ...edit, draft: ownVersions.rebase(edit.draft) })),
    );
    if (overwrote) announceConflict(sent.kind, saved);
  } catch (error) {
    if (!isHopeless(sent, error)) throw error;
    if (currentAccount() === author) await setAside(sent, error);
  }
}

async function sendInOrder(): Promise<void> {
  try {
    for (let edit = nextEdit(); edit; edit = nextEdit()) await send(edit);
  } finally {
    useEditStore.setState({ stalled: nextEdit() !== undefined });
  }
}

let sending: Promise<void> | undefined;

/** Sends what waits, one edit at a time. Rejects at the first that got no verdict from the server. */
export function sendEdits(): Promise<void> {
  sending ??= sendInOrder().finally(() => (sending = undefined));
  return sending;
}

/** As `sendEdits`, where a failure needs no more than the "Not sent yet" badge and a later try. */
export const trySending = () => sendEdits().catch(() => undefined);
