import type { Workspace } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { workspacesApi } from '@/api/workspacesApi';
import { workspacesQuery } from '@/services/account/workspacesQuery';
import { useAccountStore } from '@/stores/accountStore';
import { useWorkspaceStore } from '@/stores/workspaceStore';
import { useChange } from './useChange';
import { useLastKnown } from './useLastKnown';

interface Current {
  /** The band or venue picked last. */
  workspace?: Workspace;
  band?: Workspace;
  venue?: Workspace;
}

export const CurrentWorkspaces = createContext<Current>({});

export const useWorkspaces = () =>
  useQuery({ ...workspacesQuery, enabled: useAccountStore((account) => Boolean(account.session)) });

/** Works out what `CurrentWorkspaces` provides, so that screens and their navigator change in one render. */
export function usePickedWorkspaces(all: Workspace[] | undefined): Current {
  const picked = useWorkspaceStore((store) => store.picked);
  return useMemo(() => {
    const recent = picked.flatMap((id) => all?.find((workspace) => workspace.id === id) ?? []);
    const latest = (kind: Workspace['kind']) =>
      [...recent, ...(all ?? [])].find((workspace) => workspace.kind === kind);
    return { workspace: recent[0], band: latest('band'), venue: latest('venue') };
  }, [all, picked]);
}

export const useCurrentWorkspaces = () => useContext(CurrentWorkspaces);

function useCurrent(which: keyof Current): Workspace {
  const current = useLastKnown(useCurrentWorkspaces()[which]);
  if (!current) throw new Error(`This screen needs a ${which}`);
  return current;
}

export const useWorkspace = () => useCurrent('workspace');
export const useBand = () => useCurrent('band');
export const useVenue = () => useCurrent('venue');

export const useCreateBand = () => useChange(workspacesApi.createBand, workspacesQuery.queryKey);
export const useCreateVenue = () => useChange(workspacesApi.createVenue, workspacesQuery.queryKey);
