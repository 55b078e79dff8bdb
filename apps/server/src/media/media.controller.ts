import { readFile } from 'node:fs/promises';
import {
  Body,
  Controller,
  Get,
  Header,
  Param,
  Post,
  Query,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { pictureSchema } from '@roomtone/core';
import { Id, Me, Public, SignedIn, type Caller } from '../access/rules';
import { signedQuerySchema, type SignedQuery } from '../common/signer';
import { Returns } from '../http/openapi';
import { MediaService } from './media.service';
import { renditionSchema, type Rendition } from './renditions';

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @SignedIn()
  @UseInterceptors(FileInterceptor('file'))
  @Returns(pictureSchema, 201)
  upload(@Me() me: Caller, @Body() fields: unknown, @UploadedFile() file?: Express.Multer.File) {
    return this.media.add(me.id, fields, file);
  }

  @Get(':id/:rendition')
  @Public()
  @Header('Cache-Control', 'private, max-age=43200, immutable')
  async show(
    @Id() id: string,
    @Param('rendition', { schema: renditionSchema }) rendition: Rendition,
    @Query({ schema: signedQuerySchema }) query: SignedQuery,
  ) {
    return new StreamableFile(await readFile(await this.media.locate(id, rendition, query)), {
      type: 'image/jpeg',
    });
  }
}
