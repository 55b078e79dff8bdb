import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RowCard } from './Card';

/** Stands where rows will be while they load. */
export function Skeleton({ rows = 4 }: { rows?: number }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulse}>
      <RowCard>
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} className="flex-row items-center gap-3 py-3">
            <View className="h-11 w-11 rounded-button bg-tint" />
            <View className="flex-1 gap-2">
              <View className={`h-3.5 rounded-full bg-tint ${row % 2 ? 'w-1/2' : 'w-2/3'}`} />
              <View className="h-2.5 w-1/3 rounded-full bg-tint" />
            </View>
          </View>
        ))}
      </RowCard>
    </Animated.View>
  );
}
