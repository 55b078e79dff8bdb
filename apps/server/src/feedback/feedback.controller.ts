import { Body, Controller, Post } from '@nestjs/common';
import { newFeedbackSchema, type NewFeedback } from '@roomtone/core';
import { Me, SignedIn, type Caller } from '../access/rules';
import { ReturnsNothing } from '../http/openapi';
import { FeedbackService } from './feedback.service';

@Controller('feedback')
export class FeedbackController {
  constructor(private readonly feedback: FeedbackService) {}

  @Post()
  @SignedIn()
  @ReturnsNothing()
  send(@Me() me: Caller, @Body({ schema: newFeedbackSchema }) { text }: NewFeedback) {
    return this.feedback.add(me.id, text);
  }
}
