import { Injectable } from '@nestjs/common';
import type { Overwritten, RecordKind } from '@roomtone/core';
import { Database, raw, sql } from '../database/database';
import { KINDS, type Edit } from './edit';

const VERSIONS_KEPT = 20;

@Injectable()
export class EditsRepository {
  constructor(private readonly db: Database) {}

  /** Holds other saves of the record back until the transaction ends. It may have no row to lock yet. */
  lock({ id }: Edit) {
    return this.db.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${id}, 0))`);
  }

  stamp({ kind, id }: Edit, updatedAt: string) {
    return this.db.run(sql`UPDATE ${raw(KINDS[kind].table)} SET updated_at = ${updatedAt} WHERE id = ${id}`);
  }

  async keepOverwritten({ kind, bandId, id, editorId }: Edit, record: object, at: string) {
    const column = raw(KINDS[kind].column);
    await this.db.run(sql`
      INSERT INTO overwritten_versions (band_id, ${column}, record, overwritten_by, overwritten_at)
      VALUES (${bandId}, ${id}, ${JSON.stringify(record)}, ${editorId}, ${at})`);
    await this.db.run(sql`
      DELETE FROM overwritten_versions WHERE id IN (
        SELECT id FROM overwritten_versions WHERE ${column} = ${id}
        ORDER BY overwritten_at DESC OFFSET ${VERSIONS_KEPT}
      )`);
  }

  listOverwritten(kind: RecordKind, id: string) {
    return this.db.many<Overwritten<object>>(sql`
      SELECT version.id, record, users.display_name AS overwritten_by, overwritten_at
      FROM overwritten_versions AS version LEFT JOIN users ON users.id = version.overwritten_by
      WHERE ${raw(KINDS[kind].column)} = ${id}
      ORDER BY overwritten_at DESC`);
  }

  async removeOverwritten(id: string) {
    await this.db.run(sql`DELETE FROM overwritten_versions WHERE id = ${id}`);
  }
}
