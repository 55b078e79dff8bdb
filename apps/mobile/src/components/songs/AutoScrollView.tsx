import { useEffect, type ReactNode } from 'react';
import Animated, {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** An offset this far from ours was not our doing. */
const PUSHED_POINTS = 12;
const REST_MS = 700;
const LONGEST_FRAME_MS = 50;

/** Each speed is a third faster than the last. Larger type moves faster, so that a song takes as long. */
const pointsPerSecond = (speed: number, fontSize: number) => fontSize * 0.2 * 1.35 ** speed;

interface AutoScrollViewProps {
  playing: boolean;
  /** From 1 to 10. */
  speed: number;
  fontSize: number;
  onEnd: () => void;
  children: ReactNode;
}

/** Scrolls by itself on the UI thread. A finger takes over at once, and it carries on from where it is left. */
export function AutoScrollView({ playing, speed, fontSize, onEnd, children }: AutoScrollViewProps) {
  const view = useAnimatedRef<Animated.ScrollView>();
  const position = useSharedValue(0);
  const restMs = useSharedValue(0);
  const touched = useSharedValue(false);
  const dragged = useSharedValue(false);
  const viewHeight = useSharedValue(0);
  const contentHeight = useSharedValue(Infinity);
  const pace = pointsPerSecond(speed, fontSize);

  const onScroll = useAnimatedScrollHandler({
    onBeginDrag: () => dragged.set(true),
    onEndDrag: () => dragged.set(false),
    onScroll: ({ contentOffset: { y } }) => {
      const ours =
        playing && !dragged.get() && restMs.get() <= 0 && Math.abs(y - position.get()) < PUSHED_POINTS;
      if (ours) return;
      position.set(y);
      restMs.set(playing ? REST_MS : 0);
    },
  });

  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    const ms = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    if (touched.get() || dragged.get()) return;
    if (restMs.get() > 0) return restMs.set(restMs.get() - ms);
    if (position.get() >= contentHeight.get() - viewHeight.get()) return scheduleOnRN(onEnd);
    position.set(position.get() + (pace * ms) / 1000);
    scrollTo(view, 0, position.get(), false);
  }, false);
  useEffect(() => frames.setActive(playing), [frames, playing]);

  return (
    <Animated.ScrollView
      ref={view}
      tabIndex={0}
      scrollEventThrottle={16}
      showsVerticalScrollIndicator={false}
      onScroll={onScroll}
      onTouchStart={() => touched.set(true)}
      onTouchEnd={() => touched.set(false)}
      onTouchCancel={() => touched.set(false)}
      onLayout={(event) => viewHeight.set(event.nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => contentHeight.set(height)}
    >
      {children}
    </Animated.ScrollView>
  );
}
