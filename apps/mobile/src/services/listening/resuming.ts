import type { Take } from '@roomtone/core';
import { bookmarkOf, setBookmark, useBookmarkStore, type Bookmarks } from '@/stores/bookmarkStore';
import { currentTrack, isTake, usePlayerStore, usePositionStore, type Track } from '@/stores/playerStore';
import { showError } from '@/stores/toastStore';
import type { AccountService } from '../account/accountService';
import { storageOf } from '../account/accountStorage';
import { showSpot } from './engine';
import { closePlayer, setRate } from './playback';

const QUEUE = 'account/player/queue';
const BOOKMARKS = 'account/player/bookmarks';
const BOOKMARK_EVERY_SEC = 3;
let stops: (() => void)[] = [];

function bookmark(track: Track | undefined, ifMovedSec = 0): void {
  const { positionSec } = usePositionStore.getState();
  if (track && isTake(track) && Math.abs(positionSec - bookmarkOf(track)) > ifMovedSec)
    setBookmark(track, positionSec);
}

/** Stores the queue and where each take was left, and puts them back, paused, at the next launch. */
export const resuming: AccountService = {
  async start(userId) {
    const storage = storageOf(userId);
    const save = (name: string, value: unknown) => void storage.write(name, value).catch(showError);
    stops.forEach((stop) => stop());

    useBookmarkStore.setState((await storage.read<Bookmarks>(BOOKMARKS)) ?? {}, true);
    const stored = await storage.read<{ queue: Take[]; index: number }>(QUEUE);
    const take = stored?.queue[stored.index];
    if (take && !currentTrack()) showSpot({ index: stored.index, atSec: bookmarkOf(take) }, stored.queue);

    stops = [
      useBookmarkStore.subscribe((bookmarks) => save(BOOKMARKS, bookmarks)),
      usePositionStore.subscribe(() => bookmark(currentTrack(), BOOKMARK_EVERY_SEC)),
      usePlayerStore.subscribe(({ queue, index }, before) => {
        // The position moves after the track does, so here it is still that of the track being left.
        bookmark(currentTrack(before));
        if (queue !== before.queue || index !== before.index)
          save(QUEUE, { queue: queue.filter(isTake), index });
      }),
    ];
  },

  async stop(userId) {
    stops.forEach((stop) => stop());
    closePlayer();
    setRate(1);
    await storageOf(userId).remove([QUEUE, BOOKMARKS]);
  },

  keepOnly(workspaceIds) {
    const track = currentTrack();
    if (track && !workspaceIds.includes(track.bandId)) closePlayer();
  },
};
