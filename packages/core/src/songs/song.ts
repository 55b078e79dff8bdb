import { z } from 'zod';
import { longText, optionalLine, requiredLine } from '../common/fields';
import { editBaseShape } from '../edits';
import { withPlainSigns } from './notes';

export const SONG_LIMITS = { title: 120, body: 20_000, slowestBpm: 20, fastestBpm: 400, minutes: 120 };

/** A song without its chart, as lists show it. */
export const songSummarySchema = z
  .object({
    id: z.string(),
    bandId: z.string(),
    title: z.string(),
    artist: z.string().nullable(),
    /** Written "G", "Bb" or "F#m"; null while the chart has no chords. */
    detectedKey: z.string().nullable(),
    keyOverride: z.string().nullable(),
    bpm: z.number().nullable(),
    durationSec: z.number().nullable(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'SongSummary' });
export type SongSummary = z.infer<typeof songSummarySchema>;

export const songSchema = songSummarySchema.extend({ body: z.string() }).meta({ id: 'Song' });
export type Song = z.infer<typeof songSchema>;

const { slowestBpm, fastestBpm, minutes } = SONG_LIMITS;
const BPM_RANGE = `Use a whole number from ${slowestBpm} to ${fastestBpm}`;
const LENGTH_FORMAT = 'Use minutes and seconds, like 3:45';

export const songKeySchema = z
  .string()
  .trim()
  .overwrite(withPlainSigns)
  .regex(/^[A-G][#b]?m?$/, 'Write the key like G, Bb or F#m');

export const songInputSchema = z.object({
  title: requiredLine(SONG_LIMITS.title, 'Enter a title'),
  artist: optionalLine(SONG_LIMITS.title)
    .nullable()
    .default(null)
    .overwrite((artist) => artist || null),
  body: longText(SONG_LIMITS.body).default(''),
  keyOverride: songKeySchema.nullable().default(null),
  bpm: z.int(BPM_RANGE).min(slowestBpm, BPM_RANGE).max(fastestBpm, BPM_RANGE).nullable().default(null),
  durationSec: z
    .int(LENGTH_FORMAT)
    .min(1, LENGTH_FORMAT)
    .max(minutes * 60, `Use at most ${minutes} minutes`)
    .nullable()
    .default(null),
});
export type SongInput = z.infer<typeof songInputSchema>;

export const songEditSchema = songInputSchema.extend(editBaseShape);
export type SongEdit = z.infer<typeof songEditSchema>;

/** The key that a song is in: the band's own word, or else the detected one. */
export const songKey = (song: Pick<SongSummary, 'keyOverride' | 'detectedKey'>) =>
  song.keyOverride ?? song.detectedKey;

/** "3:45" in seconds: null when empty, and NaN for other text, which the schema refuses. */
export function parseSongLength(text: string): number | null {
  if (!text.trim()) return null;
  const [, hours = 0, wholeMinutes, seconds] = /^(?:(\d):)?(\d{1,3})[:.,]([0-5]\d)$/.exec(text.trim()) ?? [];
  return Number(hours) * 3600 + Number(wholeMinutes) * 60 + Number(seconds);
}
