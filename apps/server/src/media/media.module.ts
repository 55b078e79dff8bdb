import { Module } from '@nestjs/common';
import { MediaController } from './media.controller';
import { MediaRepository } from './media.repository';
import { MediaService } from './media.service';
import { PictureSweep } from './picture-sweep';

@Module({
  controllers: [MediaController],
  providers: [MediaRepository, MediaService, PictureSweep],
  exports: [MediaService],
})
export class MediaModule {}
