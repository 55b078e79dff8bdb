import { homedir, networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createDatabase, DEV_DATABASE_URL, query } from '../apps/server/test/support/databases';
import { eventually } from '../apps/server/test/support/eventually';
import { World } from '../apps/server/test/support/world';
import { seedDemo } from './demo';
import { expo } from './tools/expo';
import { watchServer } from './tools/watch-server';

const forPhone = process.argv[2] === 'phone';
const { PORT = '3000', PREVIEW_PORT = '8081' } = process.env;
// Media belongs with its database, which outlives any one checkout.
const mediaDir =
  process.env.MEDIA_DIR ?? join(homedir(), '.local/share/roomtone', new URL(DEV_DATABASE_URL).pathname);

function lanAddress(): string {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!lan) throw new Error('A phone needs this computer to be on a network');
  return lan.address;
}

async function start() {
  const serverUrl = `http://${forPhone ? lanAddress() : 'localhost'}:${PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;

  await query(DEV_DATABASE_URL, 'SELECT').catch(() => createDatabase(DEV_DATABASE_URL));
  const stopServer = await watchServer({
    PORT,
    HOST: forPhone ? '0.0.0.0' : '127.0.0.1',
    PUBLIC_URL: serverUrl,
    APP_URL: forPhone ? 'roomtone://' : `${previewUrl}/`,
    DATABASE_URL: DEV_DATABASE_URL,
    MEDIA_DIR: mediaDir,
    LOG_MAIL: 'true',
  });

  const env = { EXPO_PUBLIC_API_URL: serverUrl };
  const metro = forPhone
    ? expo('apps/mobile', ['start', '--port', PREVIEW_PORT], { env })
    : expo('dev/preview', ['start', '--web', '--localhost', '--port', PREVIEW_PORT], {
        env,
        stdio: ['ignore', 'inherit', 'inherit'],
      });
  metro.on('exit', (code) => void stopServer().then(() => process.exit(process.exitCode ?? code ?? 0)));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => metro.kill());

  const world = new World(`http://127.0.0.1:${PORT}`, DEV_DATABASE_URL);
  if (!(await world.sql('SELECT FROM users LIMIT 1')).length) {
    console.log('Making the demo…');
    await seedDemo(world).catch((error: unknown) => console.error('The demo is incomplete:', error));
  }

  const metroAnswers = () => fetch(`${previewUrl}/status`).catch(() => undefined);
  await eventually('Metro to start', metroAnswers, { timeoutMs: 300_000, everyMs: 200 });
  console.log(`\nRoomtone is running. Ctrl-C stops it.`);
  if (!forPhone) console.log(`  App                    ${previewUrl}`);
  console.log(
    `  Test logins and inbox  ${serverUrl}/dev\n  API                    ${serverUrl}/openapi.json\n`,
  );
}

await start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
