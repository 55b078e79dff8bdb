import { Module } from '@nestjs/common';
import { DownloadsController } from './downloads/downloads.controller';
import { DownloadsService } from './downloads/downloads.service';
import { NotesController } from './notes/notes.controller';
import { NotesRepository } from './notes/notes.repository';
import { NotesService } from './notes/notes.service';
import { CleanUp } from './recordings/clean-up';
import { Conversions } from './recordings/conversions';
import { RecordingsRepository } from './recordings/recordings.repository';
import { SessionsRepository } from './sessions.repository';
import { SplitsController } from './splits/splits.controller';
import { SplitsService } from './splits/splits.service';
import { TakeViews } from './take-views';
import { TakesController } from './takes.controller';
import { TakesRepository } from './takes.repository';
import { TakesService } from './takes.service';
import { UploadsService } from './uploads/uploads.service';

@Module({
  controllers: [TakesController, DownloadsController, NotesController, SplitsController],
  providers: [
    CleanUp,
    Conversions,
    DownloadsService,
    NotesRepository,
    NotesService,
    RecordingsRepository,
    SessionsRepository,
    SplitsService,
    TakesRepository,
    TakesService,
    TakeViews,
    UploadsService,
  ],
})
export class TakesModule {}
