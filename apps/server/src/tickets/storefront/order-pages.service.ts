import { Inject, Injectable, NotFoundException } from '@nestjs/common';
import { countOf, formatCents, formatClock, SEAT_HOLD_MINUTES } from '@roomtone/core';
import { Clock } from '../../common/clock';
import { RateLimits, type RateLimit } from '../../common/rate-limits';
import { render } from '../../http/views';
import { Settings } from '../../settings';
import { awaitsCard, orderPathOf, paymentOf, payPathOf, type Order } from '../orders/order';
import { OrdersRepository } from '../orders/orders.repository';
import { Settlements } from '../orders/settlements';
import { explainRefund, receiptLines, REFUND_WAIT } from '../orders/wording';
import { Payments, PaymentsError, required, unanswered } from '../payments/payments';
import { PayoutsService } from '../payouts/payouts.service';
import { pagePathOf, whenOf } from '../shows/show';
import { ShowsRepository } from '../shows/shows.repository';

const LOOK_UPS: RateLimit = { counts: 'checks of this payment', max: 120, perMinutes: 1 };

const NOTES = {
  pending: {
    waiting: true,
    heading: 'Payment pending',
    text: 'Your bank has yet to answer, and your seats stay held. This page updates by itself, and we’ll e-mail your tickets.',
  },
  slow: {
    waiting: true,
    heading: 'Reaching Stripe',
    text: 'It is slow to answer just now. Your seats are held, and this page carries on by itself.',
  },
  ended: {
    heading: 'This hold has ended',
    text: `Seats are held for ${SEAT_HOLD_MINUTES} minutes, or until you change your order. You have not been charged.`,
  },
  refused: {
    heading: 'Payment can’t be taken',
    text: 'The venue cannot take card payments just now. You have not been charged.',
  },
};

export type Outcome = { page: string } | { goTo: string };

/** What a buyer sees once seats are held: the card form, the wait, the ticket, the refund. */
@Injectable()
export class OrderPagesService {
  constructor(
    @Inject(Payments) private readonly payments: Payments | null,
    private readonly orders: OrdersRepository,
    private readonly shows: ShowsRepository,
    private readonly settlements: Settlements,
    private readonly payouts: PayoutsService,
    private readonly limits: RateLimits,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async pay(token: string): Promise<Outcome> {
    const order = await this.find(token);
    if (!awaitsCard(order, this.clock.now())) return { goTo: orderPathOf(order) };
    const [payment, secret] = [paymentOf(order), order.paymentSecret];
    if (!payment || !secret) return this.startPayment(order);
    const secondsLeft = Math.ceil((Date.parse(order.heldUntil) - this.clock.now().getTime()) / 1000);
    return this.show('pay', order, {
      secondsLeft,
      timeLeft: formatClock(secondsLeft),
      cardForm: required(this.payments).cardForm({
        ...payment,
        secret,
        label: `Pay ${formatCents(order.amountCents)}`,
        returnUrl: this.settings.publicUrl + orderPathOf(order),
      }),
    });
  }

  async status(token: string): Promise<Outcome> {
    const known = await this.find(token);
    const order = await this.catchUp(known);
    if (!order) return this.show('note', known, NOTES.pending);
    if (order.status === 'refunded' || order.refundState) {
      const why = explainRefund(await this.shows.byGig(order.gigId), order);
      return this.show('refund', order, { ...why, wait: REFUND_WAIT });
    }
    if (order.status === 'paid') return this.show('ticket', order, {});
    if (awaitsCard(order, this.clock.now())) return { goTo: payPathOf(order) };
    return this.show('note', order, order.processing ? NOTES.pending : NOTES.ended);
  }

  private async find(token: string): Promise<Order> {
    const order = await this.orders.byToken(token);
    if (!order) throw new NotFoundException('There is no such order');
    return order;
  }

  private async startPayment(order: Order): Promise<Outcome> {
    const show = await this.shows.byGig(order.gigId);
    const description = `${order.code}: ${countOf(order.quantity, 'ticket')}, ${order.tierName}, ${whenOf(show)}`;
    const { id: orderId, accountId, amountCents, platformFeeCents } = order;
    try {
      const started = await required(this.payments).startPayment({
        orderId,
        accountId,
        amountCents,
        platformFeeCents,
        description,
      });
      await this.orders.locked(order, (latest) =>
        this.orders.update(latest, { paymentId: started.paymentId, paymentSecret: started.secret }),
      );
    } catch (error) {
      if (!(error instanceof PaymentsError)) throw error;
      if (!error.refused) return this.show('note', order, NOTES.slow);
      if (show.venueId) await this.payouts.check(show.venueId);
      return this.show('note', await this.settlements.abandon(order), NOTES.refused);
    }
    return this.pay(order.token);
  }

  /** Asks the processor about an open payment, since a buyer can be back before its webhook. Nothing if it is silent. */
  private async catchUp(order: Order): Promise<Order | undefined> {
    const payment = paymentOf(order);
    if (!payment || order.seats !== 'held') return order;
    await this.limits.spend(LOOK_UPS, order.id);
    const report = await required(this.payments).lookUp(payment).catch(unanswered);
    return report && this.settlements.record(order, report);
  }

  private async show(view: string, order: Order, details: object): Promise<Outcome> {
    const show = await this.shows.byGig(order.gigId);
    const page = render(`tickets/${view}`, {
      ...details,
      order,
      show,
      when: whenOf(show),
      pagePath: pagePathOf(show),
      lines: receiptLines(order),
      total: formatCents(order.amountCents),
      refunded: order.refundedCents && formatCents(-order.refundedCents),
    });
    return { page };
  }
}
