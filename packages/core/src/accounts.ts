import { z } from 'zod';
import { emailSchema, idSchema, momentSchema, requiredLine } from './common/fields';

export const SIGN_IN_LINK_MINUTES = 15;
export const SIGN_IN_CODE_LENGTH = 8;
export const LINK_EXPIRED = 'Link expired, send another';
export const NOT_ALLOWED = 'Not allowed';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    /** Empty until the person gives one, at first sign-in. */
    displayName: z.string(),
    createdAt: momentSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const linkRequestSchema = z.object({ email: emailSchema });
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export const codeProofSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.toUpperCase().replace(/[^A-Z0-9]/g, ''))
    .length(SIGN_IN_CODE_LENGTH, `The code has ${SIGN_IN_CODE_LENGTH} letters and digits`),
});

export const signInProofSchema = z.union(
  [z.object({ token: z.string().min(1).max(200) }), codeProofSchema],
  'Send the token from the link, or the e-mail address and its code',
);
export type SignInProof = z.infer<typeof signInProofSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const profileSchema = z.object({ displayName: requiredLine(60, 'Enter your name') });
export type Profile = z.infer<typeof profileSchema>;
