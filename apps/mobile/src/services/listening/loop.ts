import { usePlayerStore, usePositionStore, type Loop } from '@/stores/playerStore';
import { seekTo } from './playback';

export const SHORTEST_LOOP_SEC = 1;

/** Sets the loop, and goes to its start. */
export function setLoop(loop: Required<Loop>): void {
  usePlayerStore.setState({ loop });
  seekTo(loop.startSec);
}

/** What the one Loop button does: mark the start, then mark the end, then stop looping. */
export function stepLoop(): void {
  const { loop } = usePlayerStore.getState();
  const { positionSec, durationSec } = usePositionStore.getState();
  if (!loop) return usePlayerStore.setState({ loop: { startSec: positionSec } });
  if (loop.endSec !== undefined) return usePlayerStore.setState({ loop: undefined });
  // Two taps on one spot loop from there to the end.
  setLoop({ ...loop, endSec: positionSec - loop.startSec < SHORTEST_LOOP_SEC ? durationSec : positionSec });
}
