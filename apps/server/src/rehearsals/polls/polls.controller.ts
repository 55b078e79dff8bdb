import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import {
  ballotSchema,
  newPollSchema,
  pageSchema,
  pollSchema,
  pollSummarySchema,
  rehearsalSchema,
  scheduleQuerySchema,
  slotChoiceSchema,
  waitingPollSchema,
  type Ballot,
  type NewPoll,
  type ScheduleQuery,
  type SlotChoice,
  type Workspace,
} from '@roomtone/core';
import { BAND, heldBy } from '../../access/resources';
import { Id, Me, Member, MyWorkspace, SignedIn, type Caller } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { PollsService } from './polls.service';

const POLL = heldBy('poll', 'polls', 'band_id');

@Controller()
export class PollsController {
  constructor(private readonly polls: PollsService) {}

  @Get('me/waiting-polls')
  @SignedIn()
  @Returns(waitingPollSchema.array())
  waiting(@Me() me: Caller) {
    return this.polls.waitingFor(me);
  }

  @Get('bands/:bandId/polls')
  @Member(BAND)
  @Returns(pageSchema(pollSummarySchema))
  list(@Id('bandId') bandId: string, @Query({ schema: scheduleQuerySchema }) query: ScheduleQuery) {
    return this.polls.list(bandId, query);
  }

  @Post('bands/:bandId/polls')
  @Member(BAND)
  @Returns(pollSchema, 201)
  create(@Me() me: Caller, @MyWorkspace() band: Workspace, @Body({ schema: newPollSchema }) poll: NewPoll) {
    return this.polls.create(me, band, poll);
  }

  @Get('polls/:id')
  @Member(POLL)
  @Returns(pollSchema)
  get(@MyWorkspace() band: Workspace, @Id() id: string) {
    return this.polls.get(band, id);
  }

  @Put('polls/:id/votes')
  @Member(POLL)
  @Returns(pollSchema)
  vote(
    @Me() me: Caller,
    @MyWorkspace() band: Workspace,
    @Id() id: string,
    @Body({ schema: ballotSchema }) ballot: Ballot,
  ) {
    return this.polls.vote(me, band, id, ballot);
  }

  @Post('polls/:id/confirm')
  @Member(POLL, 'admin')
  @Returns(rehearsalSchema, 201)
  confirm(
    @MyWorkspace() band: Workspace,
    @Id() id: string,
    @Body({ schema: slotChoiceSchema }) { slotId }: SlotChoice,
  ) {
    return this.polls.confirm(band, id, slotId);
  }

  @Delete('polls/:id')
  @Member(POLL)
  @ReturnsNothing()
  remove(@Me() me: Caller, @MyWorkspace() band: Workspace, @Id() id: string) {
    return this.polls.remove(me, band, id);
  }
}
