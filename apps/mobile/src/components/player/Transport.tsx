import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GradientFill, Icon, IconButton, Text, Touchable } from '@/components/common';
import { JUMP_SEC, next, previous, seekBy, togglePlay } from '@/services/listening/playback';
import { canSeek, useIsPaused, useNextTrack, type Track } from '@/stores/playerStore';
import { fonts } from '@/theme/fonts';
import { useColors } from '@/theme/ThemeScope';

const ARROWS = {
  back: 'M5 18a12 12 0 1 0 12-12h-4m3-3.5L12.5 6l3.5 3.5',
  forward: 'M29 18a12 12 0 1 1-12-12h4m-3-3.5L21.5 6 18 9.5',
};

function Jump({ way, disabled }: { way: keyof typeof ARROWS; disabled: boolean }) {
  const back = way === 'back';
  return (
    <Touchable
      aria-label={`${back ? 'Back' : 'Forward'} ${JUMP_SEC} seconds`}
      disabled={disabled}
      onPress={() => seekBy(back ? -JUMP_SEC : JUMP_SEC)}
      className={`h-12 w-12 items-center justify-center ${disabled ? 'opacity-40' : ''}`}
    >
      <Svg width={34} height={36} aria-hidden>
        <Path
          d={ARROWS[way]}
          fill="none"
          stroke={useColors().ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="tiny" allowFontScaling={false} className="absolute" style={{ fontFamily: fonts.bold }}>
        {JUMP_SEC}
      </Text>
    </Touchable>
  );
}

export function Transport({ track }: { track: Track }) {
  const paused = useIsPaused();
  const upcoming = useNextTrack();
  const plain = { ground: 'none', color: 'ink', iconSize: 24 } as const;
  return (
    <View className="w-full max-w-96 flex-row items-center justify-between self-center">
      <IconButton {...plain} icon="play-skip-back" label="Previous take" onPress={previous} />
      <Jump way="back" disabled={!canSeek(track)} />
      <Touchable
        aria-label={paused ? 'Play' : 'Pause'}
        onPress={togglePlay}
        className={`h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-full ${paused ? 'pl-1' : ''}`}
      >
        <GradientFill />
        <Icon name={paused ? 'play' : 'pause'} size={32} color="white" />
      </Touchable>
      <Jump way="forward" disabled={!canSeek(track)} />
      <IconButton {...plain} icon="play-skip-forward" label="Next take" disabled={!upcoming} onPress={next} />
    </View>
  );
}
