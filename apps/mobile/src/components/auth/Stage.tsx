import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient as SvgGradient, Path, Stop } from 'react-native-svg';
import { Mark, Text } from '@/components/common';
import { useColors } from '@/theme/ThemeScope';
import { column, stageGradient } from '@/theme/tokens';

const LEVELS = Array.from({ length: 49 }, (_, bar) => {
  const height = 62 + 16 * Math.sin(bar * 0.36) + 13 * Math.sin(bar * 2.3) + 7 * Math.cos(bar * 5.1);
  return `M${bar * 8 + 3} 560v${-Math.round(height)}`;
}).join('');

function Lights() {
  const { white } = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 560"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <SvgGradient id="beam" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={white} stopOpacity={0.32} />
          <Stop offset="1" stopColor={white} stopOpacity={0.03} />
        </SvgGradient>
      </Defs>
      <Path d="M10 0h30l270 560H70z" fill="url(#beam)" />
      <Path d="M380 0h-30L80 560h240z" fill="url(#beam)" />
      <Path d={LEVELS} stroke={white} strokeOpacity={0.2} strokeWidth={5} strokeLinecap="round" />
    </Svg>
  );
}

/** The lit stage of the sign-in screens, with a panel in front. */
export function Stage({ title, caption, children }: { title: string; caption: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-card">
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={110}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow justify-center bg-brandTo pb-20" style={{ paddingTop: insets.top + 32 }}>
          <LinearGradient colors={stageGradient} style={StyleSheet.absoluteFill} />
          <Lights />
          <View className="items-center">
            <Mark size={76} />
            <Text variant="display" color="white" className="mt-1">
              Roomtone
            </Text>
            <Text color="white">From first rehearsal to last call</Text>
          </View>
        </View>
        <View className="-mt-8 rounded-t-panel bg-card pt-7" style={{ paddingBottom: insets.bottom + 40 }}>
          <View className="gap-4 px-gutter" style={column}>
            <View className="gap-0.5">
              <Text role="heading" variant="title" className="text-center">
                {title}
              </Text>
              <Text color="muted" className="text-center">
                {caption}
              </Text>
            </View>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
