import { AppState } from 'react-native';
import { device } from '@/device/device';
import { useMeterStore, useRecorderStore } from '@/stores/recorderStore';
import { peakOf } from './levels';
import { microphone } from './microphone';
import { RECORDED_BYTES_PER_SECOND } from './recordingFormat';

const READ_EVERY_MS = 100;
const CHECK_ROOM_EVERY_MS = 30_000;
const LEVELS_KEPT = 140;

let timers: ReturnType<typeof setInterval>[] = [];
let readAt = 0;

/** Brings the clock up to date, and notices a pause or a resumption by the system, which sends no event. */
function read() {
  const { running, db, ...status } = microphone.read();
  // A finished recorder reports no length.
  const elapsedSec = Math.max(status.elapsedSec, useMeterStore.getState().elapsedSec);
  const level = { atSec: elapsedSec, peakDb: peakOf(db) };
  readAt = Date.now();
  useMeterStore.setState(({ levels }) => ({
    elapsedSec,
    levels: running ? [...levels, level].slice(-LEVELS_KEPT) : levels,
  }));

  const { phase } = useRecorderStore.getState();
  if (phase === (running ? 'interrupted' : 'recording'))
    useRecorderStore.setState({ phase: running ? 'recording' : 'interrupted' });
  return elapsedSec;
}

export async function checkRoom(): Promise<number> {
  const roomSec = (await device().files.freeBytes()) / RECORDED_BYTES_PER_SECOND;
  useRecorderStore.setState({ roomSec });
  return roomSec;
}

/** Follows the file that is being recorded: its length, its level, and the space left for it. */
export const meter = {
  read,

  start(): void {
    readAt = Date.now();
    timers = [
      setInterval(() => AppState.currentState !== 'background' && read(), READ_EVERY_MS),
      setInterval(() => void checkRoom(), CHECK_ROOM_EVERY_MS),
    ];
  },

  /** The length by the wall clock, for a file that ended while nothing was read, as on a locked phone. */
  estimate(): number {
    const running = useRecorderStore.getState().phase === 'recording';
    return useMeterStore.getState().elapsedSec + (running ? (Date.now() - readAt) / 1000 : 0);
  },

  stop: () => timers.splice(0).forEach((timer) => clearInterval(timer)),
  clear: () => useMeterStore.setState({ elapsedSec: 0, levels: [] }),
};
