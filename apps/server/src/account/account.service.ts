import { ConflictException, Injectable } from '@nestjs/common';
import type { DeletionOutlook, User } from '@roomtone/core';
import { Database } from '../database/database';
import { invalidField } from '../http/errors';
import { MembersRepository } from '../members/members.repository';
import { handoverProblem } from '../members/role-rules';
import { BandsService } from '../workspaces/bands.service';
import { WorkspacesRepository } from '../workspaces/workspaces.repository';
import { AccountRepository } from './account.repository';

@Injectable()
export class AccountService {
  constructor(
    private readonly accounts: AccountRepository,
    private readonly workspaces: WorkspacesRepository,
    private readonly bands: BandsService,
    private readonly members: MembersRepository,
    private readonly db: Database,
  ) {}

  /** A venue never goes with an account: bands and ticket buyers depend on it. */
  async deletionOutlook(user: User): Promise<DeletionOutlook> {
    const outlook: DeletionOutlook = { obstacles: [], soloBands: [] };
    for (const workspace of await this.workspaces.listOf(user.id)) {
      const others = (await this.members.of(workspace.id)).filter(({ id }) => id !== user.id);
      const problem = handoverProblem(workspace, others);
      if (workspace.kind === 'band' && !others.length) outlook.soloBands.push(workspace);
      else if (problem) outlook.obstacles.push(problem);
    }
    return outlook;
  }

  async remove(user: User, typedEmail: string): Promise<void> {
    if (typedEmail !== user.email) throw invalidField('email', 'That is not this account’s address');
    await this.db.transaction(async () => {
      // Locks taken in one order cannot deadlock two bandmates who go at once.
      const ids = (await this.workspaces.listOf(user.id)).map(({ id }) => id).sort();
      for (const id of ids) await this.members.lockRoster(id);

      const { obstacles, soloBands } = await this.deletionOutlook(user);
      if (obstacles.length) throw new ConflictException(obstacles.join(' '));
      for (const band of soloBands) await this.bands.disband(band);
      await this.accounts.remove(user);
    });
  }
}
