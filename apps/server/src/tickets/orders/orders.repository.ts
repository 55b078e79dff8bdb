import { Injectable } from '@nestjs/common';
import { foldText, type Checkout, type OrderPrice } from '@roomtone/core';
import { randomCode, randomToken } from '../../common/tokens';
import { assignments } from '../../database/assignments';
import { Database, empty, sql, type Sql } from '../../database/database';
import { ShowsRepository } from '../shows/shows.repository';
import type { Order, RefundReason } from './order';

const CODE_LENGTH = 6;

type NewOrder = Checkout &
  OrderPrice &
  Pick<Order, 'gigId' | 'accountId' | 'priceCents'> & { buyerKey: string; heldUntil: Date };

export const selectOrders = (condition: Sql) => sql`
  SELECT *, (SELECT name FROM ticket_tiers WHERE id = tier_id) AS tier_name FROM orders WHERE ${condition}`;

@Injectable()
export class OrdersRepository {
  constructor(
    private readonly db: Database,
    private readonly shows: ShowsRepository,
  ) {}

  /** Runs `work` on the order as it stands once nothing else can change its show. */
  locked<Result>({ id, gigId }: Order, work: (order: Order) => Promise<Result>): Promise<Result> {
    return this.shows.locked(gigId, async () =>
      work(await this.db.one<Order>(selectOrders(sql`id = ${id}`))),
    );
  }

  byId(id: string) {
    return this.db.maybe<Order>(selectOrders(sql`id = ${id}`));
  }

  byToken(token: string) {
    return this.db.maybe<Order>(selectOrders(sql`token = ${token}`));
  }

  byPayment(accountId: string, paymentId: string) {
    return this.db.maybe<Order>(selectOrders(sql`payment_id = ${paymentId} AND account_id = ${accountId}`));
  }

  heldBy(gigId: string, buyerKey: string, token: string | undefined) {
    return this.db.many<Order>(
      selectOrders(
        sql`gig_id = ${gigId} AND seats = 'held' AND (buyer_key = ${buyerKey} OR token = ${token})`,
      ),
    );
  }

  lapsed(now: Date, gigId?: string) {
    const ofShow = gigId ? sql`AND gig_id = ${gigId}` : empty;
    return this.db.many<Order>(selectOrders(sql`seats = 'held' AND held_until <= ${now} ${ofShow}`));
  }

  /** Those that were paid and are not on their way to a refund. */
  standing(gigId: string) {
    return this.db.many<Order>(
      selectOrders(sql`gig_id = ${gigId} AND status = 'paid' AND refund_state IS NULL`),
    );
  }

  owed(gigId: string, state: 'queued' | 'failed') {
    return this.db.many<{ id: string }>(
      sql`SELECT id FROM orders WHERE gig_id = ${gigId} AND refund_state = ${state}`,
    );
  }

  /** Returns the order's token. */
  async add(order: NewOrder): Promise<string> {
    const [token, code] = [randomToken(), randomCode(CODE_LENGTH)];
    const added = await this.db.run(sql`
      INSERT INTO orders (
        gig_id, tier_id, account_id, token, code, held_until,
        buyer_name, buyer_email, buyer_key, search_text,
        quantity, price_cents, amount_cents, card_fee_cents, platform_fee_cents
      ) VALUES (
        ${order.gigId}, ${order.tierId}, ${order.accountId}, ${token}, ${code}, ${order.heldUntil},
        ${order.name}, ${order.email}, ${order.buyerKey}, ${foldText(`${order.name} ${order.email} ${code}`)},
        ${order.quantity}, ${order.priceCents}, ${order.amountCents}, ${order.cardFeeCents}, ${order.platformFeeCents}
      ) ON CONFLICT (gig_id, code) DO NOTHING`);
    return added ? token : this.add(order);
  }

  async update(order: Order, changes: Partial<Order>): Promise<Order> {
    const columns = assignments({
      status: changes.status,
      seats: changes.seats,
      payment_id: changes.paymentId,
      payment_secret: changes.paymentSecret,
      processing: changes.processing,
      decline: changes.decline,
      paid_at: changes.paidAt,
      refunded_cents: changes.refundedCents,
      refund_state: changes.refundState,
      refund_problem: changes.refundProblem,
      refund_announced: changes.refundAnnounced,
    });
    await this.db.run(sql`UPDATE orders SET ${columns} WHERE id = ${order.id}`);
    return { ...order, ...changes };
  }

  oweOne(id: string, reason: RefundReason) {
    return this.owe(sql`id = ${id}`, reason);
  }

  oweAll(gigId: string) {
    return this.owe(sql`gig_id = ${gigId}`, 'cancelled');
  }

  oweFailed(gigId: string) {
    return this.owe(sql`gig_id = ${gigId} AND refund_state = 'failed'`, 'requested');
  }

  endHolds(gigId: string, now: Date) {
    return this.db.run(sql`UPDATE orders SET held_until = ${now} WHERE gig_id = ${gigId} AND seats = 'held'`);
  }

  /** Whether a webhook is new. */
  async noteEvent(orderId: string, eventId: string): Promise<boolean> {
    const noted = await this.db.run(
      sql`INSERT INTO payment_events (id, order_id) VALUES (${eventId}, ${orderId}) ON CONFLICT DO NOTHING`,
    );
    return noted > 0;
  }

  private owe(condition: Sql, reason: RefundReason) {
    return this.db.run(sql`
      UPDATE orders SET
        refund_attempt = refund_attempt + (refund_state IS DISTINCT FROM 'queued')::int,
        refund_state = 'queued', refund_reason = coalesce(refund_reason, ${reason}), refund_problem = NULL
      WHERE status = 'paid' AND ${condition}`);
  }
}
