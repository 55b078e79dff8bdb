import { Controller, Get, Query } from '@nestjs/common';
import { LINK_EXPIRED, SIGN_IN_LINK_MINUTES } from '@roomtone/core';
import { z } from 'zod';
import { Public } from '../access/rules';
import { render, WebPage } from '../http/views';
import { Settings } from '../settings';
import { AuthService } from './auth.service';

const appPathSchema = z
  .string()
  .regex(/^([a-z][\w/?=&-]{0,300})?$/, 'That link is damaged')
  .default('');

/** The web pages that links in e-mails lead to. Opening one changes nothing, as mail scanners open them too. */
@Controller()
export class AppLinksController {
  constructor(
    private readonly auth: AuthService,
    private readonly settings: Settings,
  ) {}

  @Get('sign-in')
  @Public()
  @WebPage()
  async signIn(@Query('token', { schema: z.string().max(200).default('') }) token: string) {
    if (!(await this.auth.isLinkLive(token))) {
      return this.doorway(
        '',
        LINK_EXPIRED,
        `A sign-in link works once, for ${SIGN_IN_LINK_MINUTES} minutes.`,
      );
    }
    return this.doorway(
      `sign-in?token=${encodeURIComponent(token)}`,
      'You’re one tap away',
      'Is Roomtone on another device? Type the code from the e-mail there instead.',
    );
  }

  @Get('open')
  @Public()
  @WebPage()
  open(@Query('to', { schema: appPathSchema }) path: string) {
    return this.doorway(path, 'Carry on in the app', 'Open this page on the phone that has Roomtone.');
  }

  private doorway(path: string, heading: string, text: string) {
    return render('message', {
      heading,
      text,
      action: { label: 'Open Roomtone', url: this.settings.appUrl + path },
    });
  }
}
