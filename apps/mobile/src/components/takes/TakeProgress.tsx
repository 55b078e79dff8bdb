import type { Take } from '@roomtone/core';
import { Waveform } from '@/components/player/Waveform';
import { resumePoint, useBookmarkStore } from '@/stores/bookmarkStore';
import { useIsCurrent, usePositionStore } from '@/stores/playerStore';
import { contour } from '@/utils/contour';

/** A take's small waveform, filled as far as it has been heard. */
export function TakeProgress({ take }: { take: Take }) {
  // Every fifth level, since their means would make all takes look alike.
  const levels = contour(take.waveform.filter((_, bar) => bar % 5 === 2));
  const current = useIsCurrent(take.id);
  const leftAt = useBookmarkStore((bookmarks) => (current ? 0 : resumePoint(take, bookmarks)));
  const heardBars = usePositionStore(({ positionSec }) =>
    Math.ceil((levels.length * (current ? positionSec : leftAt)) / (take.durationSec || 1)),
  );
  return <Waveform levels={levels} width={54} height={26} barWidth={2} played={heardBars / levels.length} />;
}
