import type { QueryKey } from '@tanstack/react-query';
import { showToast } from '@/stores/toastStore';
import type { AccountService } from '../account/accountService';
import { storageOf } from '../account/accountStorage';
import { ACCOUNT, queryClient } from '../queryClient';

interface StoredAnswer {
  queryKey: QueryKey;
  data: unknown;
}

const nameOf = ([scope, ...rest]: QueryKey) => `${String(scope)}/answers/${JSON.stringify(rest)}`;
const isAnswer = (name: string) => name.split('/')[1] === 'answers';
let stopSaving: (() => void) | undefined;

/** Keeps the answer of each query marked `meta: { offline: true }`, and puts it back at launch. */
export const offlineCache: AccountService = {
  async start(userId) {
    const storage = storageOf(userId);
    for (const { queryKey, data } of await storage.readMany<StoredAnswer>(
      (await storage.names()).filter(isAnswer),
    )) {
      const options = queryClient.defaultQueryOptions({
        queryKey,
        gcTime: Infinity,
        meta: { offline: true },
      });
      queryClient.getQueryCache().build(queryClient, options).setData(data, { updatedAt: 0, manual: true });
    }
    stopSaving?.();
    stopSaving = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.offline) return;
      const answer: StoredAnswer = {
        queryKey: event.query.queryKey as QueryKey,
        data: event.query.state.data,
      };
      event.query.setOptions({ ...event.query.options, gcTime: Infinity });
      storage
        .write(nameOf(answer.queryKey), answer)
        .catch(() => showToast('This phone has no room to keep that for offline', { tone: 'bad' }));
    });
  },

  async stop(userId) {
    stopSaving?.();
    const storage = storageOf(userId);
    await storage.remove((await storage.names()).filter(isAnswer));
  },

  async keepOnly(workspaceIds, userId) {
    const isLost = (scope: unknown) => ![ACCOUNT, ...workspaceIds].includes(String(scope));
    queryClient.removeQueries({ predicate: (query) => isLost(query.queryKey[0]) });
    const storage = storageOf(userId);
    await storage.remove((await storage.names()).filter((name) => isLost(name.split('/')[0])));
  },
};
