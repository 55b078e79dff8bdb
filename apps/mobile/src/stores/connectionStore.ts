import { create } from 'zustand';

/** Whether the last call reached the server. */
export const useConnectionStore = create(() => ({ reachable: true }));
