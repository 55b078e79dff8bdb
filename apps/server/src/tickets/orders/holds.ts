import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { addSeconds, priceOrder, SEAT_HOLD_MINUTES, type Checkout } from '@roomtone/core';
import pLimit from 'p-limit';
import { Clock } from '../../common/clock';
import { Jobs, type Queue } from '../../jobs/jobs';
import { Payments, PaymentsError, required } from '../payments/payments';
import { freeSeats, isSelling } from '../shows/show';
import { ShowsRepository } from '../shows/shows.repository';
import { paymentOf, type Order } from './order';
import { OrdersRepository } from './orders.repository';
import { Settlements } from './settlements';

const END_HOLDS: Queue<{ gigId: string }> = { name: 'end-seat-holds', expireInSeconds: 300, retryLimit: 0 };
const RELEASES_AT_ONCE = 6;

/** Keeps seats for a buyer while they pay. */
@Injectable()
export class Holds implements OnModuleInit {
  constructor(
    @Inject(Payments) private readonly payments: Payments | null,
    private readonly orders: OrdersRepository,
    private readonly shows: ShowsRepository,
    private readonly settlements: Settlements,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit() {
    this.jobs.every('release-seat-holds', '* * * * *', () => this.releaseLapsed());
    this.jobs.handle(END_HOLDS, ({ gigId }) => this.releaseLapsed(gigId));
  }

  /** Holds seats in place of any that the buyer held before. Gives the order's token, or nothing if they are gone. */
  async take(
    gigId: string,
    wanted: Checkout,
    buyerKey: string,
    lastToken?: string,
  ): Promise<string | undefined> {
    const ownHolds = () => this.orders.heldBy(gigId, buyerKey, lastToken);
    const stopped = new Set<string>();
    for (const order of await ownHolds())
      if (order.paymentId && (await this.stopPayment(order))) stopped.add(order.id);

    return this.shows.locked(gigId, async () => {
      for (const order of await ownHolds())
        if (!order.paymentId || stopped.has(order.id)) await this.settlements.abandon(order);
      const [show, now] = [await this.shows.byGig(gigId), this.clock.now()];
      const tier = show.tiers.find(({ id }) => id === wanted.tierId);
      if (!isSelling(show, now) || !tier || freeSeats(tier) < wanted.quantity) return undefined;
      return this.orders.add({
        ...wanted,
        ...priceOrder(tier.priceCents, wanted.quantity, show.feeMode, required(this.payments).cardRate),
        gigId,
        buyerKey,
        accountId: show.accountId,
        priceCents: tier.priceCents,
        heldUntil: addSeconds(now, SEAT_HOLD_MINUTES * 60),
      });
    });
  }

  async releaseLapsed(gigId?: string): Promise<void> {
    const inTurn = pLimit(RELEASES_AT_ONCE);
    const release = async (order: Order) =>
      (await this.stopPayment(order)) && this.settlements.abandon(order);
    const lapsed = await this.orders.lapsed(this.clock.now(), gigId);
    await Promise.all(lapsed.map((order) => inTurn(release, order)));
  }

  async endAll(gigId: string): Promise<void> {
    if (await this.orders.endHolds(gigId, this.clock.now())) await this.jobs.send(END_HOLDS, { gigId });
  }

  /** Whether the order can no longer be paid, so that its seats are safe to sell again. */
  private async stopPayment(order: Order): Promise<boolean> {
    const payment = paymentOf(order);
    if (!payment || !this.payments) return true;
    try {
      const report = await this.payments.cancel(payment);
      if (report.state !== 'cancelled') await this.settlements.record(order, report);
      return report.state === 'cancelled';
    } catch (error) {
      if (error instanceof PaymentsError) return error.refused;
      throw error;
    }
  }
}
