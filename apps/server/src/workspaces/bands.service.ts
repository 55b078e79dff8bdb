import { Injectable } from '@nestjs/common';
import { foldText, type BandChanges, type Workspace } from '@roomtone/core';
import { Database } from '../database/database';
import { invalidField } from '../http/errors';
import { WorkspacesRepository } from './workspaces.repository';

export type Band = Pick<Workspace, 'id' | 'name'>;

@Injectable()
export class BandsService {
  private readonly listeners: ((band: Band) => Promise<unknown>)[] = [];

  constructor(
    private readonly workspaces: WorkspacesRepository,
    private readonly db: Database,
  ) {}

  /** `listener` runs inside the transaction that deletes a band, while the band is still there. */
  onDisband(listener: (band: Band) => Promise<unknown>): void {
    this.listeners.push(listener);
  }

  async change(band: Workspace, changes: BandChanges): Promise<Workspace> {
    return { ...band, ...(await this.workspaces.changeBand(band.id, changes)) };
  }

  async remove(band: Workspace, typedName: string): Promise<void> {
    if (foldText(typedName) !== foldText(band.name))
      throw invalidField('name', 'That is not the band’s name');
    await this.disband(band);
  }

  disband(band: Band): Promise<void> {
    return this.db.transaction(async () => {
      for (const listener of this.listeners) await listener(band);
      await this.workspaces.removeBand(band.id);
    });
  }
}
