import { Injectable } from '@nestjs/common';
import { idSchema, momentSchema, type OrderQuery, type SalesSummary } from '@roomtone/core';
import { z } from 'zod';
import { Database, empty, sql } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import type { Order } from '../orders/order';
import { selectOrders } from '../orders/orders.repository';
import { matchesSearch } from './search';

@Injectable()
export class SalesRepository {
  constructor(private readonly db: Database) {}

  /** Our fee goes back with a refund made here. One made in Stripe's dashboard leaves it, and Stripe always keeps its own. */
  totals(gigId: string) {
    return this.db.one<Omit<SalesSummary, 'netCents' | 'days'>>(sql`
      SELECT count(*) AS orders,
        coalesce(sum(amount_cents), 0) AS gross_cents,
        coalesce(sum(refunded_cents), 0) AS refunded_cents,
        coalesce(sum(card_fee_cents), 0) AS card_fee_cents,
        coalesce(sum(platform_fee_cents) FILTER (WHERE status = 'paid' OR refund_reason IS NULL), 0) AS platform_fee_cents,
        json_build_object(
          'orders', count(*) FILTER (WHERE status = 'paid'),
          'tickets', coalesce(sum(quantity) FILTER (WHERE status = 'paid'), 0),
          'cents', coalesce(sum(amount_cents - refunded_cents), 0),
          'cardFeeCents', coalesce(sum(card_fee_cents) FILTER (WHERE status = 'paid'), 0)
        ) AS refundable,
        json_build_object(
          'done', count(*) FILTER (WHERE status = 'refunded'),
          'queued', count(*) FILTER (WHERE refund_state = 'queued'),
          'failed', count(*) FILTER (WHERE refund_state = 'failed')
        ) AS refunds
      FROM orders WHERE gig_id = ${gigId} AND paid_at IS NOT NULL`);
  }

  ticketsByDay(gigId: string, since: Date, timeZone: string) {
    return this.db.many<SalesSummary['days'][number]>(sql`
      SELECT (paid_at AT TIME ZONE ${timeZone})::date AS day, sum(quantity) AS tickets
      FROM orders WHERE gig_id = ${gigId} AND paid_at >= ${since} AND seats = 'sold'
      GROUP BY day`);
  }

  /** The orders that money came in for, newest first. */
  async orders(gigId: string, { q, cursor, limit, owed }: OrderQuery) {
    const after = readCursor(cursor, z.tuple([momentSchema, idSchema]));
    const rows = await this.db.many<Order>(sql`
      ${selectOrders(sql`gig_id = ${gigId} AND paid_at IS NOT NULL AND ${matchesSearch(q)}`)}
      ${owed ? sql`AND refund_state IS NOT NULL` : empty}
      ${after ? sql`AND (paid_at, id) < (${after[0]}, ${after[1]})` : empty}
      ORDER BY paid_at DESC, id DESC LIMIT ${limit + 1}`);
    return toPage(rows, limit, (order) => [order.paidAt, order.id]);
  }

  /** Stops checkouts at a venue until the transaction ends, then says whether any buyer still counts on it. */
  async hasBuyersWaiting(venueId: string, now: Date): Promise<boolean> {
    await this.db.run(
      sql`SELECT FROM gigs JOIN ticket_pages ON gig_id = id WHERE venue_id = ${venueId} FOR UPDATE`,
    );
    const waiting = await this.db.run(sql`
      SELECT FROM orders JOIN gigs ON gigs.id = gig_id
      WHERE venue_id = ${venueId} AND (
        refund_state = 'queued'
        OR (orders.status = 'paid' OR seats = 'held') AND ${now} < (date + 1 + time '06:00') AT TIME ZONE time_zone
      ) LIMIT 1`);
    return waiting > 0;
  }
}
