import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import {
  calendarMonthSchema,
  calendarNightSchema,
  daySchema,
  nightClosingSchema,
  type NightClosing,
} from '@roomtone/core';
import { VENUE } from '../../access/resources';
import { Id, Member } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { CalendarService } from './calendar.service';

@Controller('venues/:id/calendar')
export class CalendarController {
  constructor(private readonly calendar: CalendarService) {}

  @Get()
  @Member(VENUE)
  @Returns(calendarNightSchema.array())
  month(@Id() id: string, @Query('month', { schema: calendarMonthSchema }) month: string) {
    return this.calendar.month(id, month);
  }

  @Put(':day')
  @Member(VENUE)
  @ReturnsNothing()
  setClosed(
    @Id() id: string,
    @Param('day', { schema: daySchema }) day: string,
    @Body({ schema: nightClosingSchema }) { closed }: NightClosing,
  ) {
    return this.calendar.setClosed(id, day, closed);
  }
}
