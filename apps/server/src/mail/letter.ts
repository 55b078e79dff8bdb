import { render } from '../http/views';
import type { CalendarAttachment, Email } from './mailer';

/** What an e-mail says. Every part is plain text; one template gives all letters their look. */
export interface Letter {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Labelled lines: ["When", "Fri, Feb 12, 7:00 pm"]. */
  facts?: [label: string, value: string][];
  /** Someone's own words, set apart. */
  quote?: string;
  action?: { label: string; url: string };
  /** Something to type in or show at a door, set large. */
  code?: { label: string; value: string };
  footnote?: string;
  replyTo?: string;
  calendar?: CalendarAttachment;
}

export function compose(to: string, letter: Letter): Email {
  const { subject, replyTo, calendar, action, code } = letter;
  const blocks = [
    letter.heading,
    ...letter.paragraphs,
    letter.facts?.map(([label, value]) => `${label}: ${value}`).join('\n'),
    letter.quote,
    action && `${action.label}: ${action.url}`,
    code && `${code.label}: ${code.value}`,
    letter.footnote,
  ];
  return {
    to,
    replyTo,
    subject,
    calendar,
    html: render('letter', letter),
    text: blocks.filter(Boolean).join('\n\n'),
  };
}
