import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { build, type InlineConfig } from 'vite';
import viteConfig from '../../vite.config';
import { eventually } from './eventually';

/** How to bundle a server entry point as the production build does, and the file that comes out. */
export function serverBundle(name: string, entry: string): { config: InlineConfig; file: string } {
  const outDir = join(import.meta.dirname, `../../.bundle-${name}`);
  const rolldownOptions = { ...viteConfig.build?.rolldownOptions, input: { main: entry } };
  return {
    config: {
      ...viteConfig,
      configFile: false,
      logLevel: 'warn',
      build: { ...viteConfig.build, outDir, rolldownOptions },
    },
    file: join(outDir, 'main.js'),
  };
}

export async function bundleServer(name: string, entry = 'src/main.ts'): Promise<string> {
  const { config, file } = serverBundle(name, entry);
  await build(config);
  return file;
}

export interface ServerProcess {
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a bundled server as a process of its own, and waits until it answers. */
export async function startProcess(
  file: string,
  env: { PORT: string } & NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--enable-source-maps', file], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  await eventually(
    'the server to start',
    async () => {
      if (child.exitCode !== null) throw new Error('The server stopped as it started');
      return (await fetch(`http://127.0.0.1:${env.PORT}/health`).catch(() => undefined))?.ok;
    },
    { timeoutMs: 90_000, everyMs: 100 },
  );
  return {
    pid: child.pid ?? 0,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
