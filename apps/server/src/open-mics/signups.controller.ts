import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import {
  runningOrderSchema,
  signupSchema,
  walkInSchema,
  type RunningOrder,
  type WalkIn,
} from '@roomtone/core';
import { Id, Member } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { OPEN_MIC } from './open-mics.repository';
import { SignupsService } from './signups.service';

/** The host's hand on the list. */
@Controller('open-mics/:id')
export class SignupsController {
  constructor(private readonly signups: SignupsService) {}

  @Post('signups')
  @Member(OPEN_MIC)
  @Returns(signupSchema, 201)
  addWalkIn(@Id() id: string, @Body({ schema: walkInSchema }) walkIn: WalkIn) {
    return this.signups.addWalkIn(id, walkIn);
  }

  @Put('order')
  @Member(OPEN_MIC)
  @ReturnsNothing()
  reorder(@Id() id: string, @Body({ schema: runningOrderSchema }) { signupIds }: RunningOrder) {
    return this.signups.reorder(id, signupIds);
  }

  @Delete('signups/:signupId')
  @Member(OPEN_MIC)
  @ReturnsNothing()
  remove(@Id() id: string, @Id('signupId') signupId: string) {
    return this.signups.cancel(id, signupId, 'host');
  }
}
