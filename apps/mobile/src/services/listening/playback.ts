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

export function dropFromQueue(id: string): void {
  const { queue, index, phase } = usePlayerStore.getState();
  const place = queue.findIndex((track) => track.id === id);
  if (place < 0) return;
  const rest = queue.filter((track) => track.id !== id);
  const spot = { index: place < index ? index - 1 : index, atSec: place === index ? 0 : currentSpot().atSec };
  if (!rest[spot.index]) return closePlayer();
  if (phase !== 'paused') return load(spot, rest);
  unload();
  showSpot(spot, rest);
}

const soundsTheSame = (track: Track, take: Take) =>
  isTake(track)
    ? track.audioVersion === take.audioVersion
    : take.durationSec !== null && Math.abs(take.durationSec - usePositionStore.getState().durationSec) < 2;

/** Brings the queue up to date with what the server just said. A local file becomes its take; a recut take leaves. */
export function updateQueue(takes: Take[]): void {
  const fresh = new Map(takes.map((take) => [take.id, take]));
  const { queue } = usePlayerStore.getState();
  const recut: Track[] = [];
  const updated = queue.map((track) => {
    const take = fresh.get(track.id);
    if (!take) return track;
    if (soundsTheSame(track, take)) return take;
    if (isTake(track)) recut.push(track);
    return track;
  });
  if (JSON.stringify(updated) !== JSON.stringify(queue)) usePlayerStore.setState({ queue: updated });
  for (const { id } of recut) dropFromQueue(id);
}
