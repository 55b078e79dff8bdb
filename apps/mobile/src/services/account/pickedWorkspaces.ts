import { showError } from '@/stores/toastStore';
import { useWorkspaceStore } from '@/stores/workspaceStore';
import type { AccountService } from './accountService';
import { storageOf } from './accountStorage';

const NAME = 'account/picked-workspaces';
let stopSaving: (() => void) | undefined;

/** Remembers the current band and venue between launches. */
export const pickedWorkspaces: AccountService = {
  async start(userId) {
    const storage = storageOf(userId);
    stopSaving?.();
    useWorkspaceStore.setState({ picked: (await storage.read<string[]>(NAME)) ?? [] });
    stopSaving = useWorkspaceStore.subscribe(
      ({ picked }) => void storage.write(NAME, picked).catch(showError),
    );
  },
  async stop(userId) {
    stopSaving?.();
    await storageOf(userId).remove([NAME]);
  },
};
