import { z } from 'zod';
import { idSchema, requiredLine } from '../common/fields';
import { editBaseShape } from '../edits';

export const MAX_SET_SONGS = 200;
export const SET_IS_FULL = `A set list holds at most ${MAX_SET_SONGS} songs`;
export const NO_LONGER_SHARED = 'No longer shared';

const STEPS_RANGE = 'Transpose by -11 to 11 steps';

export const setSectionSchema = z.enum(['main', 'maybe'], 'Choose main or maybe');
export type SetSection = z.infer<typeof setSectionSchema>;

export const setNameSchema = z.object({ name: requiredLine(120, 'Name the set list') });

const setItemInputSchema = z.object({
  songId: idSchema,
  section: setSectionSchema.default('main'),
  transposeSteps: z.int(STEPS_RANGE).min(-11, STEPS_RANGE).max(11, STEPS_RANGE).default(0),
});

export const setInputSchema = setNameSchema.extend({
  /** In playing order. */
  items: z
    .array(setItemInputSchema)
    .max(MAX_SET_SONGS, SET_IS_FULL)
    .refine(
      (items) => new Set(items.map((item) => item.songId)).size === items.length,
      'A song can be in a set list only once',
    )
    .default([]),
});
export type SetInput = z.infer<typeof setInputSchema>;

export const setEditSchema = setInputSchema.extend(editBaseShape);
export type SetEdit = z.infer<typeof setEditSchema>;

/** A song's place in a set, with enough of the song to list it. */
const setItemSchema = z.object({
  songId: idSchema,
  section: setSectionSchema,
  transposeSteps: z.int(),
  title: z.string(),
  /** The song's own key, before this set's steps. */
  songKey: z.string().nullable(),
  bpm: z.number().nullable(),
  durationSec: z.number().nullable(),
});
export type SetItem = z.infer<typeof setItemSchema>;

const setHeadSchema = z.object({ id: idSchema, bandId: idSchema, name: z.string(), updatedAt: z.string() });

export const setListSchema = setHeadSchema
  .extend({
    /** Main in playing order, then Maybe. */
    items: z.array(setItemSchema),
    /** Null while the set is not shared. */
    shareUrl: z.string().nullable(),
  })
  .meta({ id: 'SetList' });
export type SetList = z.infer<typeof setListSchema>;

const setTotalsSchema = z.object({
  mainCount: z.int(),
  maybeCount: z.int(),
  /** Of the songs in Main that have a length. */
  durationSec: z.number(),
  /** How many in Main have none. */
  untimedCount: z.int(),
});
export type SetTotals = z.infer<typeof setTotalsSchema>;

export const setSummarySchema = setHeadSchema.extend(setTotalsSchema.shape).meta({ id: 'SetSummary' });
export type SetSummary = z.infer<typeof setSummarySchema>;
