import { Inject, Injectable } from '@nestjs/common';
import { chargeMatches, type Order } from '../orders/order';
import { OrdersRepository } from '../orders/orders.repository';
import { Refunds } from '../orders/refunds';
import { Settlements } from '../orders/settlements';
import { Payments, required, type PaymentEvent, type PaymentRef } from '../payments/payments';
import { PayoutsRepository } from '../payouts/payouts.repository';

@Injectable()
export class WebhooksService {
  constructor(
    @Inject(Payments) private readonly payments: Payments | null,
    private readonly accounts: PayoutsRepository,
    private readonly orders: OrdersRepository,
    private readonly settlements: Settlements,
    private readonly refunds: Refunds,
  ) {}

  async receive(body: Buffer, signature: string): Promise<void> {
    const event = required(this.payments).readEvent(body, signature);
    if (!event) return;
    if (event.kind === 'disconnected')
      return void (await this.accounts.setStatus(event.accountId, 'disconnected'));
    // A venue's account also reports the sales that it makes elsewhere.
    const order = await this.orders.byPayment(event.accountId, event.paymentId);
    if (order) await this.apply(event, order);
  }

  private async apply(event: Extract<PaymentEvent, PaymentRef>, order: Order): Promise<unknown> {
    const once = (work: () => Promise<unknown>) =>
      this.orders.locked(order, async () => (await this.orders.noteEvent(order.id, event.id)) && work());
    // Events cannot say whether a refund came before or after a failure, so around one the processor is asked.
    const refundedNow = () => required(this.payments).refundedCents(event);

    switch (event.kind) {
      case 'payment':
        return chargeMatches(order, event) && once(() => this.settlements.record(order, event));
      case 'refund': {
        const cents = (order.refundState ?? order.refundProblem) ? await refundedNow() : event.refundedCents;
        return chargeMatches(order, event) && once(() => this.refunds.record(order, cents));
      }
      case 'refund-failed': {
        const cents = await refundedNow();
        const wasPartial = cents + event.failedCents < order.amountCents && order.status !== 'refunded';
        if (wasPartial)
          return once(() =>
            this.orders.update(order, { refundedCents: cents, refundProblem: event.problem }),
          );
        return once(() => this.refunds.recordFailure(order, event.problem, cents));
      }
    }
  }
}
