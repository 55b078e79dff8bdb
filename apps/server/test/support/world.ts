import { randomUUID } from 'node:crypto';
import type { Role, User, Workspace } from '@roomtone/core';
import { hashToken, randomToken } from '../../src/common/tokens';
import { Client, Person } from './client';
import { query } from './databases';

export const HOME_ZONE = 'America/New_York';

/** A running server, with short cuts for peopling it. API tests, browser tests, the demo and the benchmark share it. */
export class World {
  constructor(
    public url = '',
    public databaseUrl = '',
  ) {}

  /** Someone who is not signed in. */
  get visitor(): Client {
    return new Client(this.url);
  }

  /** Plain SQL with $1 parameters; rows keep their column names. */
  sql<Row extends object>(text: string, values?: unknown[]): Promise<Row[]> {
    return query<Row>(this.databaseUrl, text, values);
  }

  /** A signed-in account, made without the e-mail round trip. */
  async person(name = 'Vera Lind', email = `${randomUUID()}@example.com`): Promise<Person> {
    const token = randomToken();
    await this.sql(
      `WITH person AS (
         INSERT INTO users (email, display_name) VALUES ($1, $2)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
       )
       INSERT INTO sessions (user_id, token_hash) SELECT id, $3 FROM person`,
      [email, name, hashToken(token)],
    );
    return new Person(this.url, { token, user: await new Client(this.url, token).get<User>('/me') });
  }

  band(admin: Person, fields = {}): Promise<Workspace> {
    return admin.post('/bands', { name: 'The Late Ferries', timeZone: HOME_ZONE, ...fields });
  }

  venue(owner: Person, fields = {}): Promise<Workspace> {
    return owner.post('/venues', {
      name: 'The Lantern Room',
      city: 'Providence',
      timeZone: HOME_ZONE,
      ...fields,
    });
  }

  /** Puts someone in a band or venue, without the invite round trip. */
  async join(
    person: Person,
    workspace: Workspace,
    role: Role = workspace.kind === 'band' ? 'member' : 'staff',
  ) {
    await this.sql(`INSERT INTO memberships (user_id, ${workspace.kind}_id, role) VALUES ($1, $2, $3)`, [
      person.user.id,
      workspace.id,
      role,
    ]);
    return person;
  }
}
