import { WorkspacesScreen } from '@/screens/app/workspaces/WorkspacesScreen';
import type { ScreenTable } from '../screenTable';

export type AccountRoutes = {
  Workspaces: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  // First in the table, and so the first screen until a band or venue is picked.
  Workspaces: { component: WorkspacesScreen, path: 'workspaces', cover: 'side', needs: 'nothing' },
};
