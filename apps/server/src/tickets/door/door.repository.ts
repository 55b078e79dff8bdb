import { Injectable } from '@nestjs/common';
import { foldText, idSchema, type BuyerQuery, type DoorCount, type DoorEntry } from '@roomtone/core';
import { z } from 'zod';
import { Database, empty, sql } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import type { AdvancedGig } from '../../gigs/gigs.service';
import { matchesSearch } from '../sales/search';

/** Buyers and guests as one table. The guests are handed in, since only TypeScript can fold a name for searching. */
function entriesOf({ id: gigId, bill }: AdvancedGig) {
  const guests = bill.flatMap((act) =>
    (act.advance?.guestList ?? []).map(({ id, name, plusOnes }) => {
      const admission = `Guest of ${act.name}`;
      return { id, name, admission, people: 1 + plusOnes, folded: foldText(`${name} ${admission}`) };
    }),
  );
  return sql`(
      SELECT id, buyer_name AS name, (SELECT name FROM ticket_tiers WHERE id = tier_id) AS admission, code,
        quantity AS people, (seats <> 'sold' OR refund_state IS NOT NULL) AS refunded, search_text
      FROM orders WHERE gig_id = ${gigId} AND paid_at IS NOT NULL
      UNION ALL
      SELECT id, name, admission, NULL, people, false, folded
      FROM json_to_recordset(${JSON.stringify(guests)}) AS (id uuid, name text, admission text, people int, folded text)
    ) AS entry
    LEFT JOIN check_ins ON gig_id = ${gigId} AND entry_id = id`;
}

const selectEntries = (gig: AdvancedGig) => sql`
  SELECT entry.*, left(search_text, 60) AS sort_key, checked_in_at, coalesce(uses, 0) AS uses
  FROM ${entriesOf(gig)}`;

@Injectable()
export class DoorRepository {
  constructor(private readonly db: Database) {}

  async page(gig: AdvancedGig, { q, cursor, limit }: BuyerQuery) {
    const after = readCursor(cursor, z.tuple([z.string(), idSchema]));
    const rows = await this.db.many<DoorEntry & { sortKey: string }>(sql`
      SELECT * FROM (${selectEntries(gig)}) AS entries
      WHERE ${matchesSearch(q)} ${after ? sql`AND (sort_key, id) > (${after[0]}, ${after[1]})` : empty}
      ORDER BY sort_key, id LIMIT ${limit + 1}`);
    return toPage(rows, limit, (entry) => [entry.sortKey, entry.id]);
  }

  all(gig: AdvancedGig) {
    return this.db.many<DoorEntry>(sql`${selectEntries(gig)} ORDER BY sort_key`);
  }

  one(gig: AdvancedGig, entryId: string) {
    return this.db.one<DoorEntry>(sql`${selectEntries(gig)} WHERE id = ${entryId}`);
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
