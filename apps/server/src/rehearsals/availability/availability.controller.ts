import { Body, Controller, Get, Patch } from '@nestjs/common';
import {
  daysAwayChangeSchema,
  memberAvailabilitySchema,
  type DaysAwayChange,
  type Workspace,
} from '@roomtone/core';
import { BAND } from '../../access/resources';
import { Me, Member, MyWorkspace, type Caller } from '../../access/rules';
import { Returns } from '../../http/openapi';
import { AvailabilityService } from './availability.service';

@Controller('bands/:bandId/availability')
export class AvailabilityController {
  constructor(private readonly availability: AvailabilityService) {}

  @Get()
  @Member(BAND)
  @Returns(memberAvailabilitySchema.array())
  list(@MyWorkspace() band: Workspace) {
    return this.availability.fromToday(band);
  }

  @Patch()
  @Member(BAND)
  @Returns(memberAvailabilitySchema.array())
  changeMine(
    @Me() me: Caller,
    @MyWorkspace() band: Workspace,
    @Body({ schema: daysAwayChangeSchema }) change: DaysAwayChange,
  ) {
    return this.availability.change(me.id, band, change);
  }
}
