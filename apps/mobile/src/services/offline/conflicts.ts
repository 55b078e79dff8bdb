import type { Overwritten, RecordKind } from '@roomtone/core';
import { queryOptions } from '@tanstack/react-query';
import { PLURALS, recordsApi } from '@/api/recordsApi';
import { showToast } from '@/stores/toastStore';
import { acceptSaved, titleOf, type RecordAddress, type SongOrSet } from './records';

/** The versions of a record that lost a conflict, newest first. */
export const overwrittenQuery = (kind: RecordKind, { bandId, id }: RecordAddress) =>
  queryOptions({
    queryKey: [bandId, PLURALS[kind], 'overwritten', id],
    queryFn: () => recordsApi.overwritten(kind, id),
  });

/** Saves an old version again. That is a conflict too, so the two change places and neither is lost. */
export async function restoreOverwritten(kind: RecordKind, version: Overwritten<SongOrSet>): Promise<void> {
  const { saved } = await recordsApi.save(kind, version.record);
  await recordsApi.discardOverwritten(version.id);
  await acceptSaved(kind, saved);
  showToast(`Restored “${titleOf(saved)}”`);
}

export function announceConflict(kind: RecordKind, saved: SongOrSet): void {
  async function restoreLatest() {
    const [latest] = await recordsApi.overwritten(kind, saved.id);
    if (!latest) throw new Error('That version has been discarded');
    await restoreOverwritten(kind, latest);
  }
  showToast(`Your edit replaced other changes to “${titleOf(saved)}”`, {
    tone: 'neutral',
    action: { label: 'Restore', onPress: restoreLatest },
  });
}
