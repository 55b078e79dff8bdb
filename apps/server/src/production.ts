import type { Adapters } from './adapters';
import { systemClock } from './common/clock';
import { SmtpMailer } from './mail/smtp-mailer';
import { readSettings, SetupError } from './settings';
import { MediaStore } from './storage/media-store';
import { FfmpegTranscoder } from './takes/audio/ffmpeg-transcoder';
import { paymentsFromEnvironment } from './tickets/payments/stripe-settings';

/** The settings and real adapters that the server and the admin command both run on. */
export async function productionSetup() {
  const settings = readSettings(process.env);
  const adapters: Adapters = {
    clock: systemClock,
    mailer: new SmtpMailer(settings.smtpUrl, settings.mailFrom),
    mediaStore: await MediaStore.open(settings.mediaDir),
    payments: paymentsFromEnvironment(process.env),
    transcoder: await FfmpegTranscoder.find(),
  };
  return { settings, adapters };
}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
