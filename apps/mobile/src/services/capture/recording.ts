import { countOf, type Take, type UnsentTake } from '@roomtone/core';
import type { RecordingStatus } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { useRecorderStore, type RecorderPhase } from '@/stores/recorderStore';
import { showError, showToast } from '@/stores/toastStore';
import { leaveRecordingMode } from '../audioMode';
import { pause as pausePlayback } from '../listening/playback';
import { checkRoom, meter } from './meter';
import { microphone } from './microphone';
import { LONGEST_FILE_SEC } from './recordingFormat';
import { findUnsent, holdsSound, keepUnsent, removeUnsent } from './unsentTakes';
import { enqueue } from './uploadQueue';

const LEAST_ROOM_SEC = 60;
/** A file that breaks sooner than this would only break again. */
const WORTH_RETRYING_SEC = 10;

type Subject = Pick<UnsentTake, 'userId' | 'bandId'> & { song: Take['song'] };

const setPhase = (phase: RecorderPhase) => useRecorderStore.setState({ phase });

/** The take being recorded, unless its file is just being opened or closed. */
export function liveTake(): UnsentTake | undefined {
  const { phase, takeId } = useRecorderStore.getState();
  return phase === 'starting' || phase === 'saving' ? undefined : findUnsent(takeId);
}

async function finish(): Promise<void> {
  useRecorderStore.setState({ phase: 'idle', takeId: undefined });
  meter.clear();
  await leaveRecordingMode();
}

/** The take is on record before its first sound, so that no crash can leave a file that nobody knows of. */
async function openFile({ userId, bandId, song }: Subject): Promise<void> {
  const id = randomUUID();
  try {
    const { file, inBackground } = await microphone.prepare();
    meter.clear();
    useRecorderStore.setState({ phase: 'starting', takeId: id, needsScreen: !inBackground });
    await keepUnsent({
      version: 1,
      id,
      userId,
      bandId,
      file,
      stage: 'recording',
      name: '',
      recordedAt: new Date().toISOString(),
      parts: [{ startSec: 0, song }],
      markTimes: [],
    });
    await microphone.start();
    meter.start();
    setPhase('recording');
  } catch (error) {
    const unused = findUnsent(id);
    await Promise.all([unused && removeUnsent(unused), finish()]);
    throw error;
  }
}

/** Hands the file to the upload queue, and resolves with whether it held any sound. */
async function closeFile(take: UnsentTake, durationSec: number, { stopped = false } = {}): Promise<boolean> {
  setPhase('saving');
  meter.stop();
  if (!stopped) await microphone.stop();
  const kept = await holdsSound(take);
  await (kept ? enqueue(take.id, { durationSec }) : removeUnsent(take));
  return kept;
}

export async function startRecording(subject: Subject): Promise<void> {
  if (useRecorderStore.getState().phase !== 'idle') return;
  setPhase('starting');
  try {
    const allowed = await microphone.askPermission();
    useRecorderStore.setState({ microphoneDenied: !allowed });
    if (!allowed) return setPhase('idle');
    if ((await checkRoom()) < LEAST_ROOM_SEC)
      throw new Error('This phone is full. Free some space to record.');
    pausePlayback();
  } catch (error) {
    setPhase('idle');
    throw error;
  }
  await openFile(subject);
}

/** Resolves with what was saved. */
export async function saveRecording(): Promise<UnsentTake | undefined> {
  const take = liveTake();
  if (!take) return undefined;
  if (!(await closeFile(take, meter.read()).finally(finish))) throw new Error('Nothing was recorded.');
  showToast(take.parts.length > 1 ? `${countOf(take.parts.length, 'take')} saved` : 'Take saved');
  return take;
}

export async function discardRecording(): Promise<void> {
  const take = liveTake();
  if (!take) return;
  setPhase('saving');
  meter.stop();
  await microphone.stop();
  await removeUnsent(take).finally(finish);
}

export async function carryOnInNewFile(take: UnsentTake): Promise<void> {
  await closeFile(take, meter.read()).finally(() => openFile({ ...take, song: null }));
}

/** For a file that ended by itself: at its longest, through a fault, or by the Stop button in Android's notice. */
export function onRecorderStatus({ isFinished, hasError, mediaServicesDidReset }: RecordingStatus): void {
  const take = liveTake();
  if (!isFinished || !take) return;
  const durationSec = meter.estimate();
  const broke = hasError || mediaServicesDidReset;
  const carryOn = durationSec > (broke ? WORTH_RETRYING_SEC : LONGEST_FILE_SEC - WORTH_RETRYING_SEC);
  const song = take.parts.at(-1)?.song ?? null;
  // After an error Android's recorder stays taken until it is stopped.
  closeFile(take, durationSec, { stopped: !hasError })
    .finally(() => (carryOn ? openFile({ ...take, song }) : finish()))
    .then(
      () =>
        broke && showToast('The phone cut the recording. What it had captured is saved.', { tone: 'bad' }),
    )
    .catch(showError);
}

/** For a recorder that is gone, and takes no more calls. */
export function onRecorderReleased(): void {
  const take = liveTake();
  if (take) closeFile(take, meter.estimate(), { stopped: true }).finally(finish).catch(showError);
}
