import { ForbiddenException, Injectable, NotFoundException } from '@nestjs/common';
import { idSchema, NOT_ALLOWED, type Role, type Workspace } from '@roomtone/core';
import { Database, sql } from '../database/database';
import { NOT_FOUND } from '../http/errors';
import type { Resource } from './resources';

/** The one place that decides who may reach a band's or a venue's records. */
@Injectable()
export class Access {
  constructor(private readonly db: Database) {}

  /** The user's bands and venues that hold a record: 404 if there is no record, 403 if there are none. */
  async require(
    userId: string,
    resource: Resource,
    id: unknown,
    roles: Role[] = [],
  ): Promise<[Workspace, ...Workspace[]]> {
    const holders = await this.db.many<Omit<Workspace, 'role'> & { role: Role | null }>(sql`
      SELECT workspace.*, role
      FROM (${this.holders(resource, id)}) AS holder (id)
      LEFT JOIN memberships ON workspace_id = holder.id AND user_id = ${userId}
      LEFT JOIN LATERAL (SELECT * FROM workspaces WHERE id = holder.id LIMIT 1) AS workspace ON true`);
    if (!holders.length) throw new NotFoundException(NOT_FOUND);
    const [first, ...others] = holders.filter(
      (holder): holder is Workspace => holder.role !== null && (!roles.length || roles.includes(holder.role)),
    );
    if (!first) throw new ForbiddenException(NOT_ALLOWED);
    return [first, ...others];
  }

  /** For an id inside a body: whether that record exists, and 403 if it is not this band's or venue's. */
  async existsIn(workspaceId: string, resource: Resource, id: string): Promise<boolean> {
    const holders = await this.db.many<{ id: string }>(
      sql`SELECT id FROM (${this.holders(resource, id)}) AS holder (id)`,
    );
    if (holders.length && !holders.some((holder) => holder.id === workspaceId))
      throw new ForbiddenException(NOT_ALLOWED);
    return holders.length > 0;
  }

  /** As `existsIn`, with 404 for a record that is gone. */
  async requireIn(workspaceId: string, resource: Resource, id: string): Promise<void> {
    if (!(await this.existsIn(workspaceId, resource, id))) throw new NotFoundException(NOT_FOUND);
  }

  private holders(resource: Resource, id: unknown) {
    const parsed = idSchema.safeParse(id);
    if (!parsed.success) throw new NotFoundException(NOT_FOUND);
    return resource.holders(parsed.data);
  }
}
