import type { HostedOpenMic, OpenMic, OpenMicInput, OpenMicQuery, Signup, WalkIn } from '@roomtone/core';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { openMicsApi } from '@/api/openMicsApi';
import { queryClient } from '@/services/queryClient';
import { showError } from '@/stores/toastStore';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

/** People sign up while the host is looking at the list. */
const WATCH_EVERY_MS = 5000;

const nightKey = (venueId: string, id: string) => [venueId, 'openMic', id];

export const useOpenMics = (venueId: string, when: OpenMicQuery['when']) =>
  usePagedQuery({
    queryKey: [venueId, 'openMics', when],
    fetchPage: (cursor) => openMicsApi.list(venueId, { when, cursor, limit: when === 'past' ? 5 : 20 }),
  });

export const useHouseBandDates = (bandId: string) =>
  usePagedQuery({
    queryKey: [bandId, 'openMics'],
    fetchPage: (cursor) => openMicsApi.listBacked(bandId, cursor),
    offline: true,
  });

export function useOpenMic(venueId: string, id: string, { watch = false } = {}) {
  const queryKey = nightKey(venueId, id);
  const reordering = useIsMutating({ mutationKey: queryKey }) > 0;
  return useQuery({
    queryKey,
    queryFn: () => openMicsApi.get(id),
    refetchInterval: watch && !reordering && WATCH_EVERY_MS,
  });
}

export const useKnownBands = (venueId: string) =>
  useQuery({ queryKey: [venueId, 'houseBands'], queryFn: () => openMicsApi.knownBands(venueId) });

export const useQrCode = ({ venueId, id }: OpenMic) =>
  useQuery({ queryKey: [venueId, 'qrCode', id], queryFn: () => openMicsApi.qrCode(id), staleTime: Infinity });

// A night also shows on the venue's calendar, so these reload all that is the venue's.
export const useSaveOpenMic = (venueId: string, id: string | undefined) =>
  useChange(
    (night: OpenMicInput) => (id ? openMicsApi.update(id, night) : openMicsApi.add(venueId, night)),
    [venueId],
  );
export const useCopyOpenMic = ({ venueId, id }: OpenMic) =>
  useChange(() => openMicsApi.copyToNextWeek(id), [venueId]);
export const useDeleteOpenMic = ({ venueId, id }: OpenMic) =>
  useChange(() => openMicsApi.remove(id), [venueId]);

const useListChange = <Input>(night: OpenMic, call: (id: string, input: Input) => Promise<unknown>) =>
  useChange((input: Input) => call(night.id, input), nightKey(night.venueId, night.id), [
    night.venueId,
    'openMics',
  ]);

export const useSetLocked = (night: OpenMic) => useListChange<boolean>(night, openMicsApi.setLocked);
export const useAddWalkIn = (night: OpenMic) => useListChange<WalkIn>(night, openMicsApi.addWalkIn);
export const useRemoveSignup = (night: OpenMic) => useListChange<string>(night, openMicsApi.removeSignup);

/** Shows a new order at once, and the old one again if it cannot be saved. */
export function useReorderSignups(night: HostedOpenMic) {
  const queryKey = nightKey(night.venueId, night.id);
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: night.id },
    mutationFn: (signups: Signup[]) =>
      openMicsApi.reorder(
        night.id,
        signups.map(({ id }) => id),
      ),
    async onMutate(dropped) {
      await queryClient.cancelQueries({ queryKey });
      const signups = dropped.map((signup, at) => ({ ...signup, place: at + 1 }));
      queryClient.setQueryData(queryKey, { ...night, signups });
      return night;
    },
    onError(error, _, before) {
      queryClient.setQueryData(queryKey, before);
      showError(error);
    },
  });
  return mutate;
}
