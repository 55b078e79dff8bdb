import { Controller, Get, Post, Query } from '@nestjs/common';
import {
  orderQuerySchema,
  pageSchema,
  salesSummarySchema,
  ticketOrderSchema,
  type OrderQuery,
} from '@roomtone/core';
import { Id, Member } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { Refunds } from '../orders/refunds';
import { ORDER, VENUE_GIG } from '../resources';
import { TicketSales } from '../ticket-sales';
import { SalesRepository } from './sales.repository';

@Controller()
export class SalesController {
  constructor(
    private readonly ticketSales: TicketSales,
    private readonly sales: SalesRepository,
    private readonly refunds: Refunds,
  ) {}

  @Get('gigs/:id/sales')
  @Member(VENUE_GIG)
  @Returns(salesSummarySchema)
  summary(@Id() gigId: string) {
    return this.ticketSales.summaryOf(gigId);
  }

  @Get('gigs/:id/orders')
  @Member(VENUE_GIG)
  @Returns(pageSchema(ticketOrderSchema))
  orders(@Id() gigId: string, @Query({ schema: orderQuerySchema }) query: OrderQuery) {
    return this.sales.orders(gigId, query);
  }

  @Post('gigs/:id/refunds/retry')
  @Member(VENUE_GIG)
  @ReturnsNothing()
  retryRefunds(@Id() gigId: string) {
    return this.refunds.retryFailed(gigId);
  }

  @Post('orders/:id/refund')
  @Member(ORDER)
  @ReturnsNothing()
  refund(@Id() orderId: string) {
    return this.refunds.start(orderId, 'requested');
  }
}
