import { z } from 'zod';
import { idSchema, requiredLine, timeZoneSchema } from './common/fields';

export const roleSchema = z.enum(['admin', 'member', 'owner', 'staff']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  member: 'Member',
  owner: 'Owner',
  staff: 'Staff',
};

export const workspaceKindSchema = z.enum(['band', 'venue']);
export type WorkspaceKind = z.infer<typeof workspaceKindSchema>;

/** A band or a venue, as one of its people sees it. */
export const workspaceSchema = z
  .object({
    id: idSchema,
    kind: workspaceKindSchema,
    name: z.string(),
    timeZone: z.string(),
    role: roleSchema,
  })
  .meta({ id: 'Workspace' });
export type Workspace = z.infer<typeof workspaceSchema>;

export const workspaceNameSchema = requiredLine(120, 'Enter a name');

export const newBandSchema = z.object({ name: workspaceNameSchema, timeZone: timeZoneSchema });
export type NewBand = z.infer<typeof newBandSchema>;

export const newVenueSchema = newBandSchema.extend({ city: requiredLine(80, 'Enter the city') });
export type NewVenue = z.infer<typeof newVenueSchema>;
