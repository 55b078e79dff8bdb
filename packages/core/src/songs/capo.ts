import { transposeKey } from './keys';
import { toPitch } from './notes';

export const HIGHEST_CAPO = 11;

/** The keys that a guitar plays with open chords. */
const OPEN_KEYS = ['C', 'A', 'G', 'E', 'D', 'Am', 'Em', 'Dm'];
const HIGHEST_SUGGESTED = 7;

/** The fret for a transposed song: the one that keeps its written shapes, or else the lowest with open ones. */
function suggestCapo(written: string, steps: number): number {
  const up = toPitch(steps);
  if (up === 0 || (up <= HIGHEST_SUGGESTED && OPEN_KEYS.includes(written))) return up;
  let fret = 0;
  while (!OPEN_KEYS.includes(transposeKey(written, steps - fret))) fret++;
  return fret;
}

/** The key that a transposed song sounds in, its capo (suggested unless given), and the key of the shapes to play. */
export function fingeringOf(written: string, { steps, capo }: { steps: number; capo: number | null }) {
  const fret = capo ?? suggestCapo(written, steps);
  return { key: transposeKey(written, steps), capo: fret, shapes: transposeKey(written, steps - fret) };
}
