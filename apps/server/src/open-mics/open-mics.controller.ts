import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import {
  hostedOpenMicSchema,
  houseBandChoiceSchema,
  houseBandDateSchema,
  openMicInputSchema,
  openMicLockSchema,
  openMicQuerySchema,
  openMicSchema,
  pageSchema,
  qrCodeSchema,
  type OpenMicInput,
  type OpenMicLock,
  type OpenMicQuery,
} from '@roomtone/core';
import { BAND, VENUE } from '../access/resources';
import { Id, Me, Member, type Caller } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { OPEN_MIC } from './open-mics.repository';
import { OpenMicsService } from './open-mics.service';

@Controller()
export class OpenMicsController {
  constructor(private readonly openMics: OpenMicsService) {}

  @Get('venues/:venueId/open-mics')
  @Member(VENUE)
  @Returns(pageSchema(openMicSchema))
  list(@Id('venueId') venueId: string, @Query({ schema: openMicQuerySchema }) query: OpenMicQuery) {
    return this.openMics.listAt(venueId, query);
  }

  @Get('bands/:bandId/open-mics')
  @Member(BAND)
  @Returns(pageSchema(houseBandDateSchema))
  listBacked(@Id('bandId') bandId: string, @Query({ schema: openMicQuerySchema }) query: OpenMicQuery) {
    return this.openMics.listBackedBy(bandId, query);
  }

  @Get('venues/:venueId/house-bands')
  @Member(VENUE)
  @Returns(houseBandChoiceSchema.array())
  knownBands(@Me() me: Caller, @Id('venueId') venueId: string) {
    return this.openMics.knownBands(me.id, venueId);
  }

  @Post('venues/:venueId/open-mics')
  @Member(VENUE)
  @Returns(hostedOpenMicSchema, 201)
  add(
    @Me() me: Caller,
    @Id('venueId') venueId: string,
    @Body({ schema: openMicInputSchema }) night: OpenMicInput,
  ) {
    return this.openMics.add(me.id, venueId, night);
  }

  @Get('open-mics/:id')
  @Member(OPEN_MIC)
  @Returns(hostedOpenMicSchema)
  get(@Id() id: string) {
    return this.openMics.get(id);
  }

  @Get('open-mics/:id/qr-code')
  @Member(OPEN_MIC)
  @Returns(qrCodeSchema)
  qrCode(@Id() id: string) {
    return this.openMics.qrCode(id);
  }

  @Put('open-mics/:id')
  @Member(OPEN_MIC)
  @Returns(hostedOpenMicSchema)
  update(@Me() me: Caller, @Id() id: string, @Body({ schema: openMicInputSchema }) night: OpenMicInput) {
    return this.openMics.update(me.id, id, night);
  }

  @Put('open-mics/:id/lock')
  @Member(OPEN_MIC)
  @ReturnsNothing()
  setLocked(@Id() id: string, @Body({ schema: openMicLockSchema }) { locked }: OpenMicLock) {
    return this.openMics.setLocked(id, locked);
  }

  @Post('open-mics/:id/next-week')
  @Member(OPEN_MIC)
  @Returns(hostedOpenMicSchema, 201)
  copyToNextWeek(@Me() me: Caller, @Id() id: string) {
    return this.openMics.copyToNextWeek(me.id, id);
  }

  @Delete('open-mics/:id')
  @Member(OPEN_MIC)
  @ReturnsNothing()
  remove(@Me() me: Caller, @Id() id: string) {
    return this.openMics.remove(me.id, id);
  }
}
