import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { createTemporaryDatabase } from '../../apps/server/test/support/databases';
import { freePort } from '../../apps/server/test/support/ports';
import { bundleServer, startProcess } from '../../apps/server/test/support/processes';
import { World } from '../../apps/server/test/support/world';
import { expo, ROOT } from './expo';

export const DEV_SERVER_ENTRY = join(ROOT, 'dev/server/main.ts');

/** Exports the preview as a release build and serves it on loopback. */
export async function serveExportedPreview() {
  const exporting = expo('dev/preview', ['export', '--platform', 'web'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(exporting, 'exit');
  if (exporting.exitCode !== 0) throw new Error('The preview did not export');
  const root = join(ROOT, 'dev/preview/dist');
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Runs the dev server as its own process, on a database and a media folder that go when it stops. */
export async function startTemporaryServer(appUrl = 'roomtone://') {
  const database = await createTemporaryDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'roomtone-'));
  const file = await bundleServer('temporary', DEV_SERVER_ENTRY);
  const port = String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const server = await startProcess(file, {
    PORT: port,
    HOST: '127.0.0.1',
    PUBLIC_URL: url,
    APP_URL: appUrl,
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDir,
  });
  return {
    world: new World(url, database.url),
    pid: server.pid,
    async stop() {
      await server.stop();
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}
