import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  pageSchema,
  performanceSchema,
  playStatsSchema,
  type PageQuery,
  type Workspace,
} from '@roomtone/core';
import { SONG } from '../../access/resources';
import { Id, Member, MyWorkspace } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { ACT } from '../resources';
import { GigSetsService } from './gig-sets.service';
import { PerformancesRepository } from './performances.repository';

@Controller()
export class HistoryController {
  constructor(
    private readonly sets: GigSetsService,
    private readonly performances: PerformancesRepository,
  ) {}

  @Put('acts/:id/sets/:setId')
  @Member(ACT)
  @ReturnsNothing()
  attach(@Id() actId: string, @Id('setId') setId: string, @MyWorkspace() band: Workspace) {
    return this.sets.attach(actId, band.id, setId);
  }

  @Delete('acts/:id/sets/:setId')
  @Member(ACT)
  @ReturnsNothing()
  detach(@Id() actId: string, @Id('setId') setId: string) {
    return this.sets.detach(actId, setId);
  }

  @Get('songs/:id/play-stats')
  @Member(SONG)
  @Returns(playStatsSchema)
  stats(@Id() songId: string) {
    return this.performances.statsOf(songId);
  }

  @Get('songs/:id/performances')
  @Member(SONG)
  @Returns(pageSchema(performanceSchema))
  list(@Id() songId: string, @Query({ schema: pageQuerySchema }) query: PageQuery) {
    return this.performances.listOf(songId, query);
  }
}
