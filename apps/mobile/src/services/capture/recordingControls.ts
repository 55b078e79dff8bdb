import { MAX_MARKS, MAX_PARTS, partsWithSong, SHORTEST_PART_SEC, type Take } from '@roomtone/core';
import { useRecorderStore } from '@/stores/recorderStore';
import { meter } from './meter';
import { microphone } from './microphone';
import { carryOnInNewFile, liveTake } from './recording';
import { LONGEST_FILE_SEC } from './recordingFormat';
import { changeUnsent } from './unsentTakes';

/** From here on "Next song" opens a new file, so that the file's end does not fall in the middle of a song. */
const NEARLY_FULL_SEC = LONGEST_FILE_SEC - 30 * 60;

const isRunning = () => useRecorderStore.getState().phase === 'recording';

export async function pauseRecording(): Promise<void> {
  if (!liveTake() || !isRunning()) return;
  microphone.pause();
  useRecorderStore.setState({ phase: 'paused' });
}

export async function resumeRecording(): Promise<void> {
  if (!liveTake() || isRunning()) return;
  microphone.resume();
  useRecorderStore.setState({ phase: 'recording' });
}

export async function addMark(): Promise<void> {
  const take = liveTake();
  if (!take) return;
  if (take.markTimes.length >= MAX_MARKS - MAX_PARTS)
    throw new Error('This recording cannot hold more marks.');
  await changeUnsent(take.id, { markTimes: [...take.markTimes, meter.read()] });
}

/** Notes where the next take begins. The microphone runs on, and the server makes the cut. */
export async function startNextSong(): Promise<void> {
  await resumeRecording();
  const take = liveTake();
  if (!take) return;
  const startSec = meter.read();
  if (startSec > NEARLY_FULL_SEC || take.parts.length >= MAX_PARTS) await carryOnInNewFile(take);
  else if (take.parts.every((part) => startSec - part.startSec >= SHORTEST_PART_SEC))
    await changeUnsent(take.id, { parts: [...take.parts, { startSec, song: null }] });
}

/** Names the song of one part, the one being played unless told otherwise. */
export async function chooseLiveSong(song: Take['song'], index?: number): Promise<void> {
  const take = liveTake();
  if (take) await changeUnsent(take.id, { parts: partsWithSong(take, index ?? take.parts.length - 1, song) });
}
