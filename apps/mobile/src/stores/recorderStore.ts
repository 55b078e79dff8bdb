import { create } from 'zustand';

/** `interrupted` is a pause by the system, as for a call. */
export type RecorderPhase = 'idle' | 'starting' | 'recording' | 'paused' | 'interrupted' | 'saving';

interface RecorderState {
  phase: RecorderPhase;
  /** The unsent take that is being recorded. */
  takeId?: string;
  microphoneDenied?: boolean;
  /** The phone refused to record in the background. */
  needsScreen?: boolean;
  /** How much longer the phone's free space lasts. */
  roomSec?: number;
}

export const useRecorderStore = create<RecorderState>(() => ({ phase: 'idle' }));

export interface Level {
  atSec: number;
  /** In decibels, where 0 distorts. */
  peakDb: number;
}

/** Changes ten times a second, so only the clock and the meters follow it. */
export const useMeterStore = create<{ elapsedSec: number; levels: Level[] }>(() => ({
  elapsedSec: 0,
  levels: [],
}));
