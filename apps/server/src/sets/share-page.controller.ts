import { createHash } from 'node:crypto';
import { Controller, Get, Header, HttpStatus, Param, Res } from '@nestjs/common';
import { CHART_CSS, NO_LONGER_SHARED } from '@roomtone/core';
import type { Response } from 'express';
import { z } from 'zod';
import { Public } from '../access/rules';
import { render, WebPage } from '../http/views';
import { SharePageService } from './share-page.service';

/** The chart's styles are shared with the PDF, so they stand in the page and its policy names them. */
const CHART_STYLES = `'sha256-${createHash('sha256').update(CHART_CSS).digest('base64')}'`;

@Controller()
export class SharePageController {
  constructor(private readonly sharePages: SharePageService) {}

  @Get('s/:token')
  @Public()
  @WebPage({ 'style-src': `'self' ${CHART_STYLES}` })
  @Header('X-Robots-Tag', 'noindex, nofollow')
  async show(
    @Param('token', { schema: z.string() }) token: string,
    @Res({ passthrough: true }) response: Response,
  ) {
    const page = await this.sharePages.find(token);
    if (page) return render('shared-set', { ...page, chartCss: CHART_CSS });
    response.status(HttpStatus.GONE);
    return render('message', {
      heading: NO_LONGER_SHARED,
      text: 'Ask the band for a new link to this set list.',
    });
  }
}
