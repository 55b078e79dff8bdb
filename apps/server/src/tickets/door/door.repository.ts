import { Injectable } from '@nestjs/common';
import { foldText, idSchema, type BuyerQuery, type DoorCount, type DoorEntry } from '@roomtone/core';
import { z } from 'zod';
import { Database, empty, sql, type Sql } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import type { AdvancedGig } from '../../gigs/gigs.service';
import { matchesSearch } from '../sales/search';

/**
 * Buyers and guests as one table. The guests are handed in, since only TypeScript can fold a name for searching.
 * `narrowing` is applied to each half, which lets a page of buyers come straight off an index.
 */
function entriesOf({ id: gigId, bill }: AdvancedGig, narrowing: Sql = empty) {
  const guests = bill.flatMap((act) =>
    (act.advance?.guestList ?? []).map(({ id, name, plusOnes }) => {
      const admission = `Guest of ${act.name}`;
      return { id, name, admission, people: 1 + plusOnes, folded: foldText(`${name} ${admission}`) };
    }),
  );
  return sql`(
      (SELECT * FROM (
        SELECT id, buyer_name AS name, (SELECT name FROM ticket_tiers WHERE id = tier_id) AS admission, code,
          quantity AS people, (seats <> 'sold' OR refund_state IS NOT NULL) AS refunded,
          search_text, left(search_text, 60) AS sort_key
        FROM orders WHERE gig_id = ${gigId} AND paid_at IS NOT NULL
      ) AS buyers ${narrowing})
      UNION ALL
      (SELECT * FROM (
        SELECT id, name, admission, NULL AS code, people, false AS refunded,
          folded AS search_text, left(folded, 60) AS sort_key
        FROM json_to_recordset(${JSON.stringify(guests)})
          AS (id uuid, name text, admission text, people int, folded text COLLATE "C")
      ) AS guests ${narrowing})
    ) AS entry
    LEFT JOIN check_ins ON gig_id = ${gigId} AND entry_id = id`;
}

const selectEntries = (gig: AdvancedGig, narrowing: Sql) => sql`
  SELECT entry.*, checked_in_at, coalesce(uses, 0) AS uses FROM ${entriesOf(gig, narrowing)} ${narrowing}`;

@Injectable()
export class DoorRepository {
  constructor(private readonly db: Database) {}

  async page(gig: AdvancedGig, { q, cursor, limit }: BuyerQuery) {
    const after = readCursor(cursor, z.tuple([z.string(), idSchema]));
    const narrowing = sql`
      WHERE ${matchesSearch(q)} ${after ? sql`AND (sort_key, id) > (${after[0]}, ${after[1]})` : empty}
      ORDER BY sort_key, id LIMIT ${limit + 1}`;
    const rows = await this.db.many<DoorEntry & { sortKey: string }>(selectEntries(gig, narrowing));
    return toPage(rows, limit, (entry) => [entry.sortKey, entry.id]);
  }

  all(gig: AdvancedGig) {
    return this.db.many<DoorEntry>(selectEntries(gig, sql`ORDER BY sort_key`));
  }

  one(gig: AdvancedGig, entryId: string) {
    return this.db.one<DoorEntry>(selectEntries(gig, sql`WHERE id = ${entryId}`));
  }

  count(gig: AdvancedGig) {
    return this.db.one<DoorCount>(sql`
      SELECT coalesce(sum(people) FILTER (WHERE uses > 0), 0) AS arrived,
        coalesce(sum(people) FILTER (WHERE code IS NOT NULL), 0) AS ticket_holders,
        coalesce(sum(people) FILTER (WHERE code IS NULL), 0) AS guests
      FROM ${entriesOf(gig)} WHERE NOT refunded`);
  }

  use(gigId: string, entryId: string, now: Date) {
    return this.db.one<Pick<DoorEntry, 'checkedInAt' | 'uses'>>(sql`
      INSERT INTO check_ins (gig_id, entry_id, checked_in_at) VALUES (${gigId}, ${entryId}, ${now})
      ON CONFLICT (gig_id, entry_id) DO UPDATE SET uses = check_ins.uses + 1
      RETURNING checked_in_at, uses`);
  }

  async forget(gigId: string, entryId: string): Promise<void> {
    await this.db.run(sql`DELETE FROM check_ins WHERE gig_id = ${gigId} AND entry_id = ${entryId}`);
  }
}
