import type { Day, Take, TakeSession } from '@roomtone/core';
import { create } from 'zustand';

/** A session kept for offline. Its `takes` are the ready ones. */
export interface KeptSession extends TakeSession {
  bandId: string;
  /** The takes' files that have arrived so far. */
  files: string[];
}

export const useKeptStore = create<Record<string, KeptSession>>(() => ({}));

export const keptKey = (bandId: string, date: Day) => `${bandId}/kept/${date}`;
export const keptFileName = (take: Take) => `kept/${take.sessionDate}-${take.id}-${take.audioVersion}.mp3`;

export const hasKeptCopy = (take: Take, kept = useKeptStore.getState()) =>
  Boolean(kept[keptKey(take.bandId, take.sessionDate)]?.files.includes(keptFileName(take)));

export const useKeptSession = (bandId: string, date: Day) =>
  useKeptStore((kept) => kept[keptKey(bandId, date)]);
