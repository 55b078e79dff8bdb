import { Module } from '@nestjs/common';
import { BandsService } from './bands.service';
import { TimeZonesController } from './time-zones.controller';
import { WorkspacesController } from './workspaces.controller';
import { WorkspacesRepository } from './workspaces.repository';

@Module({
  controllers: [WorkspacesController, TimeZonesController],
  providers: [BandsService, WorkspacesRepository],
  exports: [BandsService, WorkspacesRepository],
})
export class WorkspacesModule {}
