import { connectTo } from '@/api/http';
import { provideDevice, type Device } from '@/device/device';
import { useConnectionStore } from '@/stores/connectionStore';
import { showError } from '@/stores/toastStore';
import { endSession, restoreSession } from './account/session';
import { workspacesQuery } from './account/workspacesQuery';
import { watchConnection } from './connection';
import { queryClient } from './queryClient';

/** Connects the app to its device and its server. Returns what undoes it. */
export function launch(device: Device, serverUrl: string): () => void {
  provideDevice(device);
  connectTo(serverUrl, {
    onContact: (reachable) => useConnectionStore.setState({ reachable }),
    onSignedOut: () => void endSession().catch(showError),
    // The person may just have lost a role or a membership.
    onNotAllowed: () => void queryClient.invalidateQueries(workspacesQuery, { cancelRefetch: false }),
  });
  void restoreSession();
  return watchConnection();
}
