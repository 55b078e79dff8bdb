import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { WorkspacesModule } from '../workspaces/workspaces.module';
import { AdvanceLinks } from './advances/advance-links';
import { AdvancePageController } from './advances/advance-page.controller';
import { AdvanceSender } from './advances/advance-sender';
import { AdvancesController } from './advances/advances.controller';
import { AdvancesRepository } from './advances/advances.repository';
import { AdvancesService } from './advances/advances.service';
import { GuestsRepository } from './advances/guests.repository';
import { BillController } from './bill/bill.controller';
import { BillRepository } from './bill/bill.repository';
import { BillService } from './bill/bill.service';
import { CommentsController } from './comments/comments.controller';
import { CommentsRepository } from './comments/comments.repository';
import { CommentsService } from './comments/comments.service';
import { GigNotices } from './gig-notices';
import { GigViewService } from './gig-view.service';
import { GigsController } from './gigs.controller';
import { GigsRepository } from './gigs.repository';
import { GigsService } from './gigs.service';
import { GigSetsRepository } from './history/gig-sets.repository';
import { GigSetsService } from './history/gig-sets.service';
import { HistoryController } from './history/history.controller';
import { PerformancesRepository } from './history/performances.repository';

@Module({
  imports: [MediaModule, WorkspacesModule],
  controllers: [
    GigsController,
    BillController,
    AdvancesController,
    AdvancePageController,
    CommentsController,
    HistoryController,
  ],
  providers: [
    GigsService,
    GigViewService,
    GigNotices,
    GigsRepository,
    BillService,
    BillRepository,
    AdvancesService,
    AdvanceSender,
    AdvanceLinks,
    AdvancesRepository,
    GuestsRepository,
    CommentsService,
    CommentsRepository,
    GigSetsService,
    GigSetsRepository,
    PerformancesRepository,
  ],
  exports: [GigsService],
})
export class GigsModule {}
