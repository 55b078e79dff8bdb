import { ConflictException, Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Jobs, type Queue } from '../../jobs/jobs';
import { Payments, PaymentsError, required } from '../payments/payments';
import { ShowsRepository } from '../shows/shows.repository';
import { paymentOf, type Order, type RefundReason } from './order';
import { OrderMail } from './order-mail';
import { OrdersRepository } from './orders.repository';

const REFUND_ORDER: Queue<{ id: string }> = {
  name: 'refund-order',
  expireInSeconds: 60,
  retryLimit: 12,
  workers: 3,
};
/** Hands a show's refunds out one by one, so that cancelling is as quick for 5,000 orders as for five. */
const REFUND_SHOW: Queue<{ gigId: string }> = { name: 'refund-show', expireInSeconds: 300, retryLimit: 15 };

/** Gives buyers their money back, each exactly once. */
@Injectable()
export class Refunds implements OnModuleInit {
  constructor(
    @Inject(Payments) private readonly payments: Payments | null,
    private readonly orders: OrdersRepository,
    private readonly shows: ShowsRepository,
    private readonly mail: OrderMail,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit() {
    this.jobs.handle(REFUND_ORDER, ({ id }, { isLast }) => this.payBack(id, isLast));
    this.jobs.handle(REFUND_SHOW, async ({ gigId }) => {
      for (const order of await this.orders.owed(gigId, 'queued')) await this.jobs.send(REFUND_ORDER, order);
    });
  }

  async start(id: string, reason: RefundReason): Promise<void> {
    const order = await this.orders.byId(id);
    if (!order?.paidAt) throw new ConflictException('That order was never paid');
    await this.shows.locked(order.gigId, async () => {
      if (await this.orders.oweOne(id, reason)) await this.jobs.send(REFUND_ORDER, { id });
    });
  }

  startAll(gigId: string): Promise<void> {
    return this.startMany(gigId, () => this.orders.oweAll(gigId));
  }

  retryFailed(gigId: string): Promise<void> {
    return this.startMany(gigId, () => this.orders.oweFailed(gigId));
  }

  /** Notes how much has gone back. Only the whole amount ends an order, and it may be heard of before the payment is. */
  record(reported: Order, refundedCents: number): Promise<unknown> {
    return this.orders.locked(reported, async (order) => {
      if (refundedCents <= order.refundedCents) return;
      if (refundedCents < order.amountCents) return this.orders.update(order, { refundedCents });
      await this.announce(order);
      return this.orders.update(order, {
        status: 'refunded',
        seats: 'none',
        paidAt: order.paidAt ?? this.clock.now().toISOString(),
        refundedCents,
        refundState: null,
        refundProblem: null,
      });
    });
  }

  /** Notes that the buyer is still owed, even if the refund had seemed to go through. */
  recordFailure(reported: Order, refundProblem: string, refundedCents: number): Promise<unknown> {
    return this.orders.locked(reported, async (order) => {
      if (refundedCents >= order.amountCents) return this.record(order, refundedCents);
      const isFirst = !(await this.orders.owed(order.gigId, 'failed')).length;
      const owed = await this.orders.update(order, {
        status: 'paid',
        seats: order.seats === 'sold' ? 'sold' : 'none',
        paidAt: order.paidAt ?? this.clock.now().toISOString(),
        refundedCents,
        refundState: 'failed',
        refundProblem,
      });
      if (isFirst) await this.mail.refundFailed(await this.shows.byGig(order.gigId), owed);
    });
  }

  private startMany(gigId: string, markOwed: () => Promise<number>): Promise<void> {
    return this.shows.locked(gigId, async () => {
      if (await markOwed()) await this.jobs.send(REFUND_SHOW, { gigId });
    });
  }

  private async payBack(id: string, isLastTry: boolean): Promise<void> {
    const order = await this.orders.byId(id);
    const payment = order && paymentOf(order);
    if (!payment || order.refundState !== 'queued') return;
    const whileQueued = (work: (latest: Order) => Promise<unknown>) =>
      this.orders.locked(order, async (latest) => latest.refundState === 'queued' && work(latest));

    // Buyers must hear that a show is off even if their refund is held up.
    await whileQueued((latest) => this.announce(latest));
    try {
      const payments = required(this.payments);
      // The processor forgets a key after a day, so a late retry has to look first.
      if ((await payments.refundedCents(payment)) < order.amountCents)
        await payments.refund(payment, `${id}-${order.refundAttempt}`);
    } catch (error) {
      const { message } = error as Error;
      if (isLastTry || (error instanceof PaymentsError && error.refused)) {
        await whileQueued((latest) => this.recordFailure(latest, message, latest.refundedCents));
        return;
      }
      await whileQueued((latest) => this.orders.update(latest, { refundProblem: message }));
      throw error;
    }
    await whileQueued((latest) => this.record(latest, order.amountCents));
  }

  private async announce(order: Order): Promise<void> {
    if (order.refundAnnounced) return;
    await this.orders.update(order, { refundAnnounced: true });
    await this.mail.refund(await this.shows.byGig(order.gigId), order);
  }
}
