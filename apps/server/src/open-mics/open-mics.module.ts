import { Module } from '@nestjs/common';
import { WorkspacesModule } from '../workspaces/workspaces.module';
import { OpenMicsController } from './open-mics.controller';
import { OpenMicsRepository } from './open-mics.repository';
import { OpenMicsService } from './open-mics.service';
import { SignupPages } from './signup-pages';
import { SignupPagesController } from './signup-pages.controller';
import { SignupsController } from './signups.controller';
import { SignupsRepository } from './signups.repository';
import { SignupsService } from './signups.service';

@Module({
  imports: [WorkspacesModule],
  controllers: [OpenMicsController, SignupsController, SignupPagesController],
  providers: [OpenMicsService, OpenMicsRepository, SignupsService, SignupsRepository, SignupPages],
  exports: [OpenMicsService],
})
export class OpenMicsModule {}
