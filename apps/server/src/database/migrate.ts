import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { SetupError } from '../settings';

/** Applies what is new in `migrations/`. Processes that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const dbClient = new pg.Client(databaseUrl);
  await dbClient.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`PostgreSQL cannot be reached at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      logger: { info() {}, warn() {}, error() {} },
    });
  } finally {
    await dbClient.end();
  }
}
