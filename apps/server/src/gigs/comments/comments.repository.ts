import { Injectable } from '@nestjs/common';
import type { GigComment, PageQuery } from '@roomtone/core';
import { z } from 'zod';
import { Database, empty, sql } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';

const COMMENT = sql`
  id, number, text, side, created_at,
  (SELECT json_build_object('id', id, 'displayName', display_name) FROM users WHERE id = author_id) AS author`;

@Injectable()
export class CommentsRepository {
  constructor(private readonly db: Database) {}

  /** Newest first. */
  async listOf(gigId: string, { cursor, limit }: PageQuery) {
    const last = readCursor(cursor, z.int());
    const rows = await this.db.many<GigComment & { number: number }>(sql`
      SELECT ${COMMENT} FROM gig_comments WHERE gig_id = ${gigId} ${last ? sql`AND number < ${last}` : empty}
      ORDER BY number DESC LIMIT ${limit + 1}`);
    return toPage(rows, limit, (comment) => comment.number);
  }

  get(gigId: string, id: string) {
    return this.db.one<GigComment>(
      sql`SELECT ${COMMENT} FROM gig_comments WHERE id = ${id} AND gig_id = ${gigId}`,
    );
  }

  add(gigId: string, authorId: string, side: string, text: string) {
    return this.db.one<GigComment>(sql`
      INSERT INTO gig_comments (gig_id, author_id, side, text) VALUES (${gigId}, ${authorId}, ${side}, ${text})
      RETURNING ${COMMENT}`);
  }

  remove(id: string) {
    return this.db.run(sql`DELETE FROM gig_comments WHERE id = ${id}`);
  }
}
