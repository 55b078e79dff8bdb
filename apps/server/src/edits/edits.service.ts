import { isDeepStrictEqual } from 'node:util';
import { GoneException, Injectable } from '@nestjs/common';
import { RECORD_NOUNS, type Saved } from '@roomtone/core';
import type { z } from 'zod';
import { Access } from '../access/access';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { KINDS, type Edit } from './edit';
import { EditsRepository } from './edits.repository';

interface Versioned {
  updatedAt: string;
}

interface Storage<Item> {
  /** Picks from a record what people edit. Two versions that agree in this are the same. */
  fields: z.ZodType;
  read: () => Promise<Item | undefined>;
  write: () => Promise<unknown>;
}

const deleted = ({ kind }: Edit) => new GoneException(`This ${RECORD_NOUNS[kind]} has been deleted`);

const hasSeen = ({ baseUpdatedAt }: Edit, { updatedAt }: Versioned) =>
  baseUpdatedAt === undefined ||
  (baseUpdatedAt !== null && Date.parse(baseUpdatedAt) === Date.parse(updatedAt));

/** Saves songs and set lists. The last write to arrive wins, and a version that it replaces unseen is kept. */
@Injectable()
export class EditsService {
  constructor(
    private readonly db: Database,
    private readonly access: Access,
    private readonly clock: Clock,
    private readonly edits: EditsRepository,
  ) {}

  /** Safe to repeat: a save that changes nothing leaves the version as it is. */
  save<Item extends Versioned>(edit: Edit, { fields, read, write }: Storage<Item>): Promise<Saved<Item>> {
    return this.db.transaction(async () => {
      await this.edits.lock(edit);
      const exists = await this.access.existsIn(edit.bandId, KINDS[edit.kind].resource, edit.id);
      if (!exists && edit.baseUpdatedAt) throw deleted(edit);

      const before = exists ? await read() : undefined;
      await write();
      const after = await read();
      if (!after) throw deleted(edit);

      const same = before && isDeepStrictEqual(fields.parse(before), fields.parse(after));
      const updatedAt = same ? before.updatedAt : this.momentAfter(before);
      await this.edits.stamp(edit, updatedAt);

      const overwrote = before !== undefined && !same && !hasSeen(edit, before);
      if (overwrote) await this.edits.keepOverwritten(edit, before, updatedAt);
      return { saved: { ...after, updatedAt }, overwrote };
    });
  }

  /** `updatedAt` tells versions apart, so it moves on even if the clock has not. */
  private momentAfter(before: Versioned | undefined): string {
    const earliest = before ? Date.parse(before.updatedAt) + 1 : 0;
    return new Date(Math.max(this.clock.now().getTime(), earliest)).toISOString();
  }
}
