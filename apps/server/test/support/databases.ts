import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** The dev database. Tests and the benchmark make databases of their own on the same server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@localhost/roomtone_dev`;

const urlOf = (name: string) => Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${name}` }).href;
const nameOf = (url: string) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

/** Runs one statement on a connection of its own, and returns the rows. */
export async function query<Row extends object>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const problem = cause.message || cause.code;
    throw new Error(
      `PostgreSQL is needed at ${client.host}:${client.port}, or at DATABASE_URL (${problem})`,
      { cause },
    );
  });
  return (await client.query<Row>(text, values).finally(() => client.end())).rows;
}

export async function createDatabase(url: string): Promise<void> {
  await query(urlOf('postgres'), `CREATE DATABASE ${nameOf(url)}`);
}

export async function createTemporaryDatabase() {
  const url = urlOf(`roomtone_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url);
  return { url, drop: () => query(urlOf('postgres'), `DROP DATABASE ${nameOf(url)} WITH (FORCE)`) };
}
