import { Injectable } from '@nestjs/common';
import { foldText, type BandChanges, type Workspace } from '@roomtone/core';
import { invalidField } from '../http/errors';
import { WorkspacesRepository } from './workspaces.repository';

@Injectable()
export class BandsService {
  constructor(private readonly workspaces: WorkspacesRepository) {}

  async change(band: Workspace, changes: BandChanges): Promise<Workspace> {
    return { ...band, ...(await this.workspaces.changeBand(band.id, changes)) };
  }

  async remove(band: Workspace, typedName: string): Promise<void> {
    if (foldText(typedName) !== foldText(band.name))
      throw invalidField('name', 'That is not the band’s name');
    await this.workspaces.removeBand(band.id);
  }
}
