import type { Role, Workspace, WorkspaceKind } from '../workspaces';

/** Bands and venues each have a role that manages people and one that does not. */
export const WORKSPACE_ROLES = {
  band: { regular: 'member', manager: 'admin' },
  venue: { regular: 'staff', manager: 'owner' },
} as const satisfies Record<WorkspaceKind, Record<string, Role>>;

export const rolesIn = (kind: WorkspaceKind): Role[] => Object.values(WORKSPACE_ROLES[kind]);

export const isManagerOf = ({ kind, role }: Workspace) => role === WORKSPACE_ROLES[kind].manager;

/** As in "Ben is now an admin". */
export const ROLE_PHRASES: Record<Role, string> = {
  admin: 'an admin',
  member: 'a member',
  owner: 'an owner',
  staff: 'staff',
};
