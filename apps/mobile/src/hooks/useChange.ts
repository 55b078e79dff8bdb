import { useMutation, type QueryKey } from '@tanstack/react-query';
import { refresh } from '@/services/queryClient';

/** A call that changes something on the server. It resolves once the data under `outdates` shows the change. */
export function useChange<Answer, Input = void>(
  call: (input: Input) => Promise<Answer>,
  ...outdates: QueryKey[]
) {
  const { mutateAsync } = useMutation({
    mutationFn: (input: Input) => call(input),
    onSuccess: () => refresh(...outdates),
  });
  return mutateAsync;
}
