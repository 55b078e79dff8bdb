import { Module } from '@nestjs/common';
import { GigsModule } from '../gigs/gigs.module';
import { MediaModule } from '../media/media.module';
import { DoorController } from './door/door.controller';
import { DoorRepository } from './door/door.repository';
import { DoorService } from './door/door.service';
import { Holds } from './orders/holds';
import { OrderMail } from './orders/order-mail';
import { OrdersRepository } from './orders/orders.repository';
import { Refunds } from './orders/refunds';
import { Settlements } from './orders/settlements';
import { ShowChanges } from './orders/show-changes';
import { PayoutsController } from './payouts/payouts.controller';
import { PayoutsRepository } from './payouts/payouts.repository';
import { PayoutsService } from './payouts/payouts.service';
import { SalesController } from './sales/sales.controller';
import { SalesRepository } from './sales/sales.repository';
import { ShowsRepository } from './shows/shows.repository';
import { TicketPagesController } from './shows/ticket-pages.controller';
import { TicketPagesService } from './shows/ticket-pages.service';
import { OrderPagesService } from './storefront/order-pages.service';
import { StorefrontController } from './storefront/storefront.controller';
import { StorefrontService } from './storefront/storefront.service';
import { TicketSales } from './ticket-sales';
import { WebhooksController } from './webhooks/webhooks.controller';
import { WebhooksService } from './webhooks/webhooks.service';

@Module({
  imports: [GigsModule, MediaModule],
  controllers: [
    DoorController,
    PayoutsController,
    SalesController,
    StorefrontController,
    TicketPagesController,
    WebhooksController,
  ],
  providers: [
    DoorRepository,
    DoorService,
    Holds,
    OrderMail,
    OrderPagesService,
    OrdersRepository,
    PayoutsRepository,
    PayoutsService,
    Refunds,
    SalesRepository,
    Settlements,
    ShowChanges,
    ShowsRepository,
    StorefrontService,
    TicketPagesService,
    TicketSales,
    WebhooksService,
  ],
  exports: [TicketSales],
})
export class TicketsModule {}
