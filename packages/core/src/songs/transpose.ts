import { parseChord } from './chords';
import { spellingOfKey, transposeKey } from './keys';
import { BRACKETED } from './marks';
import { spell, toPitch, type Spelling } from './notes';

function transposeToken(token: string, steps: number, spelling: Spelling): string {
  const chord = parseChord(token);
  if (!chord) return token;
  const bass = chord.bass === null ? '' : `/${spell(chord.bass + steps, spelling)}`;
  return chord.opening + spell(chord.root + steps, spelling) + chord.suffix + bass + chord.closing;
}

/** Moves the chords of a chart in `key` by semitones, spelled for the key they arrive in. All else stays as typed. */
export function transposeChart(body: string, key: string | null, steps: number): string {
  if (toPitch(steps) === 0) return body;
  const spelling = spellingOfKey(transposeKey(key ?? 'C', steps));
  const moved = new Map<string, string>();
  return body.replace(BRACKETED, (_, token: string) => {
    const mark = moved.get(token) ?? `[${transposeToken(token, steps, spelling)}]`;
    moved.set(token, mark);
    return mark;
  });
}
