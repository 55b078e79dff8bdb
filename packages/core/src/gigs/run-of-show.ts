import { z } from 'zod';
import type { TimeOfDay } from '../common/dates';
import { longText, requiredLine, timeOfDaySchema } from '../common/fields';
import { formatTimeOfDay } from '../common/format';

export const MAX_CUES = 20;

/** A run of show is stored as text. Lines that start with a time are its cues, and the rest its notes. */
export const runOfShowSchema = z.object({
  cues: z
    .array(z.object({ time: timeOfDaySchema, what: requiredLine(160, 'Say what happens') }))
    .max(MAX_CUES, `Use at most ${MAX_CUES} times`),
  notes: longText(2000),
});
export type RunOfShow = z.infer<typeof runOfShowSchema>;
type Cue = RunOfShow['cues'][number];

const TWELVE_HOUR = /^\s*(0?[1-9]|1[0-2])(?:[:.]([0-5]\d))?\s*([ap])\.?m\b\.?:?\s+(?:[-–—]\s+)?(\S.*)$/i;
/** Only hours that cannot be meant as an afternoon's: a bare "7:30" stays a note. */
const TWENTY_FOUR_HOUR = /^\s*(0\d|1[3-9]|2[0-3]):([0-5]\d):?\s+(?:[-–—]\s+)?(\S.*)$/;

function readCue(line: string): Cue | undefined {
  const [, hour, minute = '00', half = '', what] = TWELVE_HOUR.exec(line) ?? [];
  if (what) {
    const hours = (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
    return { time: `${String(hours).padStart(2, '0')}:${minute}`, what: what.trim() };
  }
  const [, hours, minutes, rest] = TWENTY_FOUR_HOUR.exec(line) ?? [];
  return rest ? { time: `${hours}:${minutes}`, what: rest.trim() } : undefined;
}

export function readRunOfShow(text: string): RunOfShow {
  const lines = text.split('\n').map((line) => ({ line, cue: readCue(line) }));
  return {
    cues: lines.flatMap(({ cue }) => cue ?? []),
    notes: lines
      .flatMap(({ line, cue }) => (cue ? [] : line))
      .join('\n')
      .trim(),
  };
}

/** The small hours come after the evening. */
const placeInNight = (time: TimeOfDay) => `${time < '06:00' ? 1 : 0}${time}`;

export function writeRunOfShow({ cues, notes }: RunOfShow): string {
  const lines = [...cues]
    .sort((a, b) => placeInNight(a.time).localeCompare(placeInNight(b.time)))
    .map(({ time, what }) => `${formatTimeOfDay(time)} – ${what}`);
  return [...lines, notes].join('\n').trim();
}
