import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { Email, Mailer } from './mailer';

/** In milliseconds. Someone waits for a sign-in mail, so a silent server must fail inside the app's 15 s. */
const TIMEOUTS = { connectionTimeout: 6000, greetingTimeout: 6000, socketTimeout: 12_000 };

export class SmtpMailer implements Mailer {
  readonly address: string;
  private readonly transport;

  constructor(smtpUrl: string, from: string) {
    this.address = addressparser(from)[0]?.address ?? from;
    const url = new URL(smtpUrl);
    for (const [name, ms] of Object.entries(TIMEOUTS)) {
      if (!url.searchParams.has(name)) url.searchParams.set(name, String(ms));
    }
    this.transport = nodemailer.createTransport(url.href, { from });
  }

  async deliver({ calendar, ...email }: Email): Promise<void> {
    await this.transport.sendMail({ ...email, icalEvent: calendar });
  }
}
