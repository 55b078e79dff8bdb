import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { storageOf } from '../account/accountStorage';
import { ACCOUNT } from '../queryClient';
import { takingTurns } from './takingTurns';

/** Android's store holds 6 MB in all, with its own overhead, and cannot read back a value over 2 MB. */
const MAX_TOTAL_BYTES = 4_000_000;
const MAX_ANSWER_BYTES = 1_500_000;

const keptAnswerSchema = z.object({
  queryKey: z.array(z.unknown()).min(1).readonly(),
  data: z.unknown(),
  keptAt: z.number(),
  bytes: z.number(),
});
export type KeptAnswer = z.infer<typeof keptAnswerSchema>;

/** What is on the phone's disk right now, by name. */
export const useKeptAnswers = create<ReadonlyMap<string, KeptAnswer>>(() => new Map());

export const nameOf = ([scope, ...rest]: QueryKey) => `${String(scope)}/answers/${JSON.stringify(rest)}`;
const isAnswer = (name: string) => name.split('/')[1] === 'answers';

export const isSongOrSet = ({ queryKey: [, kind] }: KeptAnswer) => kind === 'song' || kind === 'set';
const isWorkspaceList = ({ queryKey: [scope, what] }: KeptAnswer) =>
  scope === ACCOUNT && what === 'workspaces';

export const bytesOf = (answers: KeptAnswer[]) => answers.reduce((sum, answer) => sum + answer.bytes, 0);

/** What must go to make room: lists before what is read on stage, and the longest unopened first. */
function toEvict(others: KeptAnswer[], neededBytes: number): KeptAnswer[] {
  let excess = bytesOf(others) + neededBytes - MAX_TOTAL_BYTES;
  if (excess <= 0) return [];
  const candidates = others
    .filter((answer) => !isWorkspaceList(answer))
    .sort((a, b) => Number(isSongOrSet(a)) - Number(isSongOrSet(b)) || a.keptAt - b.keptAt);
  const evicted = [];
  for (const answer of candidates) {
    if (excess <= 0) break;
    evicted.push(answer);
    excess -= answer.bytes;
  }
  return evicted;
}

const inTurn = takingTurns();

/** One account's stored answers, one to a key, within the phone's limits. */
export function keptAnswersOf(userId: string) {
  const storage = storageOf(userId);

  async function remove(names: string[]) {
    if (!names.length) return;
    await storage.remove(names);
    const left = new Map(useKeptAnswers.getState());
    for (const name of names) left.delete(name);
    useKeptAnswers.setState(left, true);
  }

  async function load() {
    const names = (await storage.names()).filter(isAnswer);
    const stored = await Promise.all(names.map((name) => storage.read(name).catch(() => undefined)));
    const sound = stored.flatMap((answer) => keptAnswerSchema.safeParse(answer).data ?? []);
    const byName = new Map(sound.map((answer) => [nameOf(answer.queryKey), answer]));
    useKeptAnswers.setState(byName, true);
    // A damaged answer is only a copy: the server has the original.
    await remove(names.filter((name) => !byName.has(name)));
    return sound;
  }

  async function write(queryKey: QueryKey, data: unknown) {
    const name = nameOf(queryKey);
    const bytes = new TextEncoder().encode(JSON.stringify([name, queryKey, data])).length;
    if (bytes > MAX_ANSWER_BYTES) return remove([name]);

    const kept = useKeptAnswers.getState();
    const others = [...kept.values()].filter((other) => other !== kept.get(name));
    await remove(toEvict(others, bytes).map((other) => nameOf(other.queryKey)));

    const answer = { queryKey, data, keptAt: Date.now(), bytes };
    await storage.write(name, answer);
    useKeptAnswers.setState((now) => new Map(now).set(name, answer), true);
  }

  return {
    load: () => inTurn(load),
    write: (queryKey: QueryKey, data: unknown) => inTurn(() => write(queryKey, data)),
    forget: (queryKey: QueryKey) => inTurn(() => remove([nameOf(queryKey)])),
    forgetAll: () => inTurn(async () => remove((await storage.names()).filter(isAnswer))),
    /** Removes all that is stored under these bands and venues, answers or not. */
    forgetScopes: (isLost: (scope: unknown) => boolean) =>
      inTurn(async () => remove((await storage.names()).filter((name) => isLost(name.split('/')[0])))),
  };
}
