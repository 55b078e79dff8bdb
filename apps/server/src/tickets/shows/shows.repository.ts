import { Injectable, NotFoundException } from '@nestjs/common';
import { billTitle, type TicketPageDraft } from '@roomtone/core';
import { randomCode } from '../../common/tokens';
import { Database, sql, type Sql } from '../../database/database';
import type { Show } from './show';

@Injectable()
export class ShowsRepository {
  constructor(private readonly db: Database) {}

  /** Runs `work` in a transaction during which nothing else changes the show's tiers or orders. */
  locked<Result>(gigId: string, work: () => Promise<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      await this.db.run(sql`SELECT FROM ticket_pages WHERE gig_id = ${gigId} FOR UPDATE`);
      return work();
    });
  }

  find(gigId: string) {
    return this.select(sql`gig_id = ${gigId}`);
  }

  findBySlug(slug: string) {
    return this.select(sql`slug = ${slug.toLowerCase()}`);
  }

  async byGig(gigId: string): Promise<Show> {
    const show = await this.find(gigId);
    if (!show) throw new NotFoundException('This gig has no ticket page');
    return show;
  }

  published(gigIds: string[]) {
    return this.db.many<{ gigId: string; slug: string }>(
      sql`SELECT gig_id, slug FROM ticket_pages WHERE published AND gig_id = ANY (${gigIds})`,
    );
  }

  roomOf(gigId: string) {
    return this.db.one<{ venueId: string; capacity: number | null }>(
      sql`SELECT venue_id, capacity FROM gigs JOIN venues ON venues.id = venue_id WHERE gigs.id = ${gigId}`,
    );
  }

  async savePage(gigId: string, { feeMode, published }: TicketPageDraft): Promise<void> {
    await this.db.run(sql`
      INSERT INTO ticket_pages (gig_id, slug, fee_mode, published)
      VALUES (${gigId}, ${randomCode(10).toLowerCase()}, ${feeMode}, ${published})
      ON CONFLICT (gig_id) DO UPDATE SET fee_mode = excluded.fee_mode, published = excluded.published`);
  }

  unpublish(gigId: string) {
    return this.db.run(sql`UPDATE ticket_pages SET published = false WHERE gig_id = ${gigId}`);
  }

  async saveTiers(gigId: string, { tiers }: TicketPageDraft): Promise<void> {
    const kept = tiers.flatMap((tier) => tier.id ?? []);
    await this.db.run(
      sql`UPDATE ticket_tiers SET quantity = 0 WHERE gig_id = ${gigId} AND id <> ALL (${kept})`,
    );
    for (const [position, { id, name, priceCents, quantity }] of tiers.entries()) {
      await this.db.run(sql`
        INSERT INTO ticket_tiers (id, gig_id, position, name, price_cents, quantity)
        VALUES (coalesce(${id}, gen_random_uuid()), ${gigId}, ${position}, ${name}, ${priceCents}, ${quantity})
        ON CONFLICT (id) DO UPDATE SET
          position = excluded.position, name = excluded.name,
          price_cents = excluded.price_cents, quantity = excluded.quantity`);
    }
  }

  private async select(condition: Sql): Promise<Show | undefined> {
    const row = await this.db.maybe<Omit<Show, 'title'> & { acts: string[] }>(sql`
      SELECT page.*, venue_id, venue_name, address, time_zone, date, doors_at, status,
        (SELECT account_id FROM payout_accounts WHERE venue_id = gigs.venue_id AND status = 'active'),
        array(SELECT name FROM gig_acts WHERE gig_id = gigs.id ORDER BY position) AS acts,
        array(
          SELECT json_build_object(
            'id', id, 'name', name, 'priceCents', price_cents, 'quantity', quantity, 'sold', sold, 'held', held
          )
          FROM ticket_tiers WHERE gig_id = gigs.id AND quantity > 0 ORDER BY position
        ) AS tiers
      FROM ticket_pages AS page JOIN gigs ON gigs.id = gig_id
      WHERE ${condition}`);
    return row && { ...row, title: billTitle(row.acts.map((name) => ({ name }))) };
  }
}
