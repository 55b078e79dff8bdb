import { unsentTakeSchema, type UnsentTake } from '@roomtone/core';
import { device } from '@/device/device';
import { useRecorderStore } from '@/stores/recorderStore';
import { showToast } from '@/stores/toastStore';
import { useUnsentTakes } from '@/stores/uploadStore';
import { RECORDED_BYTES_PER_SECOND } from './recordingFormat';

// Each take is described in a small file of its own, where neither a full cache nor a damaged neighbour can
// cost it. The store changes at once, and the files follow in the same order.
const folderOf = (userId: string) => `unsent/${userId}`;
const entryOf = ({ userId, id }: UnsentTake) => `${folderOf(userId)}/${id}.json`;

/** A recording smaller than this holds a header at most. */
const LEAST_SOUND_BYTES = 1024;

let lastJob = Promise.resolve();
const inTurn = (job: () => Promise<void>) => (lastJob = lastJob.then(job, job));

function show(takes: UnsentTake[]): void {
  useUnsentTakes.setState(
    takes.sort((one, other) => Date.parse(one.recordedAt) - Date.parse(other.recordedAt)),
    true,
  );
}

const allBut = (id: string) => useUnsentTakes.getState().filter((take) => take.id !== id);

export const findUnsent = (id: string | undefined) =>
  useUnsentTakes.getState().find((take) => take.id === id);

const sizeOf = async ({ file }: UnsentTake) => (await device().files.sizeOf(file)) ?? 0;

export const holdsSound = async (take: UnsentTake) =>
  (await sizeOf(take)) > (take.stage === 'recording' ? LEAST_SOUND_BYTES : 0);

/** A full phone does not make this fail, since the take can still be sent while the app stays open. */
export async function keepUnsent(take: UnsentTake): Promise<void> {
  show([...allBut(take.id), take]);
  await inTurn(() => device().files.writeText(entryOf(take), JSON.stringify(take))).catch(() =>
    showToast('This phone is out of space. Keep Roomtone open until your takes are uploaded.', {
      tone: 'bad',
    }),
  );
}

export async function changeUnsent(id: string, changes: Partial<UnsentTake>): Promise<void> {
  const take = findUnsent(id);
  if (take) await keepUnsent({ ...take, ...changes });
}

async function erase(take: UnsentTake): Promise<void> {
  await device().files.remove(take.file);
  await device().files.remove(entryOf(take));
}

/** Deletes the sound from the phone. */
export function removeUnsent(take: UnsentTake): Promise<void> {
  show(allBut(take.id));
  return inTurn(() => erase(take));
}

const withLengthFromSize = async (take: UnsentTake) => ({
  ...take,
  durationSec: (await sizeOf(take)) / RECORDED_BYTES_PER_SECOND,
});

async function readEntry(name: string): Promise<UnsentTake[]> {
  try {
    const take = unsentTakeSchema.parse(JSON.parse((await device().files.readText(name)) ?? ''));
    if (take.id === useRecorderStore.getState().takeId) return [take];
    if (await holdsSound(take)) return [take.stage === 'recording' ? await withLengthFromSize(take) : take];
    await erase(take);
  } catch {
    showToast('A take on this phone could not be read. It has been left as it is.', { tone: 'bad' });
  }
  return [];
}

export const loadUnsent = (userId: string) =>
  inTurn(async () => {
    const entries = await device().files.list(folderOf(userId));
    show((await Promise.all(entries.map(readEntry))).flat());
  });
