import { z } from 'zod';
import { emailSchema } from '../common/fields';

export const preferencesSchema = z.object({ wantsNotices: z.boolean() }).meta({ id: 'Preferences' });
export type Preferences = z.infer<typeof preferencesSchema>;

/** What deleting the account would do now. */
export const deletionOutlookSchema = z
  .object({
    /** What must be done first, each fit to show. */
    obstacles: z.array(z.string()),
    /** Bands with nobody else in them, which go with the account. */
    soloBands: z.array(z.object({ id: z.string(), name: z.string() })),
  })
  .meta({ id: 'DeletionOutlook' });
export type DeletionOutlook = z.infer<typeof deletionOutlookSchema>;

export const accountDeletionSchema = z.object({ email: emailSchema });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
