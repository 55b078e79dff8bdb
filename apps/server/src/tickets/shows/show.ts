import {
  formatDay,
  formatTimeOfDay,
  settledGigStatus,
  type FeeMode,
  type GigSummary,
  type SaleState,
  type TicketTier,
} from '@roomtone/core';

/** A gig that has a ticket page. */
export interface Show extends Pick<
  GigSummary,
  'venueId' | 'venueName' | 'address' | 'timeZone' | 'date' | 'doorsAt' | 'status'
> {
  gigId: string;
  title: string;
  slug: string;
  feeMode: FeeMode;
  published: boolean;
  /** The venue's account at the card processor, while it can take charges. */
  accountId: string | null;
  tiers: TicketTier[];
}

export const freeSeats = ({ quantity, sold, held }: TicketTier) => quantity - sold - held;

export function saleStateOf(show: Show, now: Date): SaleState {
  const status = settledGigStatus(show, now);
  if (status === 'cancelled') return 'cancelled';
  if (status === 'played') return 'ended';
  if (!show.published) return 'draft';
  if (status === 'hold' || !show.accountId) return 'paused';
  return show.tiers.every((tier) => tier.sold === tier.quantity) ? 'sold_out' : 'on_sale';
}

export const isSelling = (show: Show, now: Date): show is Show & { accountId: string } =>
  saleStateOf(show, now) === 'on_sale';

export const pagePathOf = ({ slug }: Pick<Show, 'slug'>) => `/tickets/${slug}`;

/** "Friday, Feb 12 · Doors 7:30 pm" */
export const whenOf = ({ date, doorsAt }: Pick<Show, 'date' | 'doorsAt'>, between = ' · ') =>
  [formatDay(date, 'long'), doorsAt && `Doors ${formatTimeOfDay(doorsAt)}`].filter(Boolean).join(between);
