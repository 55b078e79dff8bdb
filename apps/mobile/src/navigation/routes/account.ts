import { AccountScreen } from '@/screens/app/account/AccountScreen';
import { OfflineStorageScreen } from '@/screens/app/account/OfflineStorageScreen';
import { MembersScreen } from '@/screens/app/workspaces/MembersScreen';
import { WorkspacesScreen } from '@/screens/app/workspaces/WorkspacesScreen';
import type { ScreenTable } from '../screenTable';

export type AccountRoutes = {
  Workspaces: undefined;
  Members: { workspaceId: string };
  Account: undefined;
  OfflineStorage: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  // First in the table, and so the first screen until a band or venue is picked.
  Workspaces: { component: WorkspacesScreen, path: 'workspaces', cover: 'side', needs: 'nothing' },
  Members: { component: MembersScreen, path: 'members/:workspaceId', cover: 'side' },
  Account: { component: AccountScreen, path: 'account', cover: 'side', needs: 'nothing' },
  OfflineStorage: {
    component: OfflineStorageScreen,
    path: 'offline-storage',
    cover: 'side',
    needs: 'nothing',
  },
};
