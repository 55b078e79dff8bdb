import { useNavigationState } from '@react-navigation/native';
import type {
  Act,
  ActChanges,
  ActFields,
  Gig,
  GigChanges,
  GigQuery,
  NewBandGig,
  NewVenueGig,
  Workspace,
} from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { gigsApi } from '@/api/gigsApi';
import { isVerdict } from '@/services/offline/verdicts';
import { queryClient, refresh } from '@/services/queryClient';
import { useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';
import { useCurrentWorkspaces, useWorkspace, useWorkspaces } from './useWorkspaces';

/** A gig has several sides, so it is kept under the workspace through which it was opened. */
export const useGigKey = (gigId: string) => [useWorkspace().id, 'gig', gigId];

/** Whose side of a gig to show: the venue's in the Venue tab, and elsewhere that of the workspace picked last. */
export function useGigSide(): Workspace {
  const workspace = useWorkspace();
  const { venue } = useCurrentWorkspaces();
  const inVenueTab = useNavigationState(({ routeNames }) => routeNames.includes('Venue'));
  return inVenueTab && venue ? venue : workspace;
}

const keysShowingGigs = ({ id, kind }: Workspace) =>
  kind === 'venue' ? [[id]] : ['gig', 'gigs', 'plays', 'tickets'].map((name) => [id, name]);

/** A change that can show on any side of a gig: in lists, calendars, ticket pages and play counts. */
export function useGigChange<Answer, Input = void>(call: (input: Input) => Promise<Answer>) {
  const { data: workspaces = [] } = useWorkspaces();
  return useChange(call, ...workspaces.flatMap(keysShowingGigs));
}

export const useGigs = (workspaceId: string, when: GigQuery['when']) =>
  usePagedQuery({
    queryKey: [workspaceId, 'gigs', when],
    fetchPage: (cursor) => gigsApi.list(workspaceId, when, cursor),
    offline: when === 'upcoming',
  });

export function useGig(gigId: string) {
  const { data, error, refetch } = useQuery({
    queryKey: useGigKey(gigId),
    queryFn: () => gigsApi.get(gigId),
    meta: { offline: true },
  });
  // A band that was taken off the bill must not go on reading "Confirmed" from its stored copy.
  return { data: isVerdict(error) ? undefined : data, error, refetch };
}

export const useCreateGig = (workspace: Workspace) =>
  useChange((gig: NewBandGig | NewVenueGig) => gigsApi.create(workspace, gig), [workspace.id]);

export const useChangeGig = (gigId: string) =>
  useGigChange((changes: GigChanges) => gigsApi.change(gigId, changes));

export const useRemoveGig = ({ id, ownBandId }: Gig) =>
  useChange(() => gigsApi.remove(id), [ownBandId, 'gigs'], [ownBandId, 'plays']);

export const useRevokeGigLink = (gigId: string) =>
  useChange(() => gigsApi.revokeLink(gigId), useGigKey(gigId));

export function useBillChanges(gigId: string) {
  const key = useGigKey(gigId);
  return {
    add: useGigChange((act: ActFields) => gigsApi.addAct(gigId, act)),
    change: useGigChange(({ id, ...changes }: ActChanges & { id: string }) =>
      gigsApi.changeAct(gigId, id, changes),
    ),
    remove: useGigChange((actId: string) => gigsApi.removeAct(gigId, actId)),
    /** Shows the new order at once, and the server's again if it is refused. */
    reorder: useGigChange((bill: Act[]) => {
      queryClient.setQueryData<Gig>(key, (gig) => gig && { ...gig, bill });
      const actIds = bill.map((act) => act.id);
      return gigsApi.reorderBill(gigId, actIds).catch(async (error: unknown) => {
        await refresh(key);
        throw error;
      });
    }),
  };
}
