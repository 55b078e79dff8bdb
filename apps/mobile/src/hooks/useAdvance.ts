import type { AdvanceChanges, AdvanceDelivery, Guest, GuestFields } from '@roomtone/core';
import { actsApi } from '@/api/actsApi';
import { useGigChange } from './useGigs';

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
