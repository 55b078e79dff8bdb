import {
  formatMoment,
  formatTimeSlot,
  formatTimeZone,
  type Poll,
  type User,
  type Workspace,
} from '@roomtone/core';
import type { Letter } from '../../mail/letter';

export function pollLetter(author: User, { name, timeZone }: Workspace, poll: Poll, url: string): Letter {
  const facts: Letter['facts'] = [
    ['Slots', poll.slots.map((slot) => formatTimeSlot(slot, timeZone)).join('\n')],
  ];
  if (poll.place) facts.push(['Where', poll.place]);
  facts.push(['Vote by', formatMoment(poll.deadline, timeZone)]);

  return {
    subject: `New poll for ${name}: ${poll.title}`,
    heading: poll.title,
    paragraphs: [`${author.displayName} asks when ${name} can rehearse. All in ${formatTimeZone(timeZone)}.`],
    facts,
    action: { label: 'Vote', url },
  };
}
