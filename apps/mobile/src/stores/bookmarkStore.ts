import type { Take } from '@roomtone/core';
import { create } from 'zustand';

const MOST_BOOKMARKS = 100;
/** A take left this near either end starts again from the top. */
const EDGE_SEC = 10;

export type Bookmarks = Record<string, number>;

/** Where each recently heard take was left, the latest last. */
export const useBookmarkStore = create<Bookmarks>(() => ({}));

const keyOf = (take: Take) => `${take.id}/${take.audioVersion}`;

export function setBookmark(take: Take, atSec: number): void {
  const others = Object.entries(useBookmarkStore.getState()).filter(([key]) => key !== keyOf(take));
  useBookmarkStore.setState(
    { ...Object.fromEntries(others.slice(1 - MOST_BOOKMARKS)), [keyOf(take)]: atSec },
    true,
  );
}

export const bookmarkOf = (take: Take, bookmarks = useBookmarkStore.getState()) =>
  bookmarks[keyOf(take)] ?? 0;

export function resumePoint(take: Take, bookmarks?: Bookmarks): number {
  const atSec = bookmarkOf(take, bookmarks);
  return atSec > EDGE_SEC && atSec < (take.durationSec ?? 0) - EDGE_SEC ? atSec : 0;
}
