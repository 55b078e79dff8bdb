import type { ReactNode } from 'react';
import { View } from 'react-native';
import { column } from '@/theme/tokens';
import { Wash } from './Page';

/** Fills the window while there is no screen to show. */
export function Interlude({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1 justify-center bg-pageTop">
      <Wash />
      <View className="px-gutter" style={column}>
        {children}
      </View>
    </View>
  );
}
