import type { Session } from '@roomtone/core';
import { create } from 'zustand';

interface AccountState {
  /** Whether the stored sign-in has been looked for. */
  launched: boolean;
  /** Why it could not be read, which is not the same as being signed out. */
  launchError?: unknown;
  session?: Session;
  /** How the sign-in link that opened the app is faring. */
  link?: { checking: true } | { problem: string; retry?: () => Promise<void> };
}

export const useAccountStore = create<AccountState>(() => ({ launched: false }));
