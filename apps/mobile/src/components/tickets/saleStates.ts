import type { SaleState, TicketPage } from '@roomtone/core';
import type { Tone } from '@/components/common';

export const SALE_STATES: Record<SaleState, { label: string; tone: Tone }> = {
  draft: { label: 'Not published', tone: 'waiting' },
  on_sale: { label: 'On sale', tone: 'good' },
  sold_out: { label: 'Sold out', tone: 'primary' },
  paused: { label: 'Paused', tone: 'waiting' },
  ended: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
};

export const outOf = (part: number, whole: number) =>
  `${part.toLocaleString('en-US')} of ${whole.toLocaleString('en-US')}`;

export const soldLabel = ({ sold, quantity }: Pick<TicketPage, 'sold' | 'quantity'>) =>
  `${outOf(sold, quantity)} sold`;
