import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useScheme } from '@/theme/ThemeScope';
import { column } from '@/theme/tokens';
import { OfflineStrip } from './OfflineStrip';

/** How much of the screen's foot the tab bar and what docks above it cover. */
export const DockHeight = createContext(0);

/** The padding that keeps a screen's last row clear of the dock or the home bar. */
export function useFootroom(): number {
  return Math.max(useContext(DockHeight), useSafeAreaInsets().bottom) + 20;
}

/** The lavender wash behind every screen. */
export function Wash() {
  const { pageTop, pageBottom } = useColors();
  return (
    <LinearGradient colors={[pageTop, pageBottom]} locations={[0.4, 1]} style={StyleSheet.absoluteFill} />
  );
}

/** A screen's ground and header, for content that scrolls in its own way. Most use `Screen` or `ListScreen`. */
export function Page({ header, children }: { header: ReactNode; children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const scheme = useScheme();
  return (
    <View className="flex-1 bg-pageTop" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {useIsFocused() && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <Wash />
      <View className="gap-2 px-gutter py-3" style={column}>
        {header}
        <OfflineStrip />
      </View>
      <View className="flex-1" style={column}>
        {children}
      </View>
    </View>
  );
}
