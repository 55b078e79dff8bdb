import {
  billTitle,
  formatDay,
  formatTimeOfDay,
  nameAdvanceParts,
  type Advance,
  type GigComment,
  type GigSummary,
} from '@roomtone/core';
import type { Letter } from '../mail/letter';

function gigLetter(gig: GigSummary, heading: string, ...paragraphs: string[]): Letter {
  const doors = gig.doorsAt ? `\nDoors ${formatTimeOfDay(gig.doorsAt)}` : '';
  return {
    subject: `${heading}: ${gig.venueName}, ${formatDay(gig.date)}`,
    heading,
    paragraphs,
    facts: [
      ['When', formatDay(gig.date, 'dated') + doors],
      ['Where', gig.venueName],
      ['Bill', billTitle(gig.bill)],
    ],
  };
}

/** What the acts should hear of a change that their venue made, if anything. */
export function gigChangedLetter(before: GigSummary, after: GigSummary): Letter | undefined {
  const says = (heading: string, news: string) => gigLetter(after, heading, `${after.venueName} ${news}.`);
  if (after.status === 'cancelled')
    return before.status === 'cancelled' ? undefined : says('Gig cancelled', 'has cancelled this gig');
  if (after.status === 'played') return undefined;
  if (after.date !== before.date)
    return says('Gig moved', `has moved your gig from ${formatDay(before.date)}`);
  if (after.status !== before.status)
    return after.status === 'hold'
      ? says('Gig on hold', 'is holding this date for you. It is not confirmed')
      : says('Gig confirmed', 'has confirmed your gig');
  return after.doorsAt === before.doorsAt ? undefined : says('New doors time', 'has set when doors open');
}

export const offTheBillLetter = (gig: GigSummary, actName: string) =>
  gigLetter(gig, 'Off the bill', `${gig.venueName} has taken ${actName} off this bill.`);

export const bandGoneLetter = (gig: GigSummary, bandName: string) =>
  gigLetter(
    gig,
    `${bandName} left Roomtone`,
    'They are still on this bill by name, but their advance and guest list are gone. Check that they still mean to play.',
  );

/** `advance` is as it stood just before this sending. */
export function advanceLetter(gig: GigSummary, actName: string, { changedParts }: Advance): Letter {
  return changedParts.length
    ? gigLetter(gig, `${actName} updated their advance`, `What changed: ${nameAdvanceParts(changedParts)}.`)
    : gigLetter(
        gig,
        `${actName} sent their advance`,
        'What they need for the night is on one page, ready to print.',
      );
}

export const commentLetter = (gig: GigSummary, { side, text }: GigComment, authorName: string): Letter => ({
  ...gigLetter(gig, `A comment from ${side}`, `${authorName} wrote on the gig page.`),
  quote: text,
});
