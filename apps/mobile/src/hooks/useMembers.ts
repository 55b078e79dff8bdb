import type { BandChanges, BandDeletion, RosterMember } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { membersApi } from '@/api/membersApi';
import { workspacesApi } from '@/api/workspacesApi';
import { workspacesQuery } from '@/services/account/workspacesQuery';
import { ACCOUNT } from '@/services/queryClient';
import { useChange } from './useChange';

export const rosterKey = (workspaceId: string) => [workspaceId, 'roster'];

export const useRoster = (workspaceId: string) =>
  useQuery({
    queryKey: rosterKey(workspaceId),
    queryFn: () => membersApi.roster(workspaceId),
    meta: { offline: true },
    refetchInterval: ({ state }) => (state.data?.invites.length ? 10_000 : false),
  });

export const useChangeRole = (workspaceId: string) =>
  useChange(
    ({ id, role }: Pick<RosterMember, 'id' | 'role'>) => membersApi.changeRole(workspaceId, id, role),
    rosterKey(workspaceId),
    workspacesQuery.queryKey,
  );

export const useRemoveMember = (workspaceId: string) =>
  useChange((userId: string) => membersApi.remove(workspaceId, userId), [workspaceId]);

export const useLeave = (workspaceId: string) => useChange(() => membersApi.leave(workspaceId), [ACCOUNT]);

export const useChangeBand = (bandId: string) =>
  useChange((changes: BandChanges) => workspacesApi.changeBand(bandId, changes), workspacesQuery.queryKey, [
    bandId,
  ]);

export const useDeleteBand = (bandId: string) =>
  useChange((proof: BandDeletion) => workspacesApi.deleteBand(bandId, proof), [ACCOUNT]);
