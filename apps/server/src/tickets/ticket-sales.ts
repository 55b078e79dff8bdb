import { ConflictException, Injectable } from '@nestjs/common';
import { addDays, dayIn, momentAt, type SalesSummary } from '@roomtone/core';
import { Clock } from '../common/clock';
import { Settings } from '../settings';
import { SalesRepository } from './sales/sales.repository';
import { pagePathOf } from './shows/show';
import { ShowsRepository } from './shows/shows.repository';

const CHART_DAYS = 14;

/** What the app and other areas ask about ticket sales. */
@Injectable()
export class TicketSales {
  constructor(
    private readonly sales: SalesRepository,
    private readonly shows: ShowsRepository,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async summaryOf(gigId: string): Promise<SalesSummary> {
    const [totals, days] = await Promise.all([this.sales.totals(gigId), this.lastDays(gigId)]);
    const netCents = totals.grossCents - totals.refundedCents - totals.cardFeeCents - totals.platformFeeCents;
    return { ...totals, netCents, days };
  }

  /** The address of each published ticket page, by gig id. */
  async linksOf(gigIds: string[]): Promise<Map<string, string>> {
    const pages = await this.shows.published(gigIds);
    return new Map(pages.map((page) => [page.gigId, this.settings.publicUrl + pagePathOf(page)]));
  }

  /** Call it inside the transaction that deletes a venue. */
  async requireNoComingSales(venueId: string): Promise<void> {
    if (!(await this.sales.hasBuyersWaiting(venueId, this.clock.now()))) return;
    throw new ConflictException(
      'This venue has ticket sales for a coming show. Cancel the show and let its refunds finish first.',
    );
  }

  private async lastDays(gigId: string): Promise<SalesSummary['days']> {
    const { date, timeZone } = await this.shows.byGig(gigId);
    const today = dayIn(this.clock.now(), timeZone);
    const first = addDays(today < date ? today : date, 1 - CHART_DAYS);
    const sold = await this.sales.ticketsByDay(gigId, momentAt(first, '00:00', timeZone), timeZone);
    return Array.from({ length: CHART_DAYS }, (_, index) => {
      const day = addDays(first, index);
      return sold.find((each) => each.day === day) ?? { day, tickets: 0 };
    });
  }
}
