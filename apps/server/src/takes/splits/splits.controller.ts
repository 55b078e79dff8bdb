import { Body, Controller, Get, Put } from '@nestjs/common';
import { recordingSchema, splitSchema, takeSchema, timeRangeSchema, type Split } from '@roomtone/core';
import { Id, Me, Member, type Caller } from '../../access/rules';
import { Returns } from '../../http/openapi';
import { TAKE } from '../resources';
import { SplitsService } from './splits.service';

@Controller('takes/:id')
export class SplitsController {
  constructor(private readonly splits: SplitsService) {}

  @Get('recording')
  @Member(TAKE)
  @Returns(recordingSchema)
  recording(@Me() me: Caller, @Id() id: string) {
    return this.splits.recordingOf(me.id, id);
  }

  @Get('suggested-splits')
  @Member(TAKE)
  @Returns(timeRangeSchema.array())
  suggest(@Id() id: string) {
    return this.splits.suggest(id);
  }

  @Put('splits')
  @Member(TAKE)
  @Returns(takeSchema.array())
  split(@Me() me: Caller, @Id() id: string, @Body({ schema: splitSchema }) split: Split) {
    return this.splits.split(me.id, id, split);
  }
}
