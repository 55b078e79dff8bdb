import { Injectable } from '@nestjs/common';
import {
  daySchema,
  type Page,
  type SessionQuery,
  type Take,
  type TakeChanges,
  type TakeSession,
} from '@roomtone/core';
import { Access } from '../access/access';
import { SONG } from '../access/resources';
import { Clock } from '../common/clock';
import { readCursor, toPage } from '../database/paging';
import { Conversions } from './recordings/conversions';
import { SessionsRepository } from './sessions.repository';
import { TakeViews } from './take-views';
import { TakesRepository } from './takes.repository';

@Injectable()
export class TakesService {
  constructor(
    private readonly takes: TakesRepository,
    private readonly sessions: SessionsRepository,
    private readonly views: TakeViews,
    private readonly conversions: Conversions,
    private readonly access: Access,
    private readonly clock: Clock,
  ) {}

  async listSessions(userId: string, bandId: string, query: SessionQuery): Promise<Page<TakeSession>> {
    if (query.songId) await this.access.existsIn(bandId, SONG, query.songId);
    const dates = await this.sessions.datesBefore(
      bandId,
      query,
      readCursor(query.cursor, daySchema),
      query.limit,
    );
    if (!dates.length) return { items: [], nextCursor: null };
    const [rows, older] = await Promise.all([
      this.sessions.takesOn(bandId, dates, query),
      this.sessions.datesBefore(bandId, query, dates.at(-1), 1),
    ]);
    const items = dates.map((date) => {
      const own = rows.filter((row) => row.sessionDate === date);
      return {
        date,
        place: own.find((row) => row.place)?.place ?? null,
        takes: own.map((row) => this.views.of(row, userId)),
      };
    });
    return { ...toPage([...dates, ...older], dates.length, String), items };
  }

  async get(userId: string, id: string): Promise<Take> {
    return this.views.of(await this.takes.find(id), userId);
  }

  async change(userId: string, id: string, changes: TakeChanges): Promise<Take> {
    const take = await this.takes.find(id);
    if (changes.songId) await this.access.requireIn(take.bandId, SONG, changes.songId);
    const leavesSession = changes.sessionDate && changes.sessionDate !== take.sessionDate;
    await this.takes.update(id, { ...changes, rehearsalId: leavesSession ? null : undefined });
    return this.get(userId, id);
  }

  async remove(id: string): Promise<void> {
    await this.takes.update(id, { deletedAt: this.clock.now() });
  }

  async restore(userId: string, id: string): Promise<Take> {
    await this.takes.update(id, { deletedAt: null });
    return this.get(userId, id);
  }

  async retry(userId: string, id: string): Promise<Take> {
    await this.conversions.retry((await this.takes.find(id)).recordingId);
    return this.get(userId, id);
  }
}
