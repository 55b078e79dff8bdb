import { randomUUID } from 'node:crypto';
import { ForbiddenException, Injectable } from '@nestjs/common';
import {
  idSchema,
  momentSchema,
  NOT_ALLOWED,
  setInputSchema,
  totalsOfSet,
  type PageQuery,
  type SetEdit,
  type SetInput,
  type SetList,
} from '@roomtone/core';
import { z } from 'zod';
import { randomToken } from '../common/tokens';
import { Database } from '../database/database';
import { readCursor, toPage } from '../database/paging';
import { EditsService } from '../edits/edits.service';
import { Settings } from '../settings';
import { SetsRepository } from './sets.repository';

const cursorSchema = z.tuple([momentSchema, idSchema]);

@Injectable()
export class SetsService {
  constructor(
    private readonly db: Database,
    private readonly edits: EditsService,
    private readonly sets: SetsRepository,
    private readonly settings: Settings,
  ) {}

  /** The last changed first. */
  async list(bandId: string, { cursor, limit }: PageQuery) {
    const rows = await this.sets.list(bandId, readCursor(cursor, cursorSchema), limit + 1);
    const summaries = rows.map(({ items, ...set }) => ({ ...set, ...totalsOfSet(items) }));
    return toPage(summaries, limit, (set) => [set.updatedAt, set.id]);
  }

  async get(id: string): Promise<SetList> {
    const { shareToken, ...set } = await this.sets.get(id);
    return { ...set, shareUrl: shareToken && `${this.settings.publicUrl}/s/${shareToken}` };
  }

  songsOf(id: string) {
    return this.sets.songsOf(id);
  }

  async create(bandId: string, input: SetInput) {
    const id = randomUUID();
    await this.db.transaction(() => this.write(bandId, id, input));
    return this.get(id);
  }

  save(editorId: string, bandId: string, id: string, { baseUpdatedAt, ...input }: SetEdit) {
    return this.edits.save(
      { kind: 'set', bandId, id, editorId, baseUpdatedAt },
      { fields: setInputSchema, read: () => this.get(id), write: () => this.write(bandId, id, input) },
    );
  }

  async remove(id: string) {
    await this.sets.remove(id);
  }

  async share(id: string) {
    await this.sets.share(id, randomToken());
    return this.get(id);
  }

  async stopSharing(id: string) {
    await this.sets.stopSharing(id);
    return this.get(id);
  }

  private async write(bandId: string, id: string, { name, items }: SetInput) {
    const songIds = items.map((item) => item.songId);
    if (await this.sets.anyOfAnotherBand(bandId, songIds)) throw new ForbiddenException(NOT_ALLOWED);
    await this.sets.upsert(bandId, id, name);
    await this.sets.replaceItems(bandId, id, items);
  }
}
