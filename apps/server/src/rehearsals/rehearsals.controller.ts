import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import {
  pageSchema,
  rehearsalPlanSchema,
  rehearsalSchema,
  scheduleQuerySchema,
  type RehearsalPlan,
  type ScheduleQuery,
  type Workspace,
} from '@roomtone/core';
import { BAND, REHEARSAL } from '../access/resources';
import { Id, Member, MyWorkspace } from '../access/rules';
import { Returns } from '../http/openapi';
import { RehearsalsService } from './rehearsals.service';

@Controller()
export class RehearsalsController {
  constructor(private readonly rehearsals: RehearsalsService) {}

  @Get('bands/:bandId/rehearsals')
  @Member(BAND)
  @Returns(pageSchema(rehearsalSchema))
  list(@Id('bandId') bandId: string, @Query({ schema: scheduleQuerySchema }) query: ScheduleQuery) {
    return this.rehearsals.list(bandId, query);
  }

  @Post('bands/:bandId/rehearsals')
  @Member(BAND, 'admin')
  @Returns(rehearsalSchema, 201)
  add(@MyWorkspace() band: Workspace, @Body({ schema: rehearsalPlanSchema }) plan: RehearsalPlan) {
    return this.rehearsals.add(band, plan);
  }

  @Get('rehearsals/:id')
  @Member(REHEARSAL)
  @Returns(rehearsalSchema)
  get(@Id() id: string) {
    return this.rehearsals.get(id);
  }

  @Put('rehearsals/:id')
  @Member(REHEARSAL, 'admin')
  @Returns(rehearsalSchema)
  change(
    @MyWorkspace() band: Workspace,
    @Id() id: string,
    @Body({ schema: rehearsalPlanSchema }) plan: RehearsalPlan,
  ) {
    return this.rehearsals.change(band, id, plan);
  }

  @Post('rehearsals/:id/cancel')
  @Member(REHEARSAL, 'admin')
  @Returns(rehearsalSchema)
  cancel(@MyWorkspace() band: Workspace, @Id() id: string) {
    return this.rehearsals.cancel(band, id);
  }
}
