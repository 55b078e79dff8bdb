import { countOf } from '@roomtone/core';
import { useUnsentTakes } from '@/stores/uploadStore';
import type { AccountService } from '../account/accountService';
import { liveTake, saveRecording } from './recording';
import { loadUnsent } from './unsentTakes';
import { startQueue, stopQueue } from './uploadQueue';

/** A sign-in that expires in mid-song ends no recording. Only another account's arrival does. */
const capture: AccountService = {
  async start(userId) {
    if (liveTake()?.userId !== userId) await saveRecording();
    await loadUnsent(userId);
    startQueue(userId);
  },

  stop: stopQueue,

  unsent() {
    const parts = useUnsentTakes.getState().flatMap((take) => take.parts);
    return parts.length ? countOf(parts.length, 'take') : undefined;
  },
};

export const captureServices = [capture];
