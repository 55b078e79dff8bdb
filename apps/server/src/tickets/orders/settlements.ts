import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { PaymentReport } from '../payments/payments';
import { freeSeats } from '../shows/show';
import { ShowsRepository } from '../shows/shows.repository';
import { chargeMatches, type Order } from './order';
import { OrderMail } from './order-mail';
import { OrdersRepository } from './orders.repository';
import { Refunds } from './refunds';

/** Applies what the processor says of a payment. Reports may repeat and come in any order. */
@Injectable()
export class Settlements {
  constructor(
    private readonly orders: OrdersRepository,
    private readonly shows: ShowsRepository,
    private readonly refunds: Refunds,
    private readonly mail: OrderMail,
    private readonly clock: Clock,
  ) {}

  async record(reported: Order, report: PaymentReport): Promise<Order> {
    if (report.state === 'succeeded' && !chargeMatches(reported, report)) {
      Logger.warn(
        `Order ${reported.id} was paid ${report.amountCents} ${report.currency}, which is not its price`,
        'Tickets',
      );
      return this.abandon(reported);
    }
    return this.orders.locked(reported, async (order) => {
      if (order.paidAt) return order;
      switch (report.state) {
        case 'succeeded':
          return this.fulfil(order);
        case 'processing':
          return this.orders.update(order, { status: 'pending', processing: true, decline: null });
        case 'declined':
          return this.orders.update(order, {
            status: 'failed',
            processing: false,
            decline: report.decline ?? 'The payment did not go through.',
          });
        case 'cancelled':
          return this.abandon(order);
        case 'open':
          return order;
      }
    });
  }

  /** Frees the seats of an order that was not paid. */
  abandon(unpaid: Order): Promise<Order> {
    return this.orders.locked(unpaid, async (order) =>
      order.paidAt
        ? order
        : this.orders.update(order, { status: 'failed', seats: 'none', processing: false }),
    );
  }

  /** A payment gets its seats if they are still to be had, and otherwise goes straight back. */
  private async fulfil(order: Order): Promise<Order> {
    const show = await this.shows.byGig(order.gigId);
    const tier = show.tiers.find(({ id }) => id === order.tierId);
    const hasRoom = order.seats === 'held' || (tier && freeSeats(tier) >= order.quantity);
    const refundReason = show.status === 'cancelled' ? 'cancelled' : hasRoom ? null : 'no_seats';
    const paid = await this.orders.update(order, {
      status: 'paid',
      seats: refundReason ? 'none' : 'sold',
      paidAt: this.clock.now().toISOString(),
      processing: false,
      decline: null,
    });
    if (!refundReason) {
      await this.mail.receipt(show, paid);
      return paid;
    }
    await this.refunds.start(paid.id, refundReason);
    return { ...paid, refundReason, refundState: 'queued' };
  }
}
