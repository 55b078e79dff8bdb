import { Body, Controller, Delete, Patch, Post, Put } from '@nestjs/common';
import {
  advanceChangesSchema,
  advanceDeliverySchema,
  guestFieldsSchema,
  guestSchema,
  type AdvanceChanges,
  type AdvanceDelivery,
  type GuestFields,
  type Workspace,
} from '@roomtone/core';
import { Id, Me, Member, MyWorkspace, type Caller } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { ACT } from '../resources';
import { AdvanceSender } from './advance-sender';
import { AdvancesService } from './advances.service';

@Controller('acts/:id')
export class AdvancesController {
  constructor(
    private readonly advances: AdvancesService,
    private readonly sender: AdvanceSender,
  ) {}

  @Patch('advance')
  @Member(ACT)
  @ReturnsNothing()
  change(
    @Id() actId: string,
    @MyWorkspace() writer: Workspace,
    @Body({ schema: advanceChangesSchema }) changes: AdvanceChanges,
  ) {
    return this.advances.change(actId, writer.id, changes);
  }

  @Post('advance/send')
  @Member(ACT)
  @ReturnsNothing()
  send(
    @Id() actId: string,
    @Me() me: Caller,
    @Body({ schema: advanceDeliverySchema }) delivery: AdvanceDelivery,
  ) {
    return this.sender.send(actId, me, delivery);
  }

  @Put('photos/:pictureId')
  @Member(ACT)
  @ReturnsNothing()
  addPhoto(@Id() actId: string, @Id('pictureId') pictureId: string, @MyWorkspace() writer: Workspace) {
    return this.advances.addPhoto(actId, writer.id, pictureId);
  }

  @Post('guests')
  @Member(ACT)
  @Returns(guestSchema, 201)
  addGuest(@Id() actId: string, @Body({ schema: guestFieldsSchema }) guest: GuestFields) {
    return this.advances.addGuest(actId, guest);
  }

  @Put('guests/:guestId')
  @Member(ACT)
  @Returns(guestSchema)
  changeGuest(
    @Id() actId: string,
    @Id('guestId') guestId: string,
    @Body({ schema: guestFieldsSchema }) guest: GuestFields,
  ) {
    return this.advances.changeGuest(actId, guestId, guest);
  }

  @Delete('guests/:guestId')
  @Member(ACT)
  @ReturnsNothing()
  removeGuest(@Id() actId: string, @Id('guestId') guestId: string) {
    return this.advances.removeGuest(actId, guestId);
  }
}
