import { z } from 'zod';
import { roleSchema } from '../workspaces';
import { sentInviteSchema } from './invites';

/** Members and waiting invites together. */
export const MAX_ROSTER_SIZE = 100;

export const rosterMemberSchema = z
  .object({ id: z.string(), displayName: z.string(), email: z.string(), role: roleSchema })
  .meta({ id: 'Member' });
export type RosterMember = z.infer<typeof rosterMemberSchema>;

export const rosterSchema = z
  .object({ members: z.array(rosterMemberSchema), invites: z.array(sentInviteSchema) })
  .meta({ id: 'Roster' });
export type Roster = z.infer<typeof rosterSchema>;

export const roleChangeSchema = z.object({ role: roleSchema });
export type RoleChange = z.infer<typeof roleChangeSchema>;
