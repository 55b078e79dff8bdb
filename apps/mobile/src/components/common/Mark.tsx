import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme/ThemeScope';
import type { ColorName } from '@/theme/tokens';

/** Roomtone's mark: an arched doorway that holds three level bars. */
export function Mark({ size, color = 'white' }: { size: number; color?: ColorName }) {
  return (
    <Svg width={size} height={size} viewBox="-2 0 76 76" aria-hidden>
      <Path
        d="M4 72V36a32 32 0 0 1 64 0v36zM22 42v11M36 28v30M50 38v17"
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
