import type { ClaimInput, DateRules, ListingInput } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { venuesApi } from '@/api/venuesApi';
import { ACCOUNT } from '@/services/queryClient';
import { useChange } from './useChange';
import { DIRECTORY_KEY } from './useDirectory';
import { useVenue } from './useWorkspaces';

export function useVenueSettings() {
  const { id } = useVenue();
  return useQuery({ queryKey: [id, 'settings'], queryFn: () => venuesApi.get(id) });
}

export const usePendingRequestCount = () => useVenueSettings().data?.pendingRequests;

/** What only the owner of the current venue may do. */
export function useVenueChanges() {
  const { id } = useVenue();
  return {
    saveRules: useChange((rules: DateRules) => venuesApi.saveRules(id, rules), [id], DIRECTORY_KEY),
    saveListing: useChange((listing: ListingInput) => venuesApi.saveListing(id, listing), [id], [ACCOUNT]),
    submitListing: useChange(() => venuesApi.submitListing(id), [id]),
    withdrawListing: useChange(() => venuesApi.withdrawListing(id), [id], DIRECTORY_KEY),
    claim: useChange((claim: ClaimInput) => venuesApi.claim(id, claim), [id]),
    withdrawClaim: useChange(() => venuesApi.withdrawClaim(id), [id]),
    remove: useChange(() => venuesApi.remove(id), [ACCOUNT]),
  };
}
