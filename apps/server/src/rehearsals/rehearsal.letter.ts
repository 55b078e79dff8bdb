import { formatTimeSlot, formatTimeZone, type Rehearsal, type Workspace } from '@roomtone/core';
import type { Letter } from '../mail/letter';

const ABOUT_THE_FILE = {
  confirmed: 'adds it to your calendar',
  moved: 'moves it in your calendar',
  renamed: 'updates it in your calendar',
  cancelled: 'takes it off your calendar',
};

function newsOf(rehearsal: Rehearsal, before: Rehearsal | undefined): keyof typeof ABOUT_THE_FILE {
  if (rehearsal.cancelledAt) return 'cancelled';
  if (!before) return 'confirmed';
  const moved = (['startsAt', 'endsAt', 'place'] as const).some((part) => before[part] !== rehearsal[part]);
  return moved ? 'moved' : 'renamed';
}

export function rehearsalLetter(
  band: Workspace,
  rehearsal: Rehearsal,
  before: Rehearsal | undefined,
  url: string,
): Letter {
  const news = newsOf(rehearsal, before);
  const when = formatTimeSlot(rehearsal, band.timeZone);
  const facts: Letter['facts'] = [
    ['What', rehearsal.title],
    ['When', `${when}\n${formatTimeZone(band.timeZone)}`],
  ];
  if (rehearsal.place) facts.push(['Where', rehearsal.place]);
  if (before && news === 'moved')
    facts.push(['Was', `${formatTimeSlot(before, band.timeZone)}\n${before.place}`.trim()]);

  return {
    subject: `Rehearsal ${news}: ${band.name}, ${when}`,
    heading: `Rehearsal ${news}`,
    paragraphs: [`A rehearsal of ${band.name} has been ${news}. The attached file ${ABOUT_THE_FILE[news]}.`],
    facts,
    action: { label: 'See the rehearsal', url },
  };
}
