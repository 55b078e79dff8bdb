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
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  MAX_PICTURE_BYTES,
  PICTURE_TOO_LARGE,
  pictureSchema,
  pictureUploadSchema,
  type PictureUpload,
} from '@roomtone/core';
import { Id, Me, Public, SignedIn, type Caller } from '../access/rules';
import { signedQuerySchema, type SignedQuery } from '../common/signer';
import { FileUpload } from '../http/file-upload';
import { Returns } from '../http/openapi';
import { MediaService } from './media.service';
import { renditionSchema, type Rendition } from './renditions';

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @SignedIn()
  @FileUpload({ maxBytes: MAX_PICTURE_BYTES, tooLarge: PICTURE_TOO_LARGE })
  @Returns(pictureSchema, 201)
  upload(
    @Me() me: Caller,
    @Body({ schema: pictureUploadSchema }) { workspaceId }: PictureUpload,
    @UploadedFile() file: Express.Multer.File,
  ) {
    return this.media.add(me.id, workspaceId, file.path);
  }

  @Get(':id/:rendition')
  @Public()
  @ApiProduces('image/jpeg')
  @Header('Cache-Control', 'private, max-age=43200, immutable')
  async show(
    @Id() id: string,
    @Param('rendition', { schema: renditionSchema }) rendition: Rendition,
    @Query({ schema: signedQuerySchema }) query: SignedQuery,
  ) {
    return new StreamableFile(await this.media.read(id, rendition, query), { type: 'image/jpeg' });
  }
}
