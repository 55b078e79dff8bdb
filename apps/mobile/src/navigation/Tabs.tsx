import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useState } from 'react';
import { DockHeight } from '@/components/layout';
import { Dock } from '@/components/layout/Dock';
import { TabBar, type TabItem } from '@/components/layout/TabBar';
import { useCurrentWorkspaces } from '@/hooks/useWorkspaces';
import type { TabName } from './screenTable';
import {
  canShow,
  innerScreens,
  Stack,
  STACK_OPTIONS,
  stackScreen,
  tabScreens,
  type NamedScreen,
} from './stack';

const BottomTabs = createBottomTabNavigator();

const ICONS: Record<TabName, TabItem['icons']> = {
  Songs: ['musical-notes-outline', 'musical-notes'],
  Sets: ['list-outline', 'list'],
  Rehearse: ['mic-outline', 'mic'],
  Gigs: ['ticket-outline', 'ticket'],
  Venue: ['storefront-outline', 'storefront'],
};

/** Each tab is a stack that can open any inner screen, so Back always returns to where the person came from. */
const stackFrom = (first: NamedScreen) =>
  function TabStack() {
    const inner = innerScreens.filter(canShow(useCurrentWorkspaces()));
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>{[first, ...inner].map(stackScreen)}</Stack.Navigator>
    );
  };

const tabs = tabScreens.map((first) => ({
  ...first,
  routeName: `${first.tab}Tab`,
  TabStack: stackFrom(first),
}));

function tabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  return tabs.flatMap(({ tab, routeName, useBadge }) => {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return [];
    const chosen = route === state.routes[state.index];
    // On `tabPress` the stack of the chosen tab goes back to its first screen.
    const onPress = () =>
      chosen
        ? navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
        : navigation.navigate(routeName);
    return { name: tab, icons: ICONS[tab], chosen, onPress, useBadge };
  });
}

function showsDock({ state }: BottomTabBarProps): boolean {
  const tab = state.routes[state.index];
  const inFront = tab && getFocusedRouteNameFromRoute(tab);
  return !innerScreens.some(({ name, hidesDock }) => hidesDock && name === inFront);
}

export function Tabs() {
  const current = useCurrentWorkspaces();
  const [dockHeight, setDockHeight] = useState(88);
  const shown = tabs.filter(canShow(current));
  const opening = shown.find(
    ({ tab }) => tab === (current.workspace?.kind === 'venue' ? 'Venue' : 'Rehearse'),
  );

  return (
    <DockHeight value={dockHeight}>
      <BottomTabs.Navigator
        initialRouteName={opening?.routeName}
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(bar) =>
          showsDock(bar) && (
            <Dock onHeight={setDockHeight}>
              <TabBar tabs={tabItems(bar)} />
            </Dock>
          )
        }
      >
        {shown.map((tab) => (
          <BottomTabs.Screen key={tab.routeName} name={tab.routeName} component={tab.TabStack} />
        ))}
      </BottomTabs.Navigator>
    </DockHeight>
  );
}
