import { ConflictException, Injectable } from '@nestjs/common';
import type { Role, Roster, Workspace } from '@roomtone/core';
import { Database } from '../database/database';
import { InvitesRepository } from './invites.repository';
import { MembersRepository } from './members.repository';
import { handoverProblem, requireRoleIn } from './role-rules';

@Injectable()
export class MembersService {
  constructor(
    private readonly members: MembersRepository,
    private readonly invites: InvitesRepository,
    private readonly db: Database,
  ) {}

  async roster(workspaceId: string): Promise<Roster> {
    return { members: await this.members.of(workspaceId), invites: await this.invites.sentBy(workspaceId) };
  }

  changeRole(workspace: Workspace, userId: string, role: Role): Promise<void> {
    requireRoleIn(workspace, role);
    return this.keepingAManager(workspace, () => this.members.setRole(workspace.id, userId, role));
  }

  remove(workspace: Workspace, userId: string): Promise<void> {
    return this.keepingAManager(workspace, () => this.members.remove(workspace.id, userId));
  }

  /** Makes a change, and takes it back if it leaves nobody in charge. */
  private keepingAManager(workspace: Workspace, change: () => Promise<unknown>): Promise<void> {
    return this.db.transaction(async () => {
      await this.members.lockRoster(workspace.id);
      await change();
      const problem = handoverProblem(workspace, await this.members.of(workspace.id));
      if (problem) throw new ConflictException(problem);
    });
  }
}
