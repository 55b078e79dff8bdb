import type { Take } from '@roomtone/core';
import { Waveform } from '@/components/player/Waveform';
import { resumePoint, useBookmarkStore } from '@/stores/bookmarkStore';
import { useIsCurrent, usePositionStore } from '@/stores/playerStore';

const BARS = 14;

/** A take's small waveform, filled as far as it has been heard. */
export function TakeProgress({ take }: { take: Take }) {
  const current = useIsCurrent(take.id);
  const leftAt = useBookmarkStore((bookmarks) => (current ? 0 : resumePoint(take, bookmarks)));
  const heardBars = usePositionStore(({ positionSec }) =>
    Math.ceil((BARS * (current ? positionSec : leftAt)) / (take.durationSec || 1)),
  );
  return (
    <Waveform
      levels={take.waveform}
      width={BARS * 4 - 2}
      height={26}
      barWidth={2}
      played={heardBars / BARS}
    />
  );
}
