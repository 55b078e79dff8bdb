import { transposeKey } from './keys';
import { toPitch } from './notes';

export const HIGHEST_CAPO = 11;

/** The keys that a guitar plays with open chords. */
const OPEN_KEYS = ['C', 'A', 'G', 'E', 'D', 'Am', 'Em', 'Dm'];
const HIGHEST_SUGGESTED = 7;

/** The key whose chord shapes sound as `key` with a capo at `fret`. */
export const shapesKey = (key: string, fret: number) => transposeKey(key, -fret);

/** The fret for a transposed song: the one that keeps its written shapes, or else the lowest with open ones. */
export function suggestCapo(writtenKey: string, steps: number): number {
  const up = toPitch(steps);
  if (up === 0 || (up <= HIGHEST_SUGGESTED && OPEN_KEYS.includes(writtenKey))) return up;
  let fret = 0;
  while (!OPEN_KEYS.includes(transposeKey(writtenKey, steps - fret))) fret++;
  return fret;
}
