import type { ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { DockHeight } from '@/components/layout';
import type { useCurrentWorkspaces } from '@/hooks/useWorkspaces';
import { ThemeScope } from '@/theme/ThemeScope';
import { screens } from './routes';
import type { ScreenEntry, TabName } from './screenTable';

export const Stack = createNativeStackNavigator<ParamListBase>();

/** From iOS 26 a swipe anywhere would mean Back, and take over drags along a waveform. */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export type NamedScreen = ScreenEntry & { name: string };

const all: NamedScreen[] = Object.entries(screens).map(([name, entry]) => ({ name, ...entry }));

export const coveringScreens = all.filter((screen) => screen.cover);
export const innerScreens = all.filter((screen) => !screen.cover && !screen.tab);

const TAB_ORDER: TabName[] = ['Songs', 'Sets', 'Rehearse', 'Gigs', 'Venue'];

/** The first screen of each tab. */
export const tabScreens = TAB_ORDER.flatMap((tab) =>
  all.filter((screen) => screen.tab === tab).map((screen) => ({ ...screen, tab })),
);

export const canShow = (current: ReturnType<typeof useCurrentWorkspaces>) => (screen: ScreenEntry) =>
  screen.needs === 'nothing' || Boolean(current.workspace && current[screen.needs ?? 'workspace']);

const inTheDark = ({ children }: { children: ReactElement }) => (
  <ThemeScope scheme="dark">{children}</ThemeScope>
);

const withoutDock = ({ children }: { children: ReactElement }) => (
  <DockHeight value={0}>{children}</DockHeight>
);

export const stackScreen = ({ name, component, cover, alwaysDark, hidesDock }: NamedScreen) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component as ComponentType}
    layout={alwaysDark ? inTheDark : hidesDock ? withoutDock : undefined}
    options={{ animation: cover === 'below' ? 'slide_from_bottom' : 'default' }}
  />
);
