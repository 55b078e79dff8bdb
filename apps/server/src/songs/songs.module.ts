import { Module } from '@nestjs/common';
import { EditsModule } from '../edits/edits.module';
import { SongsController } from './songs.controller';
import { SongsRepository } from './songs.repository';
import { SongsService } from './songs.service';

@Module({
  imports: [EditsModule],
  controllers: [SongsController],
  providers: [SongsService, SongsRepository],
})
export class SongsModule {}
