import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import {
  newInviteSchema,
  receivedInviteSchema,
  sentInviteSchema,
  workspaceSchema,
  type NewInvite,
  type Workspace,
} from '@roomtone/core';
import { WORKSPACE, type Resource } from '../access/resources';
import { Id, Me, Member, MyWorkspace, SignedIn, type Caller } from '../access/rules';
import { sql } from '../database/database';
import { Returns, ReturnsNothing } from '../http/openapi';
import { InvitesService } from './invites.service';

const INVITE: Resource = {
  name: 'invite',
  holders: (id) => sql`SELECT workspace_id FROM invites WHERE id = ${id}`,
};

@Controller()
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Post('workspaces/:workspaceId/invites')
  @Member(WORKSPACE, 'admin', 'owner')
  @Returns(sentInviteSchema, 201)
  send(
    @Me() me: Caller,
    @MyWorkspace() workspace: Workspace,
    @Body({ schema: newInviteSchema }) invite: NewInvite,
  ) {
    return this.invites.send(me, workspace, invite);
  }

  @Post('invites/:id/resend')
  @Member(INVITE, 'admin', 'owner')
  @Returns(sentInviteSchema)
  resend(@Me() me: Caller, @MyWorkspace() workspace: Workspace, @Id() id: string) {
    return this.invites.resend(me, workspace, id);
  }

  @Delete('invites/:id')
  @Member(INVITE, 'admin', 'owner')
  @ReturnsNothing()
  revoke(@Id() id: string) {
    return this.invites.revoke(id);
  }

  @Get('me/invites')
  @SignedIn()
  @Returns(receivedInviteSchema.array())
  received(@Me() me: Caller) {
    return this.invites.received(me);
  }

  @Post('me/invites/:id/accept')
  @SignedIn()
  @Returns(workspaceSchema)
  accept(@Me() me: Caller, @Id() id: string) {
    return this.invites.accept(me, id);
  }

  @Post('me/invites/:id/decline')
  @SignedIn()
  @ReturnsNothing()
  decline(@Me() me: Caller, @Id() id: string) {
    return this.invites.decline(me, id);
  }
}
