import { Injectable } from '@nestjs/common';
import { countOf, formatCents, formatDay } from '@roomtone/core';
import { Mail } from '../../mail/mail';
import { Settings } from '../../settings';
import { whenOf, type Show } from '../shows/show';
import { orderPathOf, type Order } from './order';
import { explainRefund, receiptLines, REFUND_WAIT } from './wording';

/** Queues the letters about an order, as part of the surrounding transaction. */
@Injectable()
export class OrderMail {
  constructor(
    private readonly mail: Mail,
    private readonly settings: Settings,
  ) {}

  receipt(show: Show, order: Order) {
    return this.mail.queue(order.buyerEmail, {
      subject: `Your tickets for ${show.title}`,
      heading: 'You’re on the list',
      paragraphs: [
        `Thanks, ${order.buyerName}. You have ${countOf(order.quantity, 'ticket')} for ${show.title}.`,
      ],
      facts: [
        ['When', whenOf(show, '\n')],
        ['Where', `${show.venueName}\n${show.address}`],
        ...receiptLines(order),
        ['Total paid', formatCents(order.amountCents)],
      ],
      action: this.linkToTickets(order),
      code: { label: 'Give your name or this code at the door', value: order.code },
      footnote: `This is your receipt. The tickets are sold by ${show.venueName}, who can answer any question about them.`,
    });
  }

  moved(show: Show, order: Order) {
    return this.mail.queue(order.buyerEmail, {
      subject: `New date: ${show.title}`,
      heading: 'The show has moved',
      paragraphs: [
        `Your tickets for ${show.title} are good for the new date. If you can’t make it, ask ${show.venueName} for a refund.`,
      ],
      facts: [
        ['When', whenOf(show, '\n')],
        ['Order code', order.code],
      ],
      action: this.linkToTickets(order),
    });
  }

  refund(show: Show, order: Order) {
    const { heading, text } = explainRefund(show, order);
    return this.mail.queue(order.buyerEmail, {
      subject: `${heading}: ${show.title}`,
      heading,
      paragraphs: [text, `All that you paid, fees included, is going back to your card. ${REFUND_WAIT}`],
      facts: [
        ['Refund', formatCents(order.amountCents)],
        ['Order code', order.code],
      ],
    });
  }

  async refundFailed(show: Show, order: Order) {
    if (!show.venueId) return;
    await this.mail.notify(show.venueId, {
      subject: `A refund failed: ${show.title}`,
      heading: 'A buyer is still owed',
      paragraphs: [
        'Check your Stripe balance, then try again in Roomtone. Any other refund that fails for this show is listed there too.',
      ],
      facts: [
        ['Show', `${show.title}, ${formatDay(show.date)}`],
        ['Buyer', `${order.buyerName}\n${order.buyerEmail}`],
        ['Owed', formatCents(order.amountCents - order.refundedCents)],
      ],
      quote: order.refundProblem ?? undefined,
      action: {
        label: 'Open ticket sales',
        url: this.mail.linkToApp(`gigs/tickets/${show.gigId}?workspace=${show.venueId}`),
      },
    });
  }

  private linkToTickets(order: Order) {
    return { label: 'Open your tickets', url: this.settings.publicUrl + orderPathOf(order) };
  }
}
