import { Controller, Delete, Get, Post, Query } from '@nestjs/common';
import {
  buyerQuerySchema,
  doorCountSchema,
  doorEntrySchema,
  pageSchema,
  type BuyerQuery,
} from '@roomtone/core';
import { Id, Member } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { WebPage } from '../../http/views';
import { VENUE_GIG } from '../resources';
import { DoorService } from './door.service';

@Controller('gigs/:id/door')
export class DoorController {
  constructor(private readonly door: DoorService) {}

  @Get()
  @Member(VENUE_GIG)
  @Returns(pageSchema(doorEntrySchema))
  list(@Id() gigId: string, @Query({ schema: buyerQuerySchema }) query: BuyerQuery) {
    return this.door.list(gigId, query);
  }

  @Get('count')
  @Member(VENUE_GIG)
  @Returns(doorCountSchema)
  count(@Id() gigId: string) {
    return this.door.count(gigId);
  }

  @Get('printable')
  @Member(VENUE_GIG)
  @WebPage({ 'style-src': "'unsafe-inline'" })
  printable(@Id() gigId: string) {
    return this.door.printable(gigId);
  }

  @Post(':entryId/check-in')
  @Member(VENUE_GIG)
  @Returns(doorEntrySchema)
  checkIn(@Id() gigId: string, @Id('entryId') entryId: string) {
    return this.door.checkIn(gigId, entryId);
  }

  @Delete(':entryId/check-in')
  @Member(VENUE_GIG)
  @ReturnsNothing()
  undoCheckIn(@Id() gigId: string, @Id('entryId') entryId: string) {
    return this.door.undoCheckIn(gigId, entryId);
  }
}
