import { Module } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';
import { MAX_PICTURE_BYTES } from '@roomtone/core';
import { MediaStore } from '../storage/media-store';
import { MediaController } from './media.controller';
import { MediaRepository } from './media.repository';
import { MediaService } from './media.service';

@Module({
  imports: [
    MulterModule.registerAsync({
      inject: [MediaStore],
      useFactory: (store: MediaStore) => ({
        dest: store.scratchDir,
        limits: { fileSize: MAX_PICTURE_BYTES, files: 1, fields: 5 },
      }),
    }),
  ],
  controllers: [MediaController],
  providers: [MediaRepository, MediaService],
  exports: [MediaService],
})
export class MediaModule {}
