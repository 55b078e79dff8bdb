import { answers } from './server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phoneDevice } from '@/device/phone';
import { storageOf } from '@/services/account/accountStorage';
import { endSession } from '@/services/account/session';
import { useAccountStore } from '@/stores/accountStore';
import { App } from '../../App';

export const id = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const vera = {
  id: id(1),
  email: 'vera@example.com',
  displayName: 'Vera Lind',
  createdAt: '2027-01-01T00:00:00Z',
};
export const band = {
  id: id(2),
  kind: 'band',
  name: 'The Late Ferries',
  timeZone: 'America/New_York',
  role: 'admin',
};
export const venue = { ...band, id: id(3), kind: 'venue', name: 'The Lantern Room', role: 'owner' };

// With a cold cache, the first render also compiles much of React Native.
configure({ asyncUtilTimeout: 60_000 });
// The query cache's long timers would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

/** Starts the whole app on the phone's Device, signed in as Vera unless told otherwise. */
export async function launchApp({
  server = {},
  signedIn = true,
  workspace = band,
  session = { token: 'token', user: vera },
  serverUrl = 'https://roomtone.example',
} = {}) {
  answers.clear();
  for (const entry of Object.entries({ 'GET /me': vera, 'GET /workspaces': [band, venue], ...server }))
    answers.set(...entry);
  if (signedIn) {
    await phoneDevice.secrets.write('session.1', JSON.stringify(session));
    await storageOf(session.user.id).write('account/picked-workspaces', [workspace.id]);
  }
  await render(<App device={phoneDevice} serverUrl={serverUrl} />);
}

/** Hands the running app a link, as the system does. */
export async function openLink(path: string) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => {
    listener({ url: `roomtone://${path}` });
    await new Promise((resolve) => setTimeout(resolve));
  });
}

afterEach(async () => {
  await act(async () => {
    await endSession();
    useAccountStore.setState({ launched: false, launchError: undefined, link: undefined });
  });
  await AsyncStorage.clear();
});
