import { Module } from '@nestjs/common';
import { EditsModule } from '../edits/edits.module';
import { SetsController } from './sets.controller';
import { SetsRepository } from './sets.repository';
import { SetsService } from './sets.service';
import { SharePageController } from './share-page.controller';
import { SharePageService } from './share-page.service';

@Module({
  imports: [EditsModule],
  controllers: [SetsController, SharePageController],
  providers: [SetsService, SharePageService, SetsRepository],
})
export class SetsModule {}
