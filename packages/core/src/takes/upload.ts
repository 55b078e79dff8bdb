import { z } from 'zod';
import { daySchema, idSchema, momentSchema } from '../common/fields';
import { takeNameSchema } from './take';

export const MAX_AUDIO_BYTES = 200 * 2 ** 20;
export const MAX_AUDIO_HOURS = 8;
export const MAX_MARKS = 1000;
export const AUDIO_TOO_LARGE = 'That file is over 200 MB. Save it as m4a or mp3, or in shorter parts.';
export const AUDIO_NOT_SUPPORTED = 'That is not audio that Roomtone can read. Use an m4a, mp3 or wav file.';

/** A tap while recording: `mark` leaves a note there, and `song` starts a new take there. */
export const markSchema = z.object({
  atSec: z.number().min(0),
  kind: z.enum(['mark', 'song']).default('mark'),
  songId: idSchema.nullish(),
});
export type RecordingMark = z.infer<typeof markSchema>;

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Not valid JSON');
    return z.NEVER;
  }
});

/** The multipart fields that go with the `file`. */
export const takeUploadSchema = z.object({
  bandId: idSchema,
  /** Chosen by the sender, so that sending again gives the same take. It is the recording's id too. */
  id: idSchema.optional(),
  /** The song of the first take. One that no longer exists is left out, and the audio is kept. */
  songId: idSchema.optional(),
  name: takeNameSchema.optional(),
  rehearsalId: idSchema.optional(),
  /** Worked out from the rehearsal or `recordedAt` unless given. */
  sessionDate: daySchema.optional(),
  /** When the recording began. */
  recordedAt: momentSchema.optional(),
  marks: jsonText.pipe(z.array(markSchema).max(MAX_MARKS)).optional(),
});
export type TakeUpload = z.infer<typeof takeUploadSchema>;
