import { Body, Controller, Get, Post } from '@nestjs/common';
import { newBandSchema, newVenueSchema, workspaceSchema, type NewBand, type NewVenue } from '@roomtone/core';
import { Me, SignedIn, type Caller } from '../access/rules';
import { Returns } from '../http/openapi';
import { WorkspacesRepository } from './workspaces.repository';

@Controller()
export class WorkspacesController {
  constructor(private readonly workspaces: WorkspacesRepository) {}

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

  @Post('venues')
  @SignedIn()
  @Returns(workspaceSchema, 201)
  createVenue(@Me() me: Caller, @Body({ schema: newVenueSchema }) venue: NewVenue) {
    return this.workspaces.addVenue(me.id, venue);
  }
}
