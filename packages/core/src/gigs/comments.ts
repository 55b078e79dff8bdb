import { z } from 'zod';
import { idSchema, longText } from '../common/fields';

export const gigCommentSchema = z
  .object({
    id: z.string(),
    text: z.string(),
    /** Null once that account is deleted. */
    author: z.object({ id: z.string(), displayName: z.string() }).nullable(),
    /** The name of the band or venue that the author spoke for. */
    side: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'GigComment' });
export type GigComment = z.infer<typeof gigCommentSchema>;

export const newGigCommentSchema = z.object({
  text: longText(2000).trim().min(1, 'Write a comment'),
  /** Whom the author speaks for, where they are on more than one side of the gig. */
  workspaceId: idSchema.optional(),
});
export type NewGigComment = z.infer<typeof newGigCommentSchema>;
