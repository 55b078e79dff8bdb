import { build, type Rolldown } from 'vite';
import { serverBundle, startProcess, type ServerProcess } from '../../apps/server/test/support/processes';
import { DEV_SERVER_ENTRY } from './temporary-stack';

/** Runs the dev server, and again after each change to its source. Resolves, once it answers, with what stops it. */
export async function watchServer(env: Parameters<typeof startProcess>[1]): Promise<() => Promise<void>> {
  const { config, file } = serverBundle('dev', DEV_SERVER_ENTRY);
  const watcher = (await build({
    ...config,
    build: { ...config.build, watch: {} },
  })) as Rolldown.RolldownWatcher;
  let running: Promise<ServerProcess | void> = Promise.resolve();
  const stopRunning = async () => (await running)?.stop();

  await new Promise((resolve, reject) => {
    watcher.on('event', (event) => {
      if (event.code === 'ERROR') reject(event.error);
      if (event.code !== 'BUNDLE_END') return;
      const started = stopRunning().then(() => startProcess(file, env));
      started.then(resolve, reject);
      // A server that fails to start has said why; the next change tries again.
      running = started.catch(() => {});
    });
  });

  return async () => {
    await watcher.close();
    await stopRunning();
  };
}
