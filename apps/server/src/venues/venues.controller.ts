import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { dateRulesInputSchema, venueSchema, type DateRules } from '@roomtone/core';
import { VENUE } from '../access/resources';
import { Id, Me, Member, type Caller } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { VenuesService } from './venues.service';

@Controller('venues/:id')
export class VenuesController {
  constructor(private readonly venues: VenuesService) {}

  @Get()
  @Member(VENUE)
  @Returns(venueSchema)
  read(@Id() id: string) {
    return this.venues.read(id);
  }

  @Put('date-rules')
  @Member(VENUE, 'owner')
  @ReturnsNothing()
  saveRules(@Id() id: string, @Body({ schema: dateRulesInputSchema }) rules: DateRules) {
    return this.venues.saveRules(id, rules);
  }

  @Delete()
  @Member(VENUE, 'owner')
  @ReturnsNothing()
  remove(@Id() id: string, @Me() me: Caller) {
    return this.venues.remove(id, me.id);
  }
}
