import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, Logger, NotFoundException, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { NOT_FOUND } from '../http/errors';
import { Settings } from '../settings';
import { columnTypes } from './column-types';

export { default as sql, empty, join, raw, type Sql } from 'sql-template-tag';

interface Transaction {
  client: pg.PoolClient;
  afterCommit: (() => void)[];
}

const camelCase = (name: string) => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/** Runs SQL, inside the surrounding `transaction` where there is one. Rows come back with camelCase keys. */
@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly pool: pg.Pool;
  private readonly current = new AsyncLocalStorage<Transaction>();

  constructor(settings: Settings) {
    this.pool = new pg.Pool({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: 10_000,
      options: '-c TimeZone=UTC -c jit=off',
      types: columnTypes,
    });
    // A cut connection fails its query and is replaced; unheard, the event would end the process.
    this.pool.on('error', (error) => Logger.warn(error.message, 'Database'));
    this.pool.on('connect', (client) => client.on('error', () => {}));
  }

  async many<Row>({ text, values }: Sql): Promise<Row[]> {
    const { fields, rows } = await this.connection().query<unknown[]>({ text, values, rowMode: 'array' });
    const names = fields.map((field) => camelCase(field.name));
    return rows.map((row) => Object.fromEntries(names.map((name, column) => [name, row[column]])) as Row);
  }

  async maybe<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.many<Row>(query))[0];
  }

  /** The first row; without one the request ends in 404. */
  async one<Row>(query: Sql): Promise<Row> {
    const row = await this.maybe<Row>(query);
    if (!row) throw new NotFoundException(NOT_FOUND);
    return row;
  }

  /** Returns how many rows changed. */
  async run({ text, values }: Sql): Promise<number> {
    return (await this.connection().query(text, values)).rowCount ?? 0;
  }

  /** Everything that `work` queries or queues commits together. Inside another transaction, it joins that one. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.current.getStore()) return work();
    const client = await this.pool.connect();
    const transaction: Transaction = { client, afterCommit: [] };
    let broken = false;
    try {
      await client.query('BEGIN');
      const result = await this.current.run(transaction, work);
      await client.query('COMMIT');
      for (const callback of transaction.afterCommit) callback();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  afterCommit(callback: () => void): void {
    const transaction = this.current.getStore();
    if (transaction) transaction.afterCommit.push(callback);
    else callback();
  }

  /** The bare connection, for a library that brings its own SQL. */
  connection(): Pick<pg.Pool, 'query'> {
    return this.current.getStore()?.client ?? this.pool;
  }

  onApplicationShutdown() {
    return this.pool.end();
  }
}
