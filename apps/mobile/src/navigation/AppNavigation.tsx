import { PortalHost } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ErrorNote, Loaded, type Loadable } from '@/components/common';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { Interlude } from '@/components/layout/Interlude';
import { Toasts } from '@/components/layout/Toasts';
import { RecorderHost } from '@/components/recorder/RecorderHost';
import { useFreshProfile } from '@/hooks/useSession';
import {
  CurrentWorkspaces,
  useCurrentWorkspaces,
  usePickedWorkspaces,
  useWorkspaces,
} from '@/hooks/useWorkspaces';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { restoreSession } from '@/services/account/session';
import { reloadStale } from '@/services/queryClient';
import { useAccountStore } from '@/stores/accountStore';
import { useColors, useScheme } from '@/theme/ThemeScope';
import { Home } from './Home';
import { useLinks } from './links';
import { canShow, coveringScreens, Stack, STACK_OPTIONS, stackScreen } from './stack';

function RootStack({ workspaces }: { workspaces: Loadable<unknown> }) {
  const user = useAccountStore((account) => account.session?.user);
  const launchError = useAccountStore((account) => account.launchError);
  const current = useCurrentWorkspaces();
  useFreshProfile();

  if (launchError || (user?.displayName && !workspaces.data)) {
    return (
      <Interlude>
        {launchError ? (
          <ErrorNote error={launchError} onRetry={restoreSession} />
        ) : (
          <Loaded query={workspaces}>{() => null}</Loaded>
        )}
      </Interlude>
    );
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {user?.displayName ? (
        // A change of band or venue closes every screen that showed the last one.
        <Stack.Group navigationKey={[current.workspace?.id, current.band?.id, current.venue?.id].join()}>
          {current.workspace && <Stack.Screen name="Home" component={Home} />}
          {coveringScreens.filter(canShow(current)).map(stackScreen)}
        </Stack.Group>
      ) : (
        <Stack.Screen name={user ? 'Welcome' : 'SignIn'} component={user ? WelcomeScreen : SignInScreen} />
      )}
    </Stack.Navigator>
  );
}

/** Screens stay mounted behind one another, so coming back to one is the moment to reload what went stale. */
const onNavigate = () => void reloadStale();

export function AppNavigation() {
  const dark = useScheme() === 'dark';
  const { pageTop: background, primary } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background, primary } }),
    [dark, background, primary],
  );
  const workspaces = useWorkspaces();
  const current = usePickedWorkspaces(workspaces.data);
  const links = useLinks();

  if (!links) return null;
  return (
    <CurrentWorkspaces value={current}>
      <NavigationContainer
        theme={theme}
        linking={links}
        documentTitle={{ enabled: false }}
        onStateChange={onNavigate}
      >
        <CrashBoundary>
          {/* A sheet hides its siblings from VoiceOver: the screens, but not the toasts. */}
          <View className="flex-1" collapsable={false}>
            <RootStack workspaces={workspaces} />
            <PortalHost name="root" />
          </View>
        </CrashBoundary>
        <RecorderHost />
        <ConfirmSheet />
        <Toasts />
      </NavigationContainer>
    </CurrentWorkspaces>
  );
}
