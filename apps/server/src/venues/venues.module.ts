import { Module } from '@nestjs/common';
import { GigsModule } from '../gigs/gigs.module';
import { MediaModule } from '../media/media.module';
import { OpenMicsModule } from '../open-mics/open-mics.module';
import { TicketsModule } from '../tickets/tickets.module';
import { CalendarController } from './calendar/calendar.controller';
import { CalendarRepository } from './calendar/calendar.repository';
import { CalendarService } from './calendar/calendar.service';
import { ClaimsController } from './claims/claims.controller';
import { ClaimsRepository } from './claims/claims.repository';
import { ClaimsService } from './claims/claims.service';
import { DirectoryCommands } from './directory/directory.commands';
import { DirectoryController } from './directory/directory.controller';
import { DirectoryRepository } from './directory/directory.repository';
import { DirectoryService } from './directory/directory.service';
import { BookingForm } from './embeds/booking-form';
import { EmbedsController } from './embeds/embeds.controller';
import { EventCalendar } from './embeds/event-calendar';
import { ListingPhotos } from './listings/listing-photos';
import { ListingsController } from './listings/listings.controller';
import { ListingsRepository } from './listings/listings.repository';
import { ListingsService } from './listings/listings.service';
import { InboxService } from './requests/inbox.service';
import { RequestsController } from './requests/requests.controller';
import { RequestsRepository } from './requests/requests.repository';
import { RequestsService } from './requests/requests.service';
import { VenuesController } from './venues.controller';
import { VenuesRepository } from './venues.repository';
import { VenuesService } from './venues.service';

@Module({
  imports: [GigsModule, MediaModule, OpenMicsModule, TicketsModule],
  controllers: [
    CalendarController,
    ClaimsController,
    DirectoryController,
    EmbedsController,
    ListingsController,
    RequestsController,
    VenuesController,
  ],
  providers: [
    BookingForm,
    CalendarRepository,
    CalendarService,
    ClaimsRepository,
    ClaimsService,
    DirectoryCommands,
    DirectoryRepository,
    DirectoryService,
    EventCalendar,
    InboxService,
    ListingPhotos,
    ListingsRepository,
    ListingsService,
    RequestsRepository,
    RequestsService,
    VenuesRepository,
    VenuesService,
  ],
  exports: [VenuesService],
})
export class VenuesModule {}
