import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { randomToken } from '../../src/common/tokens';
import { createTemporaryDatabase } from './databases';
import { freePort } from './ports';
import { bundleServer, startProcess } from './processes';
import { World } from './world';

/** A real SMTP server on loopback, which can be stopped and started again. */
async function postOffice() {
  const [port, received] = [await freePort(), []];
  let server;
  const onData = (stream, _session, done) =>
    simpleParser(stream).then((mail) => done(null, String(received.push(mail))), done);
  return {
    url: `smtp://127.0.0.1:${port}`,
    mailTo: (address) => received.find((mail) => mail.to.text === address),
    async start() {
      server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 50,
        onData,
      });
      await once(server.on('error', () => {}).listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

/** The production build with its own database, media folder and SMTP server, for the length of one test. */
export async function deploy(name: string, entry?: string) {
  const [file, database, smtp, folder] = await Promise.all([
    bundleServer(name, entry),
    createTemporaryDatabase(),
    postOffice(),
    mkdtemp(join(tmpdir(), 'roomtone-')),
  ]);
  const processes = [];
  await smtp.start();
  onTestFinished(async () => {
    await Promise.all(processes.map((process) => process.stop('SIGKILL')));
    await Promise.all([
      smtp.stop(),
      database.drop(),
      rm(folder, { recursive: true, force: true, maxRetries: 5 }),
    ]);
  });

  const env = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    APP_SECRET: randomToken(),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Roomtone <hello@roomtone.example>',
    MEDIA_DIR: join(folder, 'media'),
  };

  async function start() {
    const port = String(await freePort());
    const url = `http://127.0.0.1:${port}`;
    const process = await startProcess(file, { ...env, PORT: port, PUBLIC_URL: url });
    processes.push(process);
    return Object.assign(new World(url, database.url), process);
  }

  return { file, env, smtp, start };
}
