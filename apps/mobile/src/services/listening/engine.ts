import { currentTrack, usePlayerStore, usePositionStore, type Track } from '@/stores/playerStore';
import { showError, showToast } from '@/stores/toastStore';
import { enterPlaybackMode } from '../audioMode';
import { onChanceToSend } from '../connection';
import { Deck, type DeckListener, type Spot } from './deck';
import { diagnose, UNPLAYABLE } from './diagnosis';
import { lockScreenOf, sourceOf, trackName } from './tracks';

/** How long silence lasts before it counts as trouble. It doubles with each reload at the same spot. */
const PATIENCE_MS = 5000;
const MOST_RELOADS = 2;
/** Any later, sound that starts by itself would startle. */
const LONGEST_WAIT_MS = 10 * 60_000;

let deck: Deck | undefined;
/** Held until its successor sounds: releasing it sooner ends Android's service, which a locked phone cannot restart. */
let replaced: Deck | undefined;
/** Work that was awaiting something gives up if this has moved on meanwhile. */
let turn = 0;
let reloads = { count: 0, index: 0, atSec: 0 };

/** The deck, if it holds the present queue and can take a command. */
export const workingDeck = () => (deck?.troubled ? undefined : deck);

export const currentSpot = (): Spot => ({
  index: usePlayerStore.getState().index,
  atSec: usePositionStore.getState().positionSec,
});

export function setPhase(phase: 'playing' | 'paused'): void {
  if (usePlayerStore.getState().phase === phase) return;
  turn++;
  usePlayerStore.setState({ phase });
}

/** Moves what the app shows; the sound is the caller's to move. */
export function showSpot(
  { index, atSec }: Spot,
  queue = usePlayerStore.getState().queue,
  measuredSec = 0,
): void {
  const before = usePlayerStore.getState();
  const track = queue[index];
  if (index !== before.index || queue !== before.queue)
    usePlayerStore.setState({
      queue,
      index,
      loop: track?.id === currentTrack(before)?.id ? before.loop : undefined,
    });
  usePositionStore.setState({ positionSec: atSec, durationSec: track?.durationSec ?? measuredSec });
}

function applySettings(): void {
  const { rate, loop } = usePlayerStore.getState();
  const track = currentTrack();
  if (track) deck?.apply({ rate, repeats: Boolean(loop), lockScreen: lockScreenOf(track) });
}
usePlayerStore.subscribe(applySettings);

function releaseReplaced(): void {
  replaced?.release();
  replaced = undefined;
}

export function unload(): void {
  setPhase('paused');
  releaseReplaced();
  deck?.release();
  deck = undefined;
}

/** Plays a queue from a spot, on a new deck. */
export function load(spot: Spot, queue = usePlayerStore.getState().queue, reloadCount = 0): void {
  if (deck) {
    releaseReplaced();
    deck.silence();
    [replaced, deck] = [deck, undefined];
  }
  showSpot(spot, queue);
  if (!reloadCount) setPhase('playing');
  reloads = { ...spot, count: reloadCount };
  const mine = ++turn;
  Promise.all([Promise.all(queue.map(sourceOf)), enterPlaybackMode()])
    .then(([sources]) => {
      if (mine !== turn) return;
      deck = new Deck(sources, currentSpot(), PATIENCE_MS * 2 ** reloadCount, listener);
      applySettings();
      deck.start();
    })
    .catch((error) => {
      unload();
      showError(error);
    });
}

function announceSkip(track: Track | undefined, because: string): void {
  if (track) showToast(`Skipped “${trackName(track)}”: ${because}`, { tone: 'neutral' });
}

function nextChance(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(arrive, PATIENCE_MS);
    const stopListening = onChanceToSend(arrive);
    function arrive() {
      clearTimeout(timer);
      stopListening();
      resolve();
    }
  });
}

async function recover(mine = turn, since = Date.now()): Promise<void> {
  const track = currentTrack();
  if (!track || mine !== turn) return;
  if (Date.now() - since > LONGEST_WAIT_MS) return unload();
  usePlayerStore.setState({ phase: 'waiting' });
  const remedy = await diagnose(track, usePlayerStore.getState().queue);
  if (mine !== turn) return;
  if (remedy.do === 'wait') return nextChance().then(() => recover(mine, since));

  const spot = currentSpot();
  const { queue } = usePlayerStore.getState();
  const tried = spot.index === reloads.index && Math.abs(spot.atSec - reloads.atSec) < 1 ? reloads.count : 0;
  if (remedy.do === 'reload' && tried < MOST_RELOADS) {
    const renewed = queue.map((old) => remedy.fresh.find(({ id }) => id === old.id) ?? old);
    return load(spot, renewed, tried + 1);
  }
  announceSkip(track, remedy.do === 'skip' ? remedy.because : UNPLAYABLE);
  if (queue[spot.index + 1]) load({ index: spot.index + 1, atSec: 0 });
  else unload();
}

const listener: DeckListener = {
  onMove(spot, durationSec) {
    showSpot(spot, undefined, durationSec);
    // No platform has an A-B loop. The take itself repeats meanwhile, in case the loop runs to its very end.
    const { loop, phase } = usePlayerStore.getState();
    const outside = loop && (spot.atSec >= (loop.endSec ?? Infinity) || spot.atSec < loop.startSec - 1);
    if (outside && phase === 'playing') void deck?.seekTo(loop.startSec);
  },
  onPhase(phase) {
    setPhase(phase);
    releaseReplaced();
  },
  onFinish() {
    unload();
    showSpot({ ...currentSpot(), atSec: 0 });
  },
  onTrouble: () => void recover(),
  onPassOver: (index) => announceSkip(usePlayerStore.getState().queue[index], 'it didn’t load'),
};
