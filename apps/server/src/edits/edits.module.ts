import { Module } from '@nestjs/common';
import { EditsRepository } from './edits.repository';
import { EditsService } from './edits.service';
import { OverwrittenController } from './overwritten.controller';

@Module({
  controllers: [OverwrittenController],
  providers: [EditsService, EditsRepository],
  exports: [EditsService],
})
export class EditsModule {}
