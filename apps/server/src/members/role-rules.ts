import {
  ROLE_PHRASES,
  rolesIn,
  WORKSPACE_ROLES,
  type Role,
  type RosterMember,
  type Workspace,
} from '@roomtone/core';
import { invalidField } from '../http/errors';

export function requireRoleIn({ kind }: Workspace, role: Role): void {
  const roles = rolesIn(kind);
  if (!roles.includes(role)) throw invalidField('role', `A ${kind}’s roles are ${roles.join(' and ')}`);
}

/** Why a band or venue cannot be left to these people, if it cannot. */
export function handoverProblem({ kind, name }: Workspace, remaining: RosterMember[]): string | undefined {
  const { manager } = WORKSPACE_ROLES[kind];
  if (remaining.some(({ role }) => role === manager)) return undefined;
  return remaining.length
    ? `Make someone else ${ROLE_PHRASES[manager]} of ${name} first.`
    : `Nobody else is in ${name}. Hand it over or delete it first.`;
}
