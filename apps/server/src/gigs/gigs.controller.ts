import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import {
  gigChangesSchema,
  gigQuerySchema,
  gigSchema,
  gigSummarySchema,
  newBandGigSchema,
  newVenueGigSchema,
  pageSchema,
  type GigChanges,
  type GigQuery,
  type NewBandGig,
  type NewVenueGig,
  type Workspace,
} from '@roomtone/core';
import { BAND, VENUE, WORKSPACE } from '../access/resources';
import { Id, Me, Member, MyWorkspace, MyWorkspaces, type Caller } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { GigViewService } from './gig-view.service';
import { GigsService } from './gigs.service';
import { GIG, HOSTED_GIG } from './resources';

@Controller()
export class GigsController {
  constructor(
    private readonly gigs: GigsService,
    private readonly view: GigViewService,
  ) {}

  @Get('workspaces/:workspaceId/gigs')
  @Member(WORKSPACE)
  @Returns(pageSchema(gigSummarySchema))
  list(@MyWorkspace() workspace: Workspace, @Query({ schema: gigQuerySchema }) query: GigQuery) {
    return this.gigs.listOf(workspace, query);
  }

  @Post('venues/:venueId/gigs')
  @Member(VENUE)
  @Returns(gigSchema, 201)
  async create(@MyWorkspace() venue: Workspace, @Body({ schema: newVenueGigSchema }) gig: NewVenueGig) {
    return this.view.seenFrom([venue], await this.gigs.create(venue.id, gig));
  }

  @Post('bands/:bandId/gigs')
  @Member(BAND)
  @Returns(gigSchema, 201)
  async createOwn(@MyWorkspace() band: Workspace, @Body({ schema: newBandGigSchema }) gig: NewBandGig) {
    return this.view.seenFrom([band], await this.gigs.createOwn(band, gig));
  }

  @Get('gigs/:id')
  @Member(GIG)
  @Returns(gigSchema)
  show(@Id() id: string, @MyWorkspaces() sides: Workspace[]) {
    return this.view.seenFrom(sides, id);
  }

  @Patch('gigs/:id')
  @Member(HOSTED_GIG)
  @ReturnsNothing()
  change(@Id() id: string, @Me() me: Caller, @Body({ schema: gigChangesSchema }) changes: GigChanges) {
    return this.gigs.change(id, changes, me.id);
  }

  @Delete('gigs/:id')
  @Member(HOSTED_GIG)
  @ReturnsNothing()
  remove(@Id() id: string) {
    return this.gigs.removeOwn(id);
  }
}
