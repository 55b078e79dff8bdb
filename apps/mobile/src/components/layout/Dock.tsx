import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { RecordingBar } from '@/components/recorder/RecordingBar';
import { useColors } from '@/theme/ThemeScope';
import { column } from '@/theme/tokens';
import { passThrough } from '@/theme/touch';

/** Floats the tab bar over the screen's foot, with whatever is recording or playing above it. */
export function Dock({ onHeight, children }: { onHeight: (height: number) => void; children: ReactNode }) {
  const { pageBottom } = useColors();
  const bottom = Math.max(24, useSafeAreaInsets().bottom + 4);
  return (
    <View
      className="absolute inset-x-0"
      style={[passThrough, { bottom }]}
      onLayout={(event) => onHeight(event.nativeEvent.layout.height + bottom)}
    >
      <LinearGradient
        colors={[`${pageBottom}00`, pageBottom]}
        locations={[0, 0.4]}
        style={{ position: 'absolute', left: 0, right: 0, top: -20, bottom: -bottom, pointerEvents: 'none' }}
      />
      <View className="gap-2 px-gutter" style={column}>
        <RecordingBar />
        <MiniPlayer />
        {children}
      </View>
    </View>
  );
}
