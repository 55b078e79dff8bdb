import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { followSignInLink } from '@/services/account/signInLink';
import { pickWorkspace } from '@/stores/workspaceStore';
import { coveringScreens, innerScreens, tabScreens, type NamedScreen } from './stack';

const pathsOf = (screens: NamedScreen[]) =>
  Object.fromEntries(screens.flatMap(({ name, path }) => (path ? [[name, path]] : [])));

const tabPaths = Object.fromEntries(
  tabScreens.map(({ tab, name }) => [
    `${tab}Tab`,
    { path: tab.toLowerCase(), initialRouteName: name, screens: { [name]: '', ...pathsOf(innerScreens) } },
  ]),
);

/** Acts on what a link holds besides a screen, a sign-in token or a workspace, and returns it if it names a screen. */
function receive(url: string | null): string | null {
  if (!url) return null;
  const { token, workspace } = Object.fromEntries(new URLSearchParams(url.split(/[?#]/)[1]));
  if (token) {
    void followSignInLink(token);
    return null;
  }
  if (workspace) pickWorkspace(workspace);
  return url;
}

/** Links look like "roomtone://rehearse/poll/<id>?workspace=<id>": a tab and an inner screen, or a covering screen. */
const links: LinkingOptions<ParamListBase> = {
  prefixes: ['roomtone://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Tabs: { screens: tabPaths } } },
      SignIn: 'sign-in',
      Welcome: 'welcome',
      ...pathsOf(coveringScreens),
    },
  } as LinkingOptions<ParamListBase>['config'],
  subscribe(navigate) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // A change of workspace rebuilds the screens, so the move waits a turn.
      if (receive(url)) setTimeout(() => navigate(url));
    });
    return () => subscription.remove();
  },
};

/**
 * Undefined until the link that opened the app has been acted on. Each mount asks anew, since Android
 * opens a new window on a program that is still running.
 */
export function useLinks(): LinkingOptions<ParamListBase> | undefined {
  const [ready, setReady] = useState<LinkingOptions<ParamListBase>>();
  useEffect(() => {
    void Linking.getInitialURL()
      .then(receive, () => null)
      .then((url) => setReady({ ...links, getInitialURL: () => url }));
  }, []);
  return ready;
}
