import type { WorkspaceKind } from '@roomtone/core';

/** What a band or a venue calls its people. */
export const ROSTER_TITLES: Record<WorkspaceKind, string> = { band: 'Members', venue: 'Staff' };
