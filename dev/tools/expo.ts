import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a project. It needs no account and no internet. */
export function expo(
  project: string,
  args: string[],
  { env, stdio = 'inherit' }: SpawnOptions = {},
): ChildProcess {
  return spawn(process.execPath, [cli, ...args], {
    cwd: join(ROOT, project),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...process.env, ...env },
    stdio,
  });
}
