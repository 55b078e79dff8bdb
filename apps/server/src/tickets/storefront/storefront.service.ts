import { Inject, Injectable, NotFoundException } from '@nestjs/common';
import { checkoutSchema, countOf, joinDetails, SEAT_HOLD_MINUTES } from '@roomtone/core';
import { Clock } from '../../common/clock';
import { RateLimits, type RateLimit } from '../../common/rate-limits';
import { Signer } from '../../common/signer';
import { GigsService } from '../../gigs/gigs.service';
import { problemsByField } from '../../http/errors';
import { render } from '../../http/views';
import { MediaService } from '../../media/media.service';
import { Settings } from '../../settings';
import { Holds } from '../orders/holds';
import { awaitsCard, orderPathOf, type Order } from '../orders/order';
import { OrdersRepository } from '../orders/orders.repository';
import { Payments, required } from '../payments/payments';
import { freeSeats, isSelling, pagePathOf, saleStateOf, whenOf, type Show } from '../shows/show';
import { ShowsRepository } from '../shows/shows.repository';
import { lineupOf } from './lineup';
import { CLOSED_NOTES, leadPriceOf, offersOf } from './offer';

const CHECKOUTS: RateLimit = { counts: 'checkouts from this network', max: 600, perMinutes: 60 };

export interface Visitor {
  address: string;
  /** The token of the order that this browser began last. */
  lastToken?: string;
}

interface FilledForm {
  values: Record<string, string>;
  errors: Record<string, string>;
}

/** The public ticket page, up to the moment that seats are held. */
@Injectable()
export class StorefrontService {
  constructor(
    @Inject(Payments) private readonly payments: Payments | null,
    private readonly shows: ShowsRepository,
    private readonly orders: OrdersRepository,
    private readonly holds: Holds,
    private readonly gigs: GigsService,
    private readonly media: MediaService,
    private readonly limits: RateLimits,
    private readonly signer: Signer,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async page(slug: string, { lastToken }: Visitor, form?: FilledForm): Promise<string> {
    const [show, now] = [await this.publishedShow(slug), this.clock.now()];
    const last = lastToken ? await this.orders.byToken(lastToken) : undefined;
    const held = last && awaitsCard(last, now) ? last : undefined;
    const [offers, lineup] = await Promise.all([
      this.offers(show, held ? [held] : []),
      this.gigs.withSentAdvances(show.gigId).then(lineupOf),
    ]);
    const closed = CLOSED_NOTES[saleStateOf(show, now)];
    const leadPrice = closed ? undefined : leadPriceOf(offers);
    const poster = lineup.flatMap((act) => act.photos)[0];
    return render('tickets/page', {
      show,
      when: whenOf(show),
      lineup,
      poster,
      offers,
      leadPrice,
      closed,
      holdMinutes: SEAT_HOLD_MINUTES,
      order: last &&
        (held || last.processing || last.seats === 'sold') && {
          held,
          tickets: countOf(last.quantity, 'ticket'),
          path: orderPathOf(last),
        },
      values: form?.values ?? {
        tierId: held?.tierId,
        quantity: held?.quantity,
        name: held?.buyerName,
        email: held?.buyerEmail,
      },
      errors: form?.errors ?? {},
      openGraph: {
        type: 'website',
        title: `${show.title} at ${show.venueName}`,
        description: joinDetails(whenOf(show), leadPrice ?? closed?.heading),
        url: this.settings.publicUrl + pagePathOf(show),
        image: poster && this.media.lastingUrl(poster.id),
      },
    });
  }

  /** Holds the seats and gives the order's token, or else the page again with what is wrong. */
  async checkOut(
    slug: string,
    visitor: Visitor,
    values: FilledForm['values'],
  ): Promise<{ token: string } | { page: string }> {
    const show = await this.publishedShow(slug);
    await this.limits.spend(CHECKOUTS, `${show.gigId} ${visitor.address}`);
    const refuse = async (errors: FilledForm['errors']) => ({
      page: await this.page(slug, visitor, { values, errors }),
    });
    if (!isSelling(show, this.clock.now())) return refuse({});
    const { data: wanted, error } = checkoutSchema.safeParse(values);
    if (error) return refuse(problemsByField(error.issues));

    const buyerKey = this.signer.sign(`buyer ${wanted.email} ${visitor.address}`);
    const own = await this.orders.heldBy(show.gigId, buyerKey, visitor.lastToken);
    const left = (await this.offers(show, own)).find(({ id }) => id === wanted.tierId)?.left;
    if (left && left < wanted.quantity) return refuse({ quantity: `Only ${left} left` });
    if (show.tiers.some((tier) => tier.id === wanted.tierId && freeSeats(tier) < wanted.quantity))
      await this.holds.releaseLapsed(show.gigId);

    const token = left && (await this.holds.take(show.gigId, wanted, buyerKey, visitor.lastToken));
    return token ? { token } : refuse({ tierId: 'Those tickets have just gone' });
  }

  private async publishedShow(slug: string): Promise<Show> {
    const show = await this.shows.findBySlug(slug);
    if (!show?.published || !show.venueId) throw new NotFoundException('These tickets are not on sale');
    return show;
  }

  private async offers(show: Show, ownHolds: Order[]) {
    const now = this.clock.now();
    const lapsed = (await this.orders.lapsed(now, show.gigId)).filter((order) => !order.processing);
    return offersOf(show, required(this.payments).cardRate, [
      ...lapsed,
      ...ownHolds.filter((order) => awaitsCard(order, now)),
    ]);
  }
}
