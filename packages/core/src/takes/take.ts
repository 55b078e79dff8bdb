import { z } from 'zod';
import { daySchema, idSchema, optionalLine } from '../common/fields';

export const TAKE_WAVEFORM_BARS = 72;
/** How long a deleted take can be brought back. */
export const DELETED_TAKE_DAYS = 30;

/** A time range of a recording, with its own MP3. */
export const takeSchema = z
  .object({
    id: z.string(),
    bandId: z.string(),
    recordingId: z.string(),
    status: z.enum(['processing', 'ready', 'failed']),
    /** Why it failed, fit to show. */
    failure: z.string().nullable(),
    songId: z.string().nullable(),
    song: z
      .object({ id: z.string(), title: z.string(), key: z.string().nullable(), bpm: z.number().nullable() })
      .nullable(),
    /** What someone named it; empty unless they did. */
    name: z.string(),
    /** Its place among the session's takes of the same song, from 1. */
    number: z.number(),
    starred: z.boolean(),
    rehearsalId: z.string().nullable(),
    sessionDate: z.iso.date(),
    recordedAt: z.iso.datetime(),
    /** Null once that account is deleted. */
    createdBy: z.object({ id: z.string(), displayName: z.string() }).nullable(),
    noteCount: z.number(),
    /** Where it lies in its recording. */
    startSec: z.number(),
    /** This and the fields below are null or empty until it is ready. */
    durationSec: z.number().nullable(),
    sizeBytes: z.number().nullable(),
    /** Bar heights from 0 to 100. */
    waveform: z.array(z.number()),
    /** Changes when the sound does, as after a trim; a kept copy is then out of date. */
    audioVersion: z.string().nullable(),
    /** Needs no bearer token, and works for 12 to 24 hours. */
    streamUrl: z.string().nullable(),
  })
  .meta({ id: 'Take' });
export type Take = z.infer<typeof takeSchema>;

export const takeNameSchema = optionalLine(120);

export const takeChangesSchema = z
  .object({ name: takeNameSchema, songId: idSchema.nullable(), sessionDate: daySchema, starred: z.boolean() })
  .partial();
export type TakeChanges = z.infer<typeof takeChangesSchema>;
