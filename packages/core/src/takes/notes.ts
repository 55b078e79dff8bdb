import { z } from 'zod';
import { requiredLine } from '../common/fields';

export const noteSchema = z
  .object({
    id: z.string(),
    /** From the start of the take. */
    atSec: z.number(),
    /** Empty for a mark made while recording. */
    text: z.string(),
    author: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  })
  .meta({ id: 'Note' });
export type TakeNote = z.infer<typeof noteSchema>;

export const noteTextSchema = z.object({ text: requiredLine(500, 'Write the note') });
export type NoteText = z.infer<typeof noteTextSchema>;

export const newNoteSchema = noteTextSchema.extend({ atSec: z.number().min(0) });
export type NewNote = z.infer<typeof newNoteSchema>;
