import type { QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';
import { showError, showToast } from '@/stores/toastStore';
import type { AccountService } from '../account/accountService';
import { ACCOUNT, queryClient } from '../queryClient';
import { keptAnswersOf } from './keptAnswers';
import { isGone } from './verdicts';

/** Sets the answer of a query that may not have run yet, and keeps it on the phone. */
export function keepAnswer(queryKey: QueryKey, data: unknown, updatedAt = Date.now()): void {
  const options = queryClient.defaultQueryOptions({ queryKey, gcTime: Infinity, meta: { offline: true } });
  queryClient.getQueryCache().build(queryClient, options).setData(data, { updatedAt, manual: true });
}

function mirror(event: QueryCacheNotifyEvent, answers: ReturnType<typeof keptAnswersOf>): void {
  const { query } = event;
  if (!query.meta?.offline) return;
  const queryKey = query.queryKey as QueryKey;
  const outcome = event.type === 'updated' ? event.action.type : event.type;

  if (outcome === 'success') {
    query.setOptions({ ...query.options, gcTime: Infinity });
    answers
      .write(queryKey, query.state.data)
      .catch(() => showToast('This phone has no room to keep that for offline', { tone: 'bad' }));
  } else if (outcome === 'error' && isGone(query.state.error)) {
    query.setState({ data: undefined });
    answers.forget(queryKey).catch(showError);
  } else if (outcome === 'removed') {
    answers.forget(queryKey).catch(showError);
  }
}

let stopMirroring: (() => void) | undefined;

/** Keeps the answer of each query marked `meta: { offline: true }`, and puts it back at launch. */
export const offlineCache: AccountService = {
  async start(userId) {
    stopMirroring?.();
    const answers = keptAnswersOf(userId);
    // Restored as long out of date, so that a screen that shows one also asks the server.
    for (const { queryKey, data } of await answers.load()) keepAnswer(queryKey, data, 0);
    stopMirroring = queryClient.getQueryCache().subscribe((event) => mirror(event, answers));
  },

  stop(userId) {
    stopMirroring?.();
    return keptAnswersOf(userId).forgetAll();
  },

  keepOnly(workspaceIds, userId) {
    const isLost = (scope: unknown) => ![ACCOUNT, ...workspaceIds].includes(String(scope));
    queryClient.removeQueries({ predicate: (query) => isLost(query.queryKey[0]) });
    return keptAnswersOf(userId).forgetScopes(isLost);
  },
};
