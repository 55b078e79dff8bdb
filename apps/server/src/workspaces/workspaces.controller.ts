import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import {
  bandChangesSchema,
  bandDeletionSchema,
  newBandSchema,
  newVenueSchema,
  workspaceSchema,
  type BandChanges,
  type BandDeletion,
  type NewBand,
  type NewVenue,
  type Workspace,
} from '@roomtone/core';
import { BAND } from '../access/resources';
import { Me, Member, MyWorkspace, SignedIn, type Caller } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { BandsService } from './bands.service';
import { WorkspacesRepository } from './workspaces.repository';

@Controller()
export class WorkspacesController {
  constructor(
    private readonly workspaces: WorkspacesRepository,
    private readonly bands: BandsService,
  ) {}

  @Get('workspaces')
  @SignedIn()
  @Returns(workspaceSchema.array())
  list(@Me() me: Caller) {
    return this.workspaces.listOf(me.id);
  }

  @Post('bands')
  @SignedIn()
  @Returns(workspaceSchema, 201)
  createBand(@Me() me: Caller, @Body({ schema: newBandSchema }) band: NewBand) {
    return this.workspaces.addBand(me.id, band);
  }

  @Patch('bands/:bandId')
  @Member(BAND, 'admin')
  @Returns(workspaceSchema)
  changeBand(@MyWorkspace() band: Workspace, @Body({ schema: bandChangesSchema }) changes: BandChanges) {
    return this.bands.change(band, changes);
  }

  @Delete('bands/:bandId')
  @Member(BAND, 'admin')
  @ReturnsNothing()
  deleteBand(@MyWorkspace() band: Workspace, @Body({ schema: bandDeletionSchema }) { name }: BandDeletion) {
    return this.bands.remove(band, name);
  }

  @Post('venues')
  @SignedIn()
  @Returns(workspaceSchema, 201)
  createVenue(@Me() me: Caller, @Body({ schema: newVenueSchema }) venue: NewVenue) {
    return this.workspaces.addVenue(me.id, venue);
  }
}
