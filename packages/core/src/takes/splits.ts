import { z } from 'zod';
import { idSchema } from '../common/fields';
import { takeSchema } from './take';

export const SHORTEST_PART_SEC = 1;
export const MAX_PARTS = 200;

/** Seconds from the start of the recording. */
export const timeRangeSchema = z.object({ startSec: z.number().min(0), endSec: z.number().min(0) });
export type TimeRange = z.infer<typeof timeRangeSchema>;

/** The whole recording that a take was cut from, with every take of it. */
export const recordingSchema = z
  .object({
    id: z.string(),
    durationSec: z.number(),
    streamUrl: z.string(),
    /** Bar heights from 0 to 100, evenly spread: ten a second, or fewer in a long recording. */
    waveform: z.array(z.number()),
    noteTimes: z.array(z.number()),
    takes: z.array(takeSchema),
  })
  .meta({ id: 'Recording' });
export type Recording = z.infer<typeof recordingSchema>;

export const splitPartSchema = timeRangeSchema.extend({
  /** One of the recording's takes, or a new id for a new take. */
  id: idSchema,
  songId: idSchema.nullable(),
});
export type SplitPart = z.infer<typeof splitPartSchema>;

export const splitSchema = z.object({
  parts: z
    .array(splitPartSchema)
    .min(1, 'Keep at least one part')
    .max(MAX_PARTS, `Use at most ${MAX_PARTS} parts`),
  removedIds: z.array(idSchema).max(MAX_PARTS).default([]),
});
export type Split = z.infer<typeof splitSchema>;
