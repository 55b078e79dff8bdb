import { setTimeout as sleep } from 'node:timers/promises';

type Found<Value> = Value | undefined | null | false;

/** Looks again and again until `look` finds something. */
export async function eventually<Value>(
  what: string,
  look: () => Found<Value> | Promise<Found<Value>>,
  { timeoutMs = 45_000, everyMs = 25 } = {},
): Promise<Value> {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(everyMs)) {
    const value = await look();
    if (value) return value;
  }
  throw new Error(`Gave up waiting for ${what}`);
}
