import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { daySchema, type Day, type Workspace } from '@roomtone/core';
import type { Response } from 'express';
import { BAND } from '../../access/resources';
import { Id, Member, MyWorkspace, Public } from '../../access/rules';
import { signedQuerySchema, type SignedQuery } from '../../common/signer';
import { TAKE } from '../resources';
import { DownloadsService } from './downloads.service';
import { streamParamsSchema, type StreamParams } from './stream-path';

@Controller()
export class DownloadsController {
  constructor(private readonly downloads: DownloadsService) {}

  @Get('streams/:recordingId/:listenerId/:span.mp3')
  @Public()
  @ApiProduces('audio/mpeg')
  stream(
    @Param({ schema: streamParamsSchema }) params: StreamParams,
    @Query({ schema: signedQuerySchema }) query: SignedQuery,
    @Res() response: Response,
  ) {
    return this.downloads.stream(params, query, response);
  }

  @Get('takes/:id/mp3')
  @Member(TAKE)
  @ApiProduces('audio/mpeg')
  downloadTake(@MyWorkspace() band: Workspace, @Id() id: string, @Res() response: Response) {
    return this.downloads.downloadTake(band, id, response);
  }

  @Get('bands/:bandId/sessions/:date/zip')
  @Member(BAND)
  @ApiProduces('application/zip')
  downloadSession(
    @MyWorkspace() band: Workspace,
    @Param('date', { schema: daySchema }) date: Day,
    @Res() response: Response,
  ) {
    return this.downloads.downloadSession(band, date, response);
  }
}
