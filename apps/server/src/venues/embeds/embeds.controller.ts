import { Body, Controller, Get, Ip, Post, Query, Res } from '@nestjs/common';
import { calendarMonthSchema } from '@roomtone/core';
import type { Response } from 'express';
import { Id, Public } from '../../access/rules';
import { postedFormSchema, type PostedForm } from '../../http/posted-form';
import { WebPage } from '../../http/views';
import { BookingForm } from './booking-form';
import { EventCalendar } from './event-calendar';

/** Any site may frame these. They hold no session, so a hostile frame gains nothing. */
const Embed = () => WebPage({ 'frame-ancestors': '*' });

@Controller('embed/:id')
export class EmbedsController {
  constructor(
    private readonly form: BookingForm,
    private readonly events: EventCalendar,
  ) {}

  @Get('booking')
  @Public()
  @Embed()
  bookingForm(@Id() venueId: string) {
    return this.form.show(venueId);
  }

  @Post('booking')
  @Public()
  @Embed()
  async book(
    @Id() venueId: string,
    @Body({ schema: postedFormSchema }) typed: PostedForm,
    @Ip() client: string,
    @Res({ passthrough: true }) response: Response,
  ) {
    const { status, page } = await this.form.submit(venueId, typed, client);
    response.status(status);
    return page;
  }

  @Get('calendar')
  @Public()
  @Embed()
  calendar(
    @Id() venueId: string,
    @Query('month', { schema: calendarMonthSchema.optional() }) month?: string,
  ) {
    return this.events.show(venueId, month);
  }
}
