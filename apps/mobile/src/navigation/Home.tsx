import {
  createDrawerNavigator,
  useDrawerProgress,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DrawerPanel } from '@/components/workspaces/DrawerPanel';
import { shadows } from '@/theme/tokens';
import { Tabs } from './Tabs';

const SideDrawer = createDrawerNavigator();
const CLEAR = { backgroundColor: 'transparent' };

/** The page shrinks as the drawer pushes it aside. */
function ShrinkingTabs() {
  const opened = useDrawerProgress();
  const shrink = useAnimatedStyle(() => ({
    borderRadius: 24 * opened.get(),
    transform: [{ scale: 1 - 0.16 * opened.get() }],
  }));
  return (
    <Animated.View
      style={[{ flex: 1, overflow: 'hidden', transformOrigin: 'left' }, shadows.floating, shrink]}
    >
      <Tabs />
    </Animated.View>
  );
}

function Behind({ navigation }: DrawerContentComponentProps) {
  const opened = useDrawerProgress();
  // Out of the layout while covered, so that neither a screen reader nor a keyboard lands in it.
  const presence = useAnimatedStyle(() => ({ display: opened.get() > 0 ? 'flex' : 'none' }));
  return (
    <Animated.View aria-hidden={useDrawerStatus() === 'closed'} style={[{ flex: 1 }, presence]}>
      <DrawerPanel onDone={() => navigation.closeDrawer()} />
    </Animated.View>
  );
}

export function Home() {
  return (
    <View className="flex-1 overflow-hidden bg-tabBar">
      <SideDrawer.Navigator
        drawerContent={(drawer) => <Behind {...drawer} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'back',
          // The screen's edge belongs to the Back gesture.
          swipeEdgeWidth: 0,
          overlayColor: 'transparent',
          drawerStyle: { ...CLEAR, width: 272, borderRightWidth: 0 },
          sceneStyle: CLEAR,
        }}
      >
        <SideDrawer.Screen name="Tabs" component={ShrinkingTabs} />
      </SideDrawer.Navigator>
    </View>
  );
}
