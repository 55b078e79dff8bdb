import { Body, Controller, Delete, Patch, Post, Put } from '@nestjs/common';
import {
  actChangesSchema,
  actFieldsSchema,
  billOrderSchema,
  type ActChanges,
  type ActFields,
  type BillOrder,
  type Workspace,
} from '@roomtone/core';
import { Id, Me, Member, MyWorkspace, type Caller } from '../../access/rules';
import { ReturnsNothing } from '../../http/openapi';
import { GigsService } from '../gigs.service';
import { HOSTED_GIG } from '../resources';
import { BillService } from './bill.service';

@Controller('gigs/:id/bill')
export class BillController {
  constructor(
    private readonly gigs: GigsService,
    private readonly bill: BillService,
  ) {}

  @Post()
  @Member(HOSTED_GIG)
  @ReturnsNothing()
  add(@Id() gigId: string, @Body({ schema: actFieldsSchema }) act: ActFields) {
    return this.gigs.addAct(gigId, act);
  }

  @Put()
  @Member(HOSTED_GIG)
  @ReturnsNothing()
  reorder(
    @Id() gigId: string,
    @MyWorkspace() host: Workspace,
    @Body({ schema: billOrderSchema }) { actIds }: BillOrder,
  ) {
    return this.bill.reorder(gigId, host.id, actIds);
  }

  @Patch(':actId')
  @Member(HOSTED_GIG)
  @ReturnsNothing()
  change(
    @Id() gigId: string,
    @Id('actId') actId: string,
    @Body({ schema: actChangesSchema }) changes: ActChanges,
  ) {
    return this.bill.change(gigId, actId, changes);
  }

  @Delete(':actId')
  @Member(HOSTED_GIG)
  @ReturnsNothing()
  remove(@Id() gigId: string, @Id('actId') actId: string, @Me() me: Caller) {
    return this.bill.remove(gigId, actId, me.id);
  }
}
