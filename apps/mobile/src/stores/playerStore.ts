import type { Take } from '@roomtone/core';
import { create } from 'zustand';

/** A recording that is still only on this phone. */
export interface LocalTrack extends Pick<
  Take,
  'id' | 'bandId' | 'song' | 'name' | 'sessionDate' | 'durationSec'
> {
  uri: string;
  /** False where the platform cannot seek in the file's format. */
  seekable?: boolean;
}

export type Track = Take | LocalTrack;

/** A stretch to repeat. It has no end while the person is still choosing one. */
export interface Loop {
  startSec: number;
  endSec?: number;
}

export interface PlayerState {
  queue: Track[];
  index: number;
  /** `waiting` means that it should be playing, and will once the sound can be had. */
  phase: 'paused' | 'playing' | 'waiting';
  rate: number;
  loop?: Loop;
}

export const usePlayerStore = create<PlayerState>(() => ({ queue: [], index: 0, phase: 'paused', rate: 1 }));

interface Position {
  positionSec: number;
  durationSec: number;
  draggedSec?: number;
}

/** Apart from the rest, so that a tick redraws only what shows the time. */
export const usePositionStore = create<Position>(() => ({ positionSec: 0, durationSec: 0 }));

/** The time to show, which follows the finger during a drag. */
export function useShownTime() {
  const { positionSec, draggedSec, durationSec } = usePositionStore();
  return { shownSec: draggedSec ?? positionSec, durationSec };
}

export const isTake = (track: Track): track is Take => 'status' in track;
export const canSeek = (track: Track) => isTake(track) || track.seekable !== false;
export const currentTrack = ({ queue, index } = usePlayerStore.getState()) => queue[index];

export const useCurrentTrack = () => usePlayerStore(currentTrack);
export const useNextTrack = () => usePlayerStore(({ queue, index }) => queue[index + 1]);
export const useIsPaused = () => usePlayerStore((player) => player.phase === 'paused');
export const useIsCurrent = (id: string) => usePlayerStore((player) => currentTrack(player)?.id === id);
export const useIsPlaying = (id: string) =>
  usePlayerStore((player) => player.phase !== 'paused' && currentTrack(player)?.id === id);
