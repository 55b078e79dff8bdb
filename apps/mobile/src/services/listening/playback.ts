import type { Take } from '@roomtone/core';
import { resumePoint } from '@/stores/bookmarkStore';
import {
  canSeek,
  currentTrack,
  isTake,
  usePlayerStore,
  usePositionStore,
  type LocalTrack,
  type Track,
} from '@/stores/playerStore';
import type { Spot } from './deck';
import { currentSpot, load, setPhase, showSpot, unload, workingDeck } from './engine';
import { isReady } from './tracks';

export const JUMP_SEC = 10;
/** Past this, "previous" goes back to the start of the same take. */
const RESTART_AFTER_SEC = 3;

/** Queues the ready takes. It starts from the top, or with one of them where that was left. */
export function playTakes(takes: Take[], fromId?: string): void {
  const queue = takes.filter(isReady);
  const from = queue.find(({ id }) => id === fromId);
  if (from) load({ index: queue.indexOf(from), atSec: resumePoint(from) }, queue);
  else if (queue.length) load({ index: 0, atSec: 0 }, queue);
}

/** Plays a file on the phone, or pauses and resumes it if it is the current one. */
export function playFile(file: LocalTrack): void {
  if (currentTrack()?.id === file.id) togglePlay();
  else load({ index: 0, atSec: 0 }, [file]);
}

export function play(): void {
  if (!currentTrack()) return;
  const deck = workingDeck();
  if (!deck) return load(currentSpot());
  setPhase('playing');
  deck.play();
}

export function pause(): void {
  const deck = workingDeck();
  if (!deck) return unload();
  setPhase('paused');
  deck.pause();
}

export const togglePlay = () => (usePlayerStore.getState().phase === 'paused' ? play() : pause());

export function closePlayer(): void {
  unload();
  showSpot({ index: 0, atSec: 0 }, []);
}

/** A move to outside the loop ends the loop. */
export function seekTo(seconds: number): void {
  const track = currentTrack();
  if (!track || !canSeek(track)) return;
  const atSec = Math.max(0, Math.min(seconds, usePositionStore.getState().durationSec));
  const { loop, index } = usePlayerStore.getState();
  if (loop && (atSec < loop.startSec || atSec > (loop.endSec ?? Infinity)))
    usePlayerStore.setState({ loop: undefined });
  void workingDeck()?.seekTo(atSec);
  showSpot({ index, atSec });
}

/** Stays inside the loop. */
export function seekBy(seconds: number): void {
  const { startSec = 0, endSec = Infinity } = usePlayerStore.getState().loop ?? {};
  seekTo(Math.max(startSec, Math.min(currentSpot().atSec + seconds, endSec)));
}

export function playFrom(atSec: number): void {
  seekTo(atSec);
  play();
}

export function skipTo(index: number): void {
  if (!usePlayerStore.getState().queue[index]) return;
  if (index === currentSpot().index) return playFrom(0);
  showSpot({ index, atSec: 0 });
  workingDeck()?.skipTo(index);
  play();
}

export const next = () => skipTo(currentSpot().index + 1);

export function previous(): void {
  const { index, atSec } = currentSpot();
  if (index === 0 || atSec > RESTART_AFTER_SEC) seekTo(0);
  else skipTo(index - 1);
}

export const setRate = (rate: number) => usePlayerStore.setState({ rate });

/** Moves to a queue whose sound differs, playing or paused as before. */
function requeue(spot: Spot, queue: Track[]): void {
  if (!queue[spot.index]) return closePlayer();
  if (usePlayerStore.getState().phase !== 'paused') return load(spot, queue);
  unload();
  showSpot(spot, queue);
}

export function dropFromQueue(id: string): void {
  const { queue, index } = usePlayerStore.getState();
  const place = queue.findIndex((track) => track.id === id);
  if (place < 0) return;
  const rest = queue.filter((track) => track.id !== id);
  const spot = { index: place < index ? index - 1 : index, atSec: place === index ? 0 : currentSpot().atSec };
  requeue(spot, rest);
}

/** A file on the phone gives way only to a take of all of it. */
const canReplace = (track: Track, { durationSec }: Take) =>
  durationSec !== null &&
  (isTake(track) || Math.abs(durationSec - usePositionStore.getState().durationSec) < 2);

const startOf = (track: Track | undefined) => (track && isTake(track) ? track.startSec : 0);

/** Brings the queue up to date with what the server just said. A recut take goes on from the same moment, if it has it. */
export function updateQueue(takes: Take[]): void {
  const fresh = new Map(takes.filter(isReady).map((take) => [take.id, take]));
  const { queue, index } = usePlayerStore.getState();
  const updated = queue.map((track) => {
    const take = fresh.get(track.id);
    return take && canReplace(track, take) ? take : track;
  });
  if (JSON.stringify(updated) === JSON.stringify(queue)) return;
  const isRecut = (track: Track | undefined) =>
    track && isTake(track) && (fresh.get(track.id) ?? track).audioVersion !== track.audioVersion;
  if (!queue.some(isRecut)) return usePlayerStore.setState({ queue: updated });

  if (isRecut(queue[index])) usePlayerStore.setState({ loop: undefined });
  const atSec = currentSpot().atSec + startOf(queue[index]) - startOf(updated[index]);
  requeue({ index, atSec: atSec < (updated[index]?.durationSec ?? 0) ? Math.max(0, atSec) : 0 }, updated);
}
