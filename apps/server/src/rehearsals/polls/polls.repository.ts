import { Injectable } from '@nestjs/common';
import type { Ballot, NewPoll, PollSlot, PollSummary, ScheduleQuery, WaitingPoll } from '@roomtone/core';
import { Database, join, sql } from '../../database/database';
import { awayFromNow, timelinePage } from '../timeline';

const VOTER_IDS = sql`ARRAY(
  SELECT DISTINCT user_id FROM votes WHERE slot_id = ANY (ARRAY(SELECT id FROM poll_slots WHERE poll_id = polls.id))
)`;

const summaries = (now: Date) => sql`
  SELECT polls.*, confirmed.*, ${VOTER_IDS} AS voter_ids,
    CASE WHEN rehearsal_id IS NOT NULL THEN 'confirmed' WHEN deadline > ${now} THEN 'open' ELSE 'closed' END AS status,
    (SELECT count(*) FROM poll_slots WHERE poll_id = polls.id) AS slot_count,
    (SELECT count(*) FROM memberships WHERE workspace_id = polls.band_id) AS member_count
  FROM polls LEFT JOIN LATERAL (
    SELECT id AS confirmed_slot_id, starts_at AS confirmed_starts_at, rehearsal_id
    FROM poll_slots WHERE poll_id = polls.id AND rehearsal_id IS NOT NULL LIMIT 1
  ) AS confirmed ON true`;

@Injectable()
export class PollsRepository {
  constructor(private readonly db: Database) {}

  async page(bandId: string, query: ScheduleQuery, now: Date) {
    const rows = await this.db.many<PollSummary & { endsAt: string }>(
      sql`${summaries(now)} WHERE band_id = ${bandId} AND ${awayFromNow(query, now)}`,
    );
    return timelinePage(rows, query);
  }

  summary(id: string, now: Date) {
    return this.db.one<PollSummary>(sql`${summaries(now)} WHERE id = ${id}`);
  }

  slots(pollId: string) {
    return this.db.many<PollSlot>(sql`
      SELECT id, starts_at, ends_at,
        (SELECT coalesce(json_object_agg(user_id, value), '{}') FROM votes WHERE slot_id = id) AS votes
      FROM poll_slots WHERE poll_id = ${pollId}
      ORDER BY starts_at, ends_at`);
  }

  waitingFor(userId: string, now: Date) {
    return this.db.many<WaitingPoll>(sql`
      SELECT id, polls.band_id FROM memberships JOIN polls ON polls.band_id = workspace_id
      WHERE user_id = ${userId} AND ends_at > ${now} AND deadline > ${now} AND user_id <> ALL (${VOTER_IDS})`);
  }

  async add(bandId: string, authorId: string, { title, place, deadline, slots }: NewPoll): Promise<string> {
    const rows = slots.map(({ startsAt, endsAt }) => sql`(${startsAt}::timestamptz, ${endsAt}::timestamptz)`);
    const { pollId } = await this.db.one<{ pollId: string }>(sql`
      WITH slot (starts_at, ends_at) AS (VALUES ${join(rows)}),
      poll AS (
        INSERT INTO polls (band_id, created_by, title, place, deadline, ends_at)
        VALUES (${bandId}, ${authorId}, ${title}, ${place}, ${deadline}, (SELECT max(ends_at) FROM slot))
        RETURNING id
      )
      INSERT INTO poll_slots (poll_id, starts_at, ends_at) SELECT * FROM poll, slot RETURNING poll_id`);
    return pollId;
  }

  lock(id: string) {
    return this.db.one(sql`SELECT id FROM polls WHERE id = ${id} FOR NO KEY UPDATE`);
  }

  vote(bandId: string, userId: string, { votes }: Ballot) {
    const rows = votes.map(({ slotId, value }) => sql`(${slotId}, ${userId}, ${bandId}, ${value})`);
    return this.db.run(sql`
      INSERT INTO votes (slot_id, user_id, band_id, value) VALUES ${join(rows)}
      ON CONFLICT (slot_id, user_id) DO UPDATE SET value = excluded.value`);
  }

  confirm(slotId: string, rehearsalId: string, now: Date) {
    return this.db.run(sql`
      WITH slot AS (UPDATE poll_slots SET rehearsal_id = ${rehearsalId} WHERE id = ${slotId} RETURNING poll_id)
      UPDATE polls SET ends_at = ${now} FROM slot WHERE id = poll_id`);
  }

  remove(id: string) {
    return this.db.run(sql`DELETE FROM polls WHERE id = ${id}`);
  }
}
