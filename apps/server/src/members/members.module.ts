import { Module } from '@nestjs/common';
import { InvitesController } from './invites.controller';
import { InvitesRepository } from './invites.repository';
import { InvitesService } from './invites.service';
import { MembersController } from './members.controller';
import { MembersRepository } from './members.repository';
import { MembersService } from './members.service';

@Module({
  controllers: [MembersController, InvitesController],
  providers: [MembersService, MembersRepository, InvitesService, InvitesRepository],
  exports: [MembersRepository],
})
export class MembersModule {}
