import { MAYBE_LINE } from '@roomtone/core';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCommonValuesContext } from 'react-native-sortables';
import { SectionHeading, Text } from '@/components/common';

const HEADING_HEIGHT = 40;
const FRAME = 'rounded-hero border border-dashed border-wave';

/** How far Maybe's frame reaches below the list's last row. */
const footHeight = (empty: boolean) => (empty ? 72 : 8);

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: HEADING_HEIGHT, left: 0, right: 0, pointerEvents: 'none' },
});

const Hint = ({ children }: { children: string }) => (
  <Text variant="caption" color="muted" className="px-6 text-center">
    {children}
  </Text>
);

export function EmptyMain() {
  return (
    <View className={`mb-2 min-h-16 justify-center ${FRAME}`}>
      <Hint>Drag a song up here to play it</Hint>
    </View>
  );
}

/** The heading's row in the list. It draws the frame around all rows below it, and follows a drag. */
export function MaybeHead({ empty }: { empty: boolean }) {
  const { containerHeight, itemLayoutPositions } = useCommonValuesContext();
  const reach = footHeight(empty) - HEADING_HEIGHT;
  const stretched = useAnimatedStyle(() => {
    const top = itemLayoutPositions.get()[MAYBE_LINE]?.y ?? 0;
    return { height: Math.max(0, (containerHeight.get() ?? 0) - top + reach) };
  });
  return (
    <View className="justify-center" style={{ height: HEADING_HEIGHT }}>
      <SectionHeading title="Maybe" />
      <Animated.View style={[styles.frame, stretched]}>
        <View className={`flex-1 ${FRAME}`} />
      </Animated.View>
    </View>
  );
}

export function MaybeFoot({ empty }: { empty: boolean }) {
  return (
    <View className="justify-center" style={{ height: footHeight(empty) }}>
      {empty && <Hint>Drag undecided songs here. They don’t count in the running time.</Hint>}
    </View>
  );
}
