import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { randomToken } from '../../src/common/tokens';
import { Jobs } from '../../src/jobs/jobs';
import { createServer } from '../../src/server';
import { MediaStore } from '../../src/storage/media-store';
import { FfmpegTranscoder } from '../../src/takes/audio/ffmpeg-transcoder';
import { FakeClock } from '../fakes/fake-clock';
import { FakeMailer } from '../fakes/fake-mailer';
import { FakePayments } from '../fakes/fake-payments';
import { createTemporaryDatabase } from './databases';
import { freePort } from './ports';
import { World } from './world';

export class TestServer extends World {
  readonly clock = new FakeClock();
  readonly mailer = new FakeMailer();
  payments!: FakePayments;
  mediaStore!: MediaStore;
  app!: NestExpressApplication;

  /** Runs a scheduled chore at once, by the test's clock. */
  runChore(name: string): Promise<void> {
    return this.app.get(Jobs).runChore(name);
  }
}

/** One server for a test file, in this process: real PostgreSQL, disk, ffmpeg and jobs; fake mail, payments and clock. */
export function useServer(): TestServer {
  const server = new TestServer();
  let dropDatabase: () => Promise<unknown>;

  beforeAll(async () => {
    ({ url: server.databaseUrl, drop: dropDatabase } = await createTemporaryDatabase());
    const port = await freePort();
    server.url = `http://127.0.0.1:${port}`;
    server.payments = new FakePayments(server.url);
    server.mediaStore = await MediaStore.open(await mkdtemp(join(tmpdir(), 'roomtone-')));
    const { clock, mailer, payments, mediaStore, databaseUrl } = server;
    server.app = await createServer(
      {
        databaseUrl,
        publicUrl: server.url,
        appUrl: 'roomtone://',
        appSecret: randomToken(),
        trustedProxies: 0,
      },
      { clock, mailer, payments, mediaStore, transcoder: await FfmpegTranscoder.find() },
    );
    await server.app.listen(port, '127.0.0.1');
    await server.app.get(Jobs).startWorking();
  });

  afterEach(() => {
    server.clock.reset();
    server.mailer.down = false;
  });

  afterAll(async () => {
    await server.app?.close();
    await dropDatabase();
    await rm(server.mediaStore.root, { recursive: true, force: true });
  });

  return server;
}
