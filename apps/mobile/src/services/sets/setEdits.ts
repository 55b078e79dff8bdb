import {
  MAX_SET_SONGS,
  NEVER_SAVED,
  placeInSet,
  removeFromSet,
  SET_IS_FULL,
  type SetItem,
  type SetList,
} from '@roomtone/core';
import { randomUUID } from 'expo-crypto';
import { setsApi } from '@/api/setsApi';
import { showToast } from '@/stores/toastStore';
import { saveEdit } from '../offline/editQueue';
import { editOf } from '../offline/editStore';
import { acceptSaved, recordKey } from '../offline/records';
import { sendEdits } from '../offline/sendEdits';
import { queryClient } from '../queryClient';

/** Resolves with the new set's id. */
export async function createSet(bandId: string, name: string, items: SetItem[] = []): Promise<string> {
  const id = randomUUID();
  await saveEdit('set', { id, bandId, name, items, shareUrl: null, updatedAt: NEVER_SAVED });
  return id;
}

/** Saves a set's songs, their order, sections and keys as one change. */
export async function arrangeSet(set: SetList, items: SetItem[]): Promise<void> {
  if (items.length > MAX_SET_SONGS) throw new Error(SET_IS_FULL);
  await saveEdit('set', { ...set, items });
}

export async function takeOutOfSet(set: SetList, item: SetItem): Promise<void> {
  function undo() {
    const now = (editOf(set.id)?.draft ?? queryClient.getQueryData(recordKey('set', set)) ?? set) as SetList;
    return arrangeSet(now, placeInSet(now.items, item, set.items.indexOf(item)));
  }
  await arrangeSet(set, removeFromSet(set.items, item.songId));
  showToast(`Removed “${item.title}”`, { action: { label: 'Undo', onPress: undo } });
}

/** The link shows what the server has, so what waits is sent first. */
export async function switchShareLink(set: SetList, on: boolean): Promise<void> {
  await sendEdits();
  await acceptSaved('set', await (on ? setsApi.share(set.id) : setsApi.stopSharing(set.id)));
}
