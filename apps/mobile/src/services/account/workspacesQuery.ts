import { queryOptions } from '@tanstack/react-query';
import { workspacesApi } from '@/api/workspacesApi';
import { useAccountStore } from '@/stores/accountStore';
import { showError } from '@/stores/toastStore';
import { ACCOUNT } from '../queryClient';
import { accountServices } from './accountServices';

const signedInId = () => useAccountStore.getState().session?.user.id;

/** The account's bands and venues. Each answer also clears from the phone those that it has lost. */
export const workspacesQuery = queryOptions({
  queryKey: [ACCOUNT, 'workspaces'],
  meta: { offline: true },
  async queryFn({ signal }) {
    const userId = signedInId();
    const workspaces = await workspacesApi.list();
    if (userId && userId === signedInId() && !signal.aborted) {
      const ids = workspaces.map((workspace) => workspace.id);
      Promise.all(accountServices.map(async (service) => service.keepOnly?.(ids, userId))).catch(showError);
    }
    return workspaces;
  },
});
