import { create } from 'zustand';

/** The ids of the bands and venues that the person has picked, the latest first. */
export const useWorkspaceStore = create<{ picked: string[] }>(() => ({ picked: [] }));

export function pickWorkspace(id: string): void {
  useWorkspaceStore.setState(({ picked }) => ({ picked: [id, ...picked.filter((other) => other !== id)] }));
}
