import type { NewInvite } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { invitesApi } from '@/api/membersApi';
import { ACCOUNT, refresh } from '@/services/queryClient';
import { useChange } from './useChange';
import { rosterKey } from './useMembers';

export const useSendInvite = (workspaceId: string) =>
  useChange((invite: NewInvite) => invitesApi.send(workspaceId, invite), rosterKey(workspaceId));
export const useResendInvite = (workspaceId: string) => useChange(invitesApi.resend, rosterKey(workspaceId));
export const useRevokeInvite = (workspaceId: string) => useChange(invitesApi.revoke, rosterKey(workspaceId));

export const useReceivedInvites = () =>
  useQuery({ queryKey: [ACCOUNT, 'invites'], queryFn: invitesApi.received, refetchInterval: 60_000 });

export const refreshAccount = () => refresh([ACCOUNT]);

// An invite may have been revoked meanwhile, so the list reloads after a refusal too.
export const useAcceptInvite = () => useChange((id: string) => invitesApi.accept(id).finally(refreshAccount));
export const useDeclineInvite = () =>
  useChange((id: string) => invitesApi.decline(id).finally(refreshAccount));
