import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module';
import { AvailabilityController } from './availability/availability.controller';
import { AvailabilityRepository } from './availability/availability.repository';
import { AvailabilityService } from './availability/availability.service';
import { PollsController } from './polls/polls.controller';
import { PollsRepository } from './polls/polls.repository';
import { PollsService } from './polls/polls.service';
import { RehearsalsController } from './rehearsals.controller';
import { RehearsalsRepository } from './rehearsals.repository';
import { RehearsalsService } from './rehearsals.service';

@Module({
  imports: [MembersModule],
  controllers: [RehearsalsController, PollsController, AvailabilityController],
  providers: [
    RehearsalsService,
    RehearsalsRepository,
    PollsService,
    PollsRepository,
    AvailabilityService,
    AvailabilityRepository,
  ],
})
export class RehearsalsModule {}
