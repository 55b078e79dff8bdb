import type { Day, Take, TakeSession } from '@roomtone/core';
import { takesApi } from '@/api/takesApi';
import { device } from '@/device/device';
import { keptFileName, keptKey, useKeptStore, type KeptSession } from '@/stores/keptStore';
import { showError } from '@/stores/toastStore';
import type { AccountService } from '../account/accountService';
import { storageOf } from '../account/accountStorage';
import { queryClient } from '../queryClient';
import { fetchFile } from './fetchFile';
import { notesQuery } from './notesQuery';
import { requireRoom } from './room';
import { isReady, sizeOf } from './tracks';

let storage: ReturnType<typeof storageOf> | undefined;
const filling = new Map<string, AbortController>();

const allKept = () => Object.values(useKeptStore.getState());
const keptAt = (key: string) => useKeptStore.getState()[key];
const removeFiles = (names: string[]) => Promise.all(names.map((name) => device().files.remove(name)));

/** Stores a session, and removes the files that none of its takes needs any more. */
async function store(session: KeptSession): Promise<void> {
  const key = keptKey(session.bandId, session.date);
  const needed = new Set(session.takes.map(keptFileName));
  const pruned = { ...session, files: session.files.filter((name) => needed.has(name)) };
  useKeptStore.setState({ [key]: pruned });
  await storage?.write(key, pruned);
  await removeFiles(session.files.filter((name) => !needed.has(name)));
}

/** Fetches the files that a session lacks, one at a time. The session may change meanwhile. */
async function fill(key: string): Promise<void> {
  if (filling.has(key)) return;
  const controller = new AbortController();
  const nextMissing = () =>
    keptAt(key)?.takes.find((take) => !keptAt(key)?.files.includes(keptFileName(take)));
  filling.set(key, controller);
  try {
    for (let take = nextMissing(); take && !controller.signal.aborted; take = nextMissing()) {
      const name = keptFileName(take);
      await fetchFile(`/takes/${take.id}/mp3`, name, controller.signal);
      const session = keptAt(key);
      await (session ? store({ ...session, files: [...session.files, name] }) : removeFiles([name]));
    }
  } catch (error) {
    if (!controller.signal.aborted) showError(error);
  } finally {
    if (filling.get(key) === controller) filling.delete(key);
  }
}

async function keepNotes(take: Take): Promise<void> {
  const query = notesQuery(take);
  if (take.noteCount || queryClient.getQueryData(query.queryKey)?.length)
    await queryClient.prefetchQuery(query);
}

async function keep(bandId: string, session: TakeSession): Promise<void> {
  const key = keptKey(bandId, session.date);
  await store({ ...session, bandId, takes: session.takes.filter(isReady), files: keptAt(key)?.files ?? [] });
  await Promise.all(session.takes.map(keepNotes));
  void fill(key);
}

/** Resolves once the session is marked as kept; its files follow. */
export async function keepSession(bandId: string, date: Day): Promise<void> {
  const session = await takesApi.session(bandId, date);
  await requireRoom(sizeOf(session.takes));
  await keep(bandId, session);
}

export async function removeKeptSession({ bandId, date }: KeptSession): Promise<void> {
  const key = keptKey(bandId, date);
  const { [key]: removed, ...rest } = useKeptStore.getState();
  filling.get(key)?.abort();
  filling.delete(key);
  useKeptStore.setState(rest, true);
  await removeFiles(removed?.files ?? []);
  await storage?.remove([key]);
}

/** Brings kept sessions up to date with whole sessions from the server. One that it `covers` and lacks is gone. */
export function updateKept(bandId: string, sessions: TakeSession[], covers: (date: Day) => boolean): void {
  for (const kept of allKept().filter((each) => each.bandId === bandId && covers(each.date))) {
    const fresh = sessions.find(({ date }) => date === kept.date);
    (fresh ? keep(bandId, fresh) : removeKeptSession(kept)).catch(showError);
  }
}

export const keptSessions: AccountService = {
  async start(userId) {
    storage = storageOf(userId);
    const names = (await storage.names()).filter((name) => name.split('/')[1] === 'kept');
    const sessions = await storage.readMany<KeptSession>(names);
    useKeptStore.setState(
      Object.fromEntries(sessions.map((each) => [keptKey(each.bandId, each.date), each])),
      true,
    );
  },
  async stop() {
    await Promise.all(allKept().map(removeKeptSession));
  },
  async keepOnly(workspaceIds) {
    const lost = allKept().filter(({ bandId }) => !workspaceIds.includes(bandId));
    await Promise.all(lost.map(removeKeptSession));
  },
};
