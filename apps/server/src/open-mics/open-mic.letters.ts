import { formatMoment, formatTime, slotStart, type OpenMic, type Signup } from '@roomtone/core';
import type { Letter } from '../mail/letter';

export type PerformerLetter = (night: OpenMic, signup: Signup, cancelUrl: string) => Letter;

const factsOf = (night: OpenMic): [string, string][] => [
  ['Where', night.venueName],
  ['Starts', formatMoment(night.startsAt, night.timeZone)],
];

export const signedUpLetter: PerformerLetter = (night, { place, songs }, cancelUrl) => ({
  subject: `You’re on the list for ${night.title}`,
  heading: 'You’re on the list',
  paragraphs: [
    `You have a slot at ${night.title}. The order can change, so say hello to the host when you arrive.`,
  ],
  facts: [
    ...factsOf(night),
    ['Your slot', `Number ${place}, at about ${formatTime(slotStart(night, place), night.timeZone)}`],
    ['Songs', songs.join(' · ')],
  ],
  action: { label: 'See or cancel your slot', url: cancelUrl },
  footnote: 'The link cancels nothing until you confirm.',
});

export const movedLetter: PerformerLetter = (night, signup, cancelUrl) => ({
  ...signedUpLetter(night, signup, cancelUrl),
  subject: `${night.title} has moved`,
  heading: 'A new time',
  paragraphs: [`${night.title} has moved, and your slot with it.`],
});

export const removedLetter = (night: OpenMic): Letter => ({
  subject: `You’re off the list for ${night.title}`,
  heading: 'Your slot was cancelled',
  paragraphs: [`The host has taken you off the list for ${night.title}.`],
  facts: factsOf(night),
});

export const calledOffLetter = (night: OpenMic): Letter => ({
  subject: `${night.title} is called off`,
  heading: 'The night is off',
  paragraphs: [`${night.venueName} has called off ${night.title}.`],
  facts: [['It was set for', formatMoment(night.startsAt, night.timeZone)]],
});

export const houseBandLetter = (night: OpenMic, url: string): Letter => ({
  subject: `You’re the house band at ${night.title}`,
  heading: 'You’re the house band',
  paragraphs: [
    `${night.venueName} has ${night.houseBandName} down for ${night.title}. The songs that you are asked to back show under Gigs as people sign up.`,
  ],
  facts: factsOf(night),
  action: { label: 'See the songs', url },
});

export const stoodDownLetter = (night: OpenMic): Letter => ({
  subject: `You’re no longer backing ${night.title}`,
  heading: 'A change of house band',
  paragraphs: [`${night.venueName} no longer has ${night.houseBandName} down for ${night.title}.`],
  facts: factsOf(night),
});

export const houseBandGoneLetter = (night: OpenMic): Letter => ({
  subject: `${night.title} has lost its house band`,
  heading: `${night.houseBandName} left Roomtone`,
  paragraphs: [`The form for ${night.title} no longer offers a house band. Edit the night to name one.`],
  facts: factsOf(night),
});
