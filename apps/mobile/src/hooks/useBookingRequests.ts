import type { NewBookingRequest, RequestApproval, RequestDecline, RequestsQuery } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '@/api/errors';
import { requestsApi } from '@/api/requestsApi';
import { refresh } from '@/services/queryClient';
import { DIRECTORY_KEY } from './useDirectory';
import { useGigChange } from './useGigs';
import { usePagedQuery } from './usePagedQuery';
import { useWorkspaces } from './useWorkspaces';

type Only = RequestsQuery['only'];

/** Reloads both sides' requests, as one person can be on both. A refusal mostly means that someone acted first. */
function useRequestChange<Answer, Input>(workspaceId: string, call: (input: Input) => Promise<Answer>) {
  const { data: workspaces = [] } = useWorkspaces();
  return useGigChange(async (input: Input) => {
    const answer = await call(input).catch(async (error: unknown) => {
      if (isRefusal(error)) await refresh([workspaceId], DIRECTORY_KEY);
      throw error;
    });
    await refresh(...workspaces.map(({ id }) => [id, 'requests']));
    return answer;
  });
}

export const useSentRequests = (bandId: string, only?: Only) =>
  usePagedQuery({
    queryKey: [bandId, 'requests', only],
    fetchPage: (cursor) => requestsApi.sent(bandId, { only, cursor }),
  });

export const useRequestsWaitingAt = (bandId: string, venueId: string) =>
  useSentRequests(bandId, 'pending').data?.filter((request) => request.venueId === venueId) ?? [];

export const useSendRequest = (bandId: string) =>
  useRequestChange(bandId, (request: NewBookingRequest) => requestsApi.send(bandId, request));

export const useWithdrawRequest = (bandId: string) => useRequestChange(bandId, requestsApi.withdraw);

export const useInbox = (venueId: string, only: Only) =>
  usePagedQuery({
    queryKey: [venueId, 'requests', only],
    fetchPage: (cursor) => requestsApi.received(venueId, { only, cursor, limit: 20 }),
  });

export const useInboxRequest = (venueId: string, id: string) =>
  useQuery({ queryKey: [venueId, 'request', id], queryFn: () => requestsApi.get(id) });

export const useApproveRequest = (venueId: string, id: string) =>
  useRequestChange(venueId, (approval: RequestApproval) => requestsApi.approve(id, approval));

export const useDeclineRequest = (venueId: string, id: string) =>
  useRequestChange(venueId, (decline: RequestDecline) => requestsApi.decline(id, decline));
