import type { UnsentTake } from '@roomtone/core';
import { isRefusal, messageOf, type ApiError } from '@/api/errors';
import { takesApi } from '@/api/takesApi';
import { uploadsApi } from '@/api/uploadsApi';
import { useUnsentTakes, useUploadAttempts, type UploadAttempt } from '@/stores/uploadStore';
import { onChanceToSend } from '../connection';
import { whenSent } from '../offline/editQueue';
import { refresh } from '../queryClient';
import { changeUnsent, findUnsent, removeUnsent } from './unsentTakes';

const AT_ONCE = 2;
const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 5 * 60_000;

const underWay = new Map<string, AbortController>();
const waits = new Map<string, ReturnType<typeof setTimeout>>();
const failures = new Map<string, number>();
let running: { userId: string; stopWatching: () => void } | undefined;

const report = (id: string, attempt?: UploadAttempt) => useUploadAttempts.setState({ [id]: attempt });

function endWait(id: string): void {
  clearTimeout(waits.get(id));
  waits.delete(id);
}

function waitAfterFailure(id: string, error: unknown): void {
  const earlier = failures.get(id) ?? 0;
  failures.set(id, earlier + 1);
  report(id, { problem: messageOf(error) });
  waits.set(
    id,
    setTimeout(() => tryAgain([id]), Math.min(FIRST_WAIT_MS * 2 ** earlier, LONGEST_WAIT_MS)),
  );
}

/** Gives a take that the server already has another song. */
export async function sendSong(takeId: string, songId: string | null): Promise<void> {
  if (songId) await whenSent(songId);
  await takesApi.change(takeId, { songId });
}

async function deliver(take: UnsentTake, signal: AbortSignal): Promise<void> {
  // The server leaves out a song that it does not know, as one made offline would be.
  for (const { song } of take.parts) if (song) await whenSent(song.id);
  const receipt = await uploadsApi.send(take, {
    signal,
    onProgress: (fraction) => report(take.id, { fraction }),
  });

  const latest = findUnsent(take.id);
  if (latest?.songChanged) {
    await sendSong(receipt.id, latest.parts[0].song?.id ?? null).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
  }
  await refresh([take.bandId, 'takes']);
  // A song chosen even later keeps the take in the queue, and goes with the next try.
  if (findUnsent(take.id)?.parts === latest?.parts) await removeUnsent(take);
}

const reasonFor = ({ status, message }: ApiError) =>
  status === 403 ? 'You are no longer in its band.' : message;

async function send(take: UnsentTake): Promise<void> {
  const control = new AbortController();
  underWay.set(take.id, control);
  report(take.id, { fraction: 0 });
  try {
    await deliver(take, control.signal);
  } catch (error) {
    if (control.signal.aborted) return;
    if (isRefusal(error)) await changeUnsent(take.id, { stage: 'held', heldBecause: reasonFor(error) });
    else waitAfterFailure(take.id, error);
  } finally {
    if (!waits.has(take.id)) report(take.id);
    underWay.delete(take.id);
    sendNext();
  }
}

const isDue = ({ id, userId, stage }: UnsentTake) =>
  userId === running?.userId && stage === 'queued' && !underWay.has(id) && !waits.has(id);

export function sendNext(): void {
  const due = useUnsentTakes.getState().filter(isDue);
  for (const take of due.slice(0, AT_ONCE - underWay.size)) void send(take);
}

function tryAgain(ids: string[]): void {
  ids.forEach(endWait);
  sendNext();
}

/** Sends a take as soon as its turn comes, also one that failed or was held. */
export async function enqueue(id: string, changes?: Partial<UnsentTake>): Promise<void> {
  await changeUnsent(id, { ...changes, stage: 'queued', heldBecause: undefined });
  report(id);
  tryAgain([id]);
}

/** Stops sending a take, and keeps it on the phone. */
export async function cancelUpload(id: string): Promise<void> {
  const held = changeUnsent(id, { stage: 'held', heldBecause: undefined });
  underWay.get(id)?.abort();
  await held;
}

export function startQueue(userId: string): void {
  running?.stopWatching();
  running = { userId, stopWatching: onChanceToSend(() => tryAgain([...waits.keys()])) };
  sendNext();
}

export function stopQueue(): void {
  running?.stopWatching();
  running = undefined;
  underWay.forEach((control) => control.abort());
  [...waits.keys()].forEach(endWait);
  failures.clear();
  useUploadAttempts.setState({}, true);
}
