import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import {
  applyDecorators,
  BadRequestException,
  Injectable,
  mixin,
  PayloadTooLargeException,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { ApiConsumes, ApiOperation } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import multer from 'multer';
import { lastValueFrom, of } from 'rxjs';
import { MediaStore } from '../storage/media-store';

const ROOM_FOR_FIELDS = 2 ** 20;

/**
 * Streams the multipart field "file" into scratch space, for `@UploadedFile()`. Unless the handler keeps it,
 * it is gone before the answer leaves.
 */
export function FileUpload({ maxBytes, tooLarge }: { maxBytes: number; tooLarge: string }) {
  function explain(error: NodeJS.ErrnoException): never {
    if (error.code === 'LIMIT_FILE_SIZE') throw new PayloadTooLargeException(tooLarge);
    throw error.syscall ? error : new BadRequestException(`The upload could not be read: ${error.message}`);
  }

  @Injectable()
  class ReceiveFile implements NestInterceptor {
    constructor(private readonly store: MediaStore) {}

    async intercept(context: ExecutionContext, next: CallHandler) {
      const request = context.switchToHttp().getRequest<Request>();
      if (Number(request.headers['content-length']) > maxBytes + ROOM_FOR_FIELDS)
        throw new PayloadTooLargeException(tooLarge);
      const receive = multer({
        dest: this.store.scratchDir,
        limits: { fileSize: maxBytes, fields: 20 },
      }).single('file');
      await promisify(receive)(request, context.switchToHttp().getResponse<Response>()).catch(explain);
      if (!request.file) throw new BadRequestException('Send the file in the multipart field "file"');
      try {
        return of(await lastValueFrom(next.handle()));
      } finally {
        await rm(request.file.path, { force: true });
      }
    }
  }

  return applyDecorators(
    UseInterceptors(mixin(ReceiveFile)),
    ApiConsumes('multipart/form-data'),
    ApiOperation({ description: `Send the file, of at most ${maxBytes} bytes, in the field "file".` }),
  );
}
