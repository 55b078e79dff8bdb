import { countOf, formatDay, type CalendarShow } from '@roomtone/core';
import type { Letter } from '../../mail/letter';
import type { RequestRow } from './requests.repository';

export type BookedNight = Pick<CalendarShow, 'id' | 'day' | 'status'>;

const listDates = ({ dates }: RequestRow): [string, string] => [
  dates.length === 1 ? 'Date' : 'Dates',
  dates.map((day) => formatDay(day, 'dated')).join('\n'),
];

export const newRequestLetter = (request: RequestRow, url: string): Letter => ({
  subject: `${request.actName} asks to play ${request.venueName}`,
  heading: 'A new booking request',
  paragraphs: [
    `${request.actName} asks for ${countOf(request.dates.length, 'date')} at ${request.venueName}.`,
  ],
  facts: [listDates(request), ...request.links.map((link): [string, string] => ['Link', link])],
  quote: request.message,
  action: { label: 'Review the request', url },
  replyTo: request.actEmail ?? undefined,
});

function outcomeOf(night: BookedNight | undefined): string {
  if (!night) return 'Not this time';
  return night.status === 'hold' ? 'On hold, not confirmed yet' : 'Confirmed';
}

export const approvedLetter = (request: RequestRow, nights: BookedNight[]): Letter => ({
  subject: `${request.venueName} approved ${countOf(nights.length, 'date')}`,
  heading: nights.every((night) => night.status === 'hold') ? 'You’re pencilled in' : 'You’re booked',
  paragraphs: [`${request.venueName} has answered the request from ${request.actName}.`],
  facts: request.dates.map((day) => [formatDay(day), outcomeOf(nights.find((night) => night.day === day))]),
  quote: request.note,
});

export const declinedLetter = (request: RequestRow): Letter => ({
  subject: `${request.venueName} declined your request`,
  heading: 'Not this time',
  paragraphs: [`${request.venueName} has declined the request from ${request.actName}.`],
  facts: [listDates(request)],
  quote: request.note,
});

export const venueGoneLetter = (request: RequestRow): Letter => ({
  subject: `${request.venueName} left Roomtone`,
  heading: 'Your request is closed',
  paragraphs: [`${request.venueName} left Roomtone before answering ${request.actName}. Ask them directly.`],
  facts: [listDates(request)],
});
