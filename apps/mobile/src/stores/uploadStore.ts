import type { UnsentTake } from '@roomtone/core';
import { create } from 'zustand';

/** The account's takes that are still on this phone, oldest first. */
export const useUnsentTakes = create<UnsentTake[]>(() => []);

/** How a take's upload is faring: under way, or waiting to be tried again. */
export type UploadAttempt = { fraction: number } | { problem: string };

/** By take id. It is a store of its own so that progress redraws one row. */
export const useUploadAttempts = create<Record<string, UploadAttempt | undefined>>(() => ({}));
