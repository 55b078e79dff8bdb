import type {
  Act,
  Advance,
  AdvanceChanges,
  AdvanceDelivery,
  Gig,
  Guest,
  GuestFields,
  Picture,
} from '@roomtone/core';
import { actsApi } from '@/api/actsApi';
import { useGig, useGigChange } from './useGigs';

/** An advance that the person may read, with its act and gig. */
export interface OpenAdvance {
  gig: Gig;
  act: Act;
  advance: Advance;
}

export function useActAdvance({ gigId, actId }: { gigId: string; actId: string }) {
  const { data: gig, error, refetch } = useGig(gigId);
  const act = gig?.bill.find(({ id }) => id === actId);
  const data: OpenAdvance | undefined = gig && act?.advance ? { gig, act, advance: act.advance } : undefined;
  return { data, error: gig ? new Error('That advance is not on this gig') : error, refetch };
}

export const useAddAdvancePhoto = (actId: string) =>
  useGigChange((photo: Picture) => actsApi.addPhoto(actId, photo.id));

export const useChangeAdvance = (actId: string) =>
  useGigChange((changes: AdvanceChanges) => actsApi.changeAdvance(actId, changes));

export const useSendAdvance = (actId: string) =>
  useGigChange((delivery: AdvanceDelivery) => actsApi.sendAdvance(actId, delivery));

export const useGuestChanges = (actId: string) => ({
  add: useGigChange((guest: GuestFields) => actsApi.addGuest(actId, guest)),
  change: useGigChange((guest: Guest) => actsApi.changeGuest(actId, guest)),
  remove: useGigChange((guestId: string) => actsApi.removeGuest(actId, guestId)),
});

export const useGigSetChanges = (actId: string) => ({
  attach: useGigChange((setId: string) => actsApi.attachSet(actId, setId)),
  detach: useGigChange((setId: string) => actsApi.detachSet(actId, setId)),
});
