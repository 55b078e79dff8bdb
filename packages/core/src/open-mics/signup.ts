import { z } from 'zod';
import { emailSchema, idSchema, optionalLine, requiredLine } from '../common/fields';

export const SIGNUP_LIMITS = { songs: 3, song: 120, name: 80, instrument: 60 };

export const signupSchema = z
  .object({
    id: z.string(),
    /** In the running order, from 1. */
    place: z.number(),
    performerName: z.string(),
    /** Null for a walk-in. */
    email: z.string().nullable(),
    instrument: z.string(),
    songs: z.array(z.string()),
    withHouseBand: z.boolean(),
  })
  .meta({ id: 'Signup' });
export type Signup = z.infer<typeof signupSchema>;

const songTitlesSchema = z
  .array(optionalLine(SIGNUP_LIMITS.song), 'Name at least one song')
  .overwrite((songs) => songs.filter(Boolean))
  .max(SIGNUP_LIMITS.songs, `Name at most ${SIGNUP_LIMITS.songs} songs`);

/** A host at the door may know no more than a name. */
export const walkInSchema = z.object({
  performerName: requiredLine(SIGNUP_LIMITS.name, 'Enter a name'),
  instrument: optionalLine(SIGNUP_LIMITS.instrument).default(''),
  songs: songTitlesSchema.default([]),
  withHouseBand: z.boolean().default(false),
});
export type WalkIn = z.infer<typeof walkInSchema>;

const micFormSchema = walkInSchema.extend({
  email: emailSchema,
  songs: songTitlesSchema.min(1, 'Name at least one song'),
});

/** The public form, for each kind of night. */
export const signupFormSchemas = {
  mic: micFormSchema,
  jam: micFormSchema.extend({ instrument: requiredLine(SIGNUP_LIMITS.instrument, 'Say what you play') }),
};

export const runningOrderSchema = z.object({ signupIds: z.array(idSchema).max(200) });
export type RunningOrder = z.infer<typeof runningOrderSchema>;
