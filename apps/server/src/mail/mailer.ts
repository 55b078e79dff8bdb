/** A calendar file that mail programs offer to add, update or remove. */
export interface CalendarAttachment {
  method: 'PUBLISH' | 'REQUEST' | 'CANCEL';
  content: string;
}

export interface Email {
  to: string;
  replyTo?: string;
  subject: string;
  html: string;
  text: string;
  calendar?: CalendarAttachment;
}

export abstract class Mailer {
  /** The bare address that its mail comes from. */
  abstract readonly address: string;
  abstract deliver(email: Email): Promise<void>;
}
