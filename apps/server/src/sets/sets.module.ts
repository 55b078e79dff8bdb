import { Module } from '@nestjs/common';
import { EditsModule } from '../edits/edits.module';
import { SetsController } from './sets.controller';
import { SetsRepository } from './sets.repository';
import { SetsService } from './sets.service';

@Module({
  imports: [EditsModule],
  controllers: [SetsController],
  providers: [SetsService, SetsRepository],
})
export class SetsModule {}
