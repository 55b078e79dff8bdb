import { Body, Controller, Get, Put } from '@nestjs/common';
import {
  gigTicketsSchema,
  ticketPageDraftSchema,
  ticketSetupSchema,
  type TicketPageDraft,
  type Workspace,
} from '@roomtone/core';
import { Id, Member, MyWorkspace, MyWorkspaces } from '../../access/rules';
import { GIG } from '../../gigs/resources';
import { Returns } from '../../http/openapi';
import { VENUE_GIG } from '../resources';
import { TicketPagesService } from './ticket-pages.service';

@Controller('gigs/:id')
export class TicketPagesController {
  constructor(private readonly pages: TicketPagesService) {}

  @Get('tickets')
  @Member(GIG)
  @Returns(gigTicketsSchema)
  glance(@Id() gigId: string, @MyWorkspaces() mine: Workspace[]) {
    return this.pages.glance(gigId, mine);
  }

  @Get('ticket-page')
  @Member(VENUE_GIG)
  @Returns(ticketSetupSchema)
  setup(@Id() gigId: string) {
    return this.pages.setupOf(gigId);
  }

  @Put('ticket-page')
  @Member(VENUE_GIG)
  @Returns(ticketSetupSchema)
  save(
    @Id() gigId: string,
    @MyWorkspace() venue: Workspace,
    @Body({ schema: ticketPageDraftSchema }) draft: TicketPageDraft,
  ) {
    return this.pages.save(gigId, venue.id, draft);
  }
}
