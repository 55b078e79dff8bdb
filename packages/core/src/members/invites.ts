import { z } from 'zod';
import { emailSchema } from '../common/fields';
import { roleSchema, workspaceKindSchema } from '../workspaces';

/** Without a role, the person joins as a member or as staff. */
export const newInviteSchema = z.object({ email: emailSchema, role: roleSchema.optional() });
export type NewInvite = z.infer<typeof newInviteSchema>;

/** An invite as the band or venue sees it. It does not tell whether the address has an account. */
export const sentInviteSchema = z
  .object({ id: z.string(), email: z.string(), role: roleSchema, sentAt: z.iso.datetime() })
  .meta({ id: 'SentInvite' });
export type SentInvite = z.infer<typeof sentInviteSchema>;

export const receivedInviteSchema = z
  .object({
    id: z.string(),
    role: roleSchema,
    workspace: z.object({ id: z.string(), kind: workspaceKindSchema, name: z.string() }),
    /** Null once that account is deleted. */
    inviterName: z.string().nullable(),
  })
  .meta({ id: 'ReceivedInvite' });
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;
