import { Controller, Get, Post } from '@nestjs/common';
import { payoutOnboardingSchema, payoutsSchema, type Workspace } from '@roomtone/core';
import { VENUE } from '../../access/resources';
import { Id, Me, Member, MyWorkspace, type Caller } from '../../access/rules';
import { Returns } from '../../http/openapi';
import { PayoutsService } from './payouts.service';

@Controller('venues/:id/payouts')
export class PayoutsController {
  constructor(private readonly payouts: PayoutsService) {}

  @Get()
  @Member(VENUE)
  @Returns(payoutsSchema)
  check(@Id() venueId: string) {
    return this.payouts.check(venueId);
  }

  @Post('onboarding')
  @Member(VENUE, 'owner')
  @Returns(payoutOnboardingSchema)
  startOnboarding(@Id() _venueId: string, @MyWorkspace() venue: Workspace, @Me() me: Caller) {
    return this.payouts.startOnboarding(venue, me);
  }
}
