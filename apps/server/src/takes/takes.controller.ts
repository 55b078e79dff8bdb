import { Body, Controller, Delete, Get, Patch, Post, Query, UploadedFile } from '@nestjs/common';
import {
  AUDIO_TOO_LARGE,
  MAX_AUDIO_BYTES,
  pageSchema,
  sessionQuerySchema,
  takeChangesSchema,
  takeSchema,
  takeSessionSchema,
  takeUploadSchema,
  type SessionQuery,
  type TakeChanges,
  type TakeUpload,
} from '@roomtone/core';
import { BAND } from '../access/resources';
import { Id, Me, Member, SignedIn, type Caller } from '../access/rules';
import { FileUpload } from '../http/file-upload';
import { Returns, ReturnsNothing } from '../http/openapi';
import { TAKE } from './resources';
import { TakesService } from './takes.service';
import { UploadsService } from './uploads/uploads.service';

@Controller()
export class TakesController {
  constructor(
    private readonly takes: TakesService,
    private readonly uploads: UploadsService,
  ) {}

  @Post('takes')
  @SignedIn()
  @FileUpload({ maxBytes: MAX_AUDIO_BYTES, tooLarge: AUDIO_TOO_LARGE })
  @Returns(takeSchema, 201)
  upload(
    @Me() me: Caller,
    @Body({ schema: takeUploadSchema }) upload: TakeUpload,
    @UploadedFile() file: Express.Multer.File,
  ) {
    return this.uploads.receive(me.id, upload, file);
  }

  @Get('bands/:bandId/sessions')
  @Member(BAND)
  @Returns(pageSchema(takeSessionSchema))
  listSessions(
    @Me() me: Caller,
    @Id('bandId') bandId: string,
    @Query({ schema: sessionQuerySchema }) query: SessionQuery,
  ) {
    return this.takes.listSessions(me.id, bandId, query);
  }

  @Get('takes/:id')
  @Member(TAKE)
  @Returns(takeSchema)
  get(@Me() me: Caller, @Id() id: string) {
    return this.takes.get(me.id, id);
  }

  @Patch('takes/:id')
  @Member(TAKE)
  @Returns(takeSchema)
  change(@Me() me: Caller, @Id() id: string, @Body({ schema: takeChangesSchema }) changes: TakeChanges) {
    return this.takes.change(me.id, id, changes);
  }

  @Delete('takes/:id')
  @Member(TAKE)
  @ReturnsNothing()
  remove(@Id() id: string) {
    return this.takes.remove(id);
  }

  @Post('takes/:id/restore')
  @Member(TAKE)
  @Returns(takeSchema)
  restore(@Me() me: Caller, @Id() id: string) {
    return this.takes.restore(me.id, id);
  }

  @Post('takes/:id/retry')
  @Member(TAKE)
  @Returns(takeSchema)
  retry(@Me() me: Caller, @Id() id: string) {
    return this.takes.retry(me.id, id);
  }
}
