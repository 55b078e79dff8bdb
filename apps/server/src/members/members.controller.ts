import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { roleChangeSchema, rosterSchema, type RoleChange, type Workspace } from '@roomtone/core';
import { WORKSPACE } from '../access/resources';
import { Id, Me, Member, MyWorkspace, type Caller } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { MembersService } from './members.service';

@Controller('workspaces/:workspaceId')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('members')
  @Member(WORKSPACE)
  @Returns(rosterSchema)
  roster(@Id('workspaceId') workspaceId: string) {
    return this.members.roster(workspaceId);
  }

  @Patch('members/:userId')
  @Member(WORKSPACE, 'admin', 'owner')
  @ReturnsNothing()
  changeRole(
    @MyWorkspace() workspace: Workspace,
    @Id('userId') userId: string,
    @Body({ schema: roleChangeSchema }) { role }: RoleChange,
  ) {
    return this.members.changeRole(workspace, userId, role);
  }

  @Delete('members/:userId')
  @Member(WORKSPACE, 'admin', 'owner')
  @ReturnsNothing()
  remove(@MyWorkspace() workspace: Workspace, @Id('userId') userId: string) {
    return this.members.remove(workspace, userId);
  }

  @Post('leave')
  @Member(WORKSPACE)
  @ReturnsNothing()
  leave(@MyWorkspace() workspace: Workspace, @Me() me: Caller) {
    return this.members.remove(workspace, me.id);
  }
}
