import { useMutation, useMutationState, useQuery, type QueryKey } from '@tanstack/react-query';
import { isRefusal } from '@/api/errors';
import { queryClient, refresh } from '@/services/queryClient';
import { showError } from '@/stores/toastStore';

interface OptimisticQuery<Data, Change> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  refetchInterval?: number;
  /** Saves a change and answers with the data as it then stands. */
  send: (change: Change) => Promise<Data>;
  preview: (data: Data, change: Change) => Data;
  outdates: QueryKey[];
}

/**
 * Data that is changed by quick taps. Each shows at once and is sent in turn. Changes on their way are laid over
 * the server's answer and never written into it, so one that fails simply drops out.
 */
export function useOptimisticQuery<Data, Change>({
  send,
  preview,
  outdates,
  ...options
}: OptimisticQuery<Data, Change>) {
  const { queryKey } = options;
  const { data, error, refetch } = useQuery(options);
  const { mutate: change } = useMutation({
    mutationKey: queryKey,
    scope: { id: queryKey.join() },
    mutationFn: (next: Change) => send(next),
    async onSuccess(answer) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, answer);
      void refresh(...outdates);
    },
    onError(failure) {
      showError(failure);
      void refresh(queryKey);
    },
  });
  const unsaved = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as Change,
  });
  const shown = data && !isRefusal(error) ? unsaved.reduce<Data>(preview, data) : undefined;
  return { data: shown, error, refetch, change };
}
