import { z } from 'zod';
import { systemClock } from '../../apps/server/src/common/clock';
import { exitWith } from '../../apps/server/src/production';
import { createServer, serve } from '../../apps/server/src/server';
import { parseEnvironment } from '../../apps/server/src/settings';
import { MediaStore } from '../../apps/server/src/storage/media-store';
import { FfmpegTranscoder } from '../../apps/server/src/takes/audio/ffmpeg-transcoder';
import { FakeMailer } from '../../apps/server/test/fakes/fake-mailer';
import { devPages } from './dev-pages';
import { pretendPayments } from './pretend-payments';

const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  PORT: z.coerce.number(),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.string(),
  APP_URL: z.string(),
  MEDIA_DIR: z.string(),
  LOG_MAIL: z.stringbool().default(false),
});

try {
  const env = parseEnvironment(environmentSchema, process.env);
  const settings = {
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    appUrl: env.APP_URL,
    appSecret: 'only for development: anyone can read this',
    trustedProxies: 0,
  };
  const mailer = new FakeMailer(({ to, subject, text }) => {
    if (env.LOG_MAIL) console.log(`Mail to ${to}: ${subject} ${/http\S+token=\S+/.exec(text)?.[0] ?? ''}`);
  });
  const { payments, pages: paymentPages } = await pretendPayments(settings.publicUrl, env.MEDIA_DIR);
  const app = await createServer(settings, {
    clock: systemClock,
    mailer,
    payments,
    mediaStore: await MediaStore.open(env.MEDIA_DIR),
    transcoder: await FfmpegTranscoder.find(),
  });
  app.use('/dev', devPages(app, mailer), paymentPages);
  await serve(app, { port: env.PORT, host: env.HOST });
} catch (error) {
  exitWith(error);
}
