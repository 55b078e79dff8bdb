import { Body, Controller, Get, HttpStatus, Ip, Post, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { Id, Public } from '../access/rules';
import { postedFormSchema, type PostedForm } from '../http/posted-form';
import { WebPage } from '../http/views';
import { SignupPages } from './signup-pages';

const CancelKey = () => Query('key', { schema: z.string().max(100).default('') });

@Controller('open-mic/:id')
export class SignupPagesController {
  constructor(private readonly pages: SignupPages) {}

  @Get()
  @Public()
  @WebPage()
  form(@Id() id: string) {
    return this.pages.form(id);
  }

  @Post()
  @Public()
  @WebPage()
  async submit(
    @Id() id: string,
    @Body({ schema: postedFormSchema }) posted: PostedForm,
    @Ip() network: string,
    @Res() response: Response,
  ) {
    const outcome = await this.pages.submit(id, posted, network);
    if ('slotPath' in outcome) response.redirect(HttpStatus.SEE_OTHER, outcome.slotPath);
    else response.status(outcome.status).send(outcome.page);
  }

  @Get('signups/:signupId')
  @Public()
  @WebPage()
  slot(@Id() id: string, @Id('signupId') signupId: string) {
    return this.pages.slot(id, signupId);
  }

  /** Opening this cancels nothing, as mail scanners open links too. */
  @Get('signups/:signupId/cancel')
  @Public()
  @WebPage()
  offerToCancel(@Id() id: string, @Id('signupId') signupId: string, @CancelKey() key: string) {
    return this.pages.slot(id, signupId, key);
  }

  @Post('signups/:signupId/cancel')
  @Public()
  @WebPage()
  cancel(@Id() id: string, @Id('signupId') signupId: string, @CancelKey() key: string) {
    return this.pages.cancel(id, signupId, key);
  }
}
