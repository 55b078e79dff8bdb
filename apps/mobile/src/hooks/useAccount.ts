import { useQuery } from '@tanstack/react-query';
import { accountApi } from '@/api/accountApi';
import { ACCOUNT } from '@/services/queryClient';
import { useChange } from './useChange';

const PREFERENCES = [ACCOUNT, 'preferences'];

export const usePreferences = () =>
  useQuery({ queryKey: PREFERENCES, queryFn: accountApi.preferences, meta: { offline: true } });

export const useSavePreferences = () => useChange(accountApi.savePreferences, PREFERENCES);

/** Never from the cache: it must show what would go now. */
export const useDeletionOutlook = () =>
  useQuery({ queryKey: [ACCOUNT, 'deletion'], queryFn: accountApi.deletionOutlook, gcTime: 0 });

export const useSendFeedback = () => useChange(accountApi.sendFeedback);
