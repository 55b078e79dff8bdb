import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  approvedRequestSchema,
  bookingRequestSchema,
  inboxRequestSchema,
  newBookingRequestSchema,
  pageSchema,
  requestApprovalSchema,
  requestDeclineSchema,
  requestsQuerySchema,
  type NewBookingRequest,
  type RequestApproval,
  type RequestDecline,
  type RequestsQuery,
} from '@roomtone/core';
import { BAND, VENUE, type Resource } from '../../access/resources';
import { Id, Me, Member, type Caller } from '../../access/rules';
import { sql } from '../../database/database';
import { Returns } from '../../http/openapi';
import { InboxService } from './inbox.service';
import { RequestsService } from './requests.service';

const BOOKING_REQUEST: Resource = {
  name: 'bookingRequest',
  holders: (id) => sql`SELECT unnest(ARRAY[venue_id, band_id]) FROM booking_requests WHERE id = ${id}`,
};

const ItsVenue = () => Member(BOOKING_REQUEST, 'owner', 'staff');
const ItsBand = () => Member(BOOKING_REQUEST, 'admin', 'member');

@Controller()
export class RequestsController {
  constructor(
    private readonly requests: RequestsService,
    private readonly inbox: InboxService,
  ) {}

  @Post('bands/:id/booking-requests')
  @Member(BAND)
  @Returns(bookingRequestSchema, 201)
  send(@Id() bandId: string, @Body({ schema: newBookingRequestSchema }) request: NewBookingRequest) {
    return this.requests.sendAsBand(bandId, request);
  }

  @Get('bands/:id/booking-requests')
  @Member(BAND)
  @Returns(pageSchema(bookingRequestSchema))
  listSent(@Id() bandId: string, @Query({ schema: requestsQuerySchema }) query: RequestsQuery) {
    return this.requests.list(bandId, query);
  }

  @Post('booking-requests/:id/withdraw')
  @ItsBand()
  @Returns(bookingRequestSchema)
  withdraw(@Id() id: string) {
    return this.requests.withdraw(id);
  }

  @Get('venues/:id/booking-requests')
  @Member(VENUE)
  @Returns(pageSchema(inboxRequestSchema))
  listReceived(@Id() venueId: string, @Query({ schema: requestsQuerySchema }) query: RequestsQuery) {
    return this.inbox.list(venueId, query);
  }

  @Get('booking-requests/:id')
  @ItsVenue()
  @Returns(inboxRequestSchema)
  read(@Id() id: string) {
    return this.inbox.read(id);
  }

  @Post('booking-requests/:id/approve')
  @ItsVenue()
  @Returns(approvedRequestSchema)
  approve(
    @Id() id: string,
    @Me() me: Caller,
    @Body({ schema: requestApprovalSchema }) approval: RequestApproval,
  ) {
    return this.inbox.approve(id, me, approval);
  }

  @Post('booking-requests/:id/decline')
  @ItsVenue()
  @Returns(bookingRequestSchema)
  decline(
    @Id() id: string,
    @Me() me: Caller,
    @Body({ schema: requestDeclineSchema }) { note }: RequestDecline,
  ) {
    return this.inbox.decline(id, me, note);
  }
}
