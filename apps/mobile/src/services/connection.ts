import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { http } from '@/api/http';
import { useConnectionStore } from '@/stores/connectionStore';
import { reloadStale } from './queryClient';

const PROBE_EVERY_MS = 5000;

/** Calls back when the server answers again or the app returns to the screen: the moments to send what waits. */
export function onChanceToSend(callback: () => void): () => void {
  const stops = [
    useConnectionStore.subscribe((now, before) => now.reachable && !before.reachable && callback()),
    focusManager.subscribe((focused) => focused && callback()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Notices the server coming back into reach, and reloads what went stale meanwhile. */
export function watchConnection(): () => void {
  let probing = false;
  async function probe() {
    if (probing || useConnectionStore.getState().reachable) return;
    probing = true;
    const answered = await http.get('/health').then(
      () => true,
      () => false,
    );
    if (answered) await reloadStale();
    probing = false;
  }

  // NetInfo would otherwise test the connection against a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) useConnectionStore.setState({ reachable: false });
    else void probe();
  });
  const timer = setInterval(() => void probe(), PROBE_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    stopListening();
    clearInterval(timer);
    appState.remove();
  };
}
