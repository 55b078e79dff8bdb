import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { AdvancesRepository } from './advances/advances.repository';
import { BillRepository } from './bill/bill.repository';
import { GigsRepository } from './gigs.repository';
import { GigsService } from './gigs.service';
import { PerformancesRepository } from './history/performances.repository';

@Module({
  imports: [MediaModule],
  providers: [AdvancesRepository, BillRepository, GigsRepository, GigsService, PerformancesRepository],
  exports: [GigsService],
})
export class GigsModule {}
