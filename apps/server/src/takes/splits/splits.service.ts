import { BadRequestException, Injectable } from '@nestjs/common';
import {
  addSeconds,
  formatClock,
  SHORTEST_PART_SEC,
  TAKE_WAVEFORM_BARS,
  type Recording,
  type Split,
  type SplitPart,
  type Take,
  type TimeRange,
} from '@roomtone/core';
import { Access } from '../../access/access';
import { SONG } from '../../access/resources';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { levelsWithin, waveformOf, type Levels } from '../audio/levels';
import type { Converted } from '../audio/transcoder';
import { spanOf } from '../downloads/stream-path';
import { NotesRepository } from '../notes/notes.repository';
import { RecordingsRepository } from '../recordings/recordings.repository';
import { TAKE } from '../resources';
import { TakeViews } from '../take-views';
import { TakesRepository } from '../takes.repository';
import { findSongs } from './find-songs';

const MOST_EDITOR_BARS = 20_000;

const cut = (levels: Levels, range: TimeRange) => ({
  ...range,
  waveform: waveformOf(levelsWithin(levels, range), TAKE_WAVEFORM_BARS),
});

function rangeOf({ startSec, endSec }: SplitPart, durationSec: number): TimeRange {
  const range = { startSec, endSec: Math.min(endSec, durationSec) };
  if (range.endSec - startSec > Math.min(SHORTEST_PART_SEC, durationSec) - 0.001) return range;
  throw new BadRequestException(
    `The part at ${formatClock(startSec)} must cover at least a second of the recording`,
  );
}

/** Decides which time ranges of a recording are takes. No audio changes, so every cut can be undone. */
@Injectable()
export class SplitsService {
  constructor(
    private readonly takes: TakesRepository,
    private readonly recordings: RecordingsRepository,
    private readonly notes: NotesRepository,
    private readonly views: TakeViews,
    private readonly access: Access,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async recordingOf(userId: string, takeId: string): Promise<Recording> {
    const { recording, levels } = await this.open(takeId);
    const { id, durationSec } = recording;
    return {
      id,
      durationSec,
      streamUrl: this.views.streamUrl(id, userId, spanOf({ startSec: 0, endSec: durationSec })),
      waveform: waveformOf(levels, Math.min(levels.length, MOST_EDITOR_BARS)),
      noteTimes: (await this.notes.between(id, 0, null)).map((note) => note.atSec),
      takes: await this.takesOf(id, userId),
    };
  }

  /** The songs heard within a take, in its recording's time. */
  async suggest(takeId: string): Promise<TimeRange[]> {
    const { take, recording, levels } = await this.open(takeId);
    const range = { startSec: take.startSec, endSec: take.endSec ?? recording.durationSec };
    return findSongs(levelsWithin(levels, range)).map((song) => ({
      startSec: range.startSec + song.startSec,
      endSec: Math.min(range.startSec + song.endSec, range.endSec),
    }));
  }

  async split(userId: string, takeId: string, { parts, removedIds }: Split): Promise<Take[]> {
    const { take, recording, levels } = await this.open(takeId, { evenDeleted: true });
    const { bandId, recordingId, rehearsalId, sessionDate } = take;
    await this.db.transaction(async () => {
      await this.recordings.lock(recordingId);
      const own = new Set(
        (await this.takes.ofRecording(recordingId, { evenDeleted: true })).map(({ id }) => id),
      );
      for (const id of [...removedIds, ...parts.map((part) => part.id)]) {
        if (!own.has(id) && (await this.access.existsIn(bandId, TAKE, id)))
          throw new BadRequestException('That take belongs to another recording');
      }
      for (const id of removedIds) await this.takes.update(id, { deletedAt: this.clock.now() });
      for (const part of parts) {
        const { id, songId } = part;
        if (songId) await this.access.requireIn(bandId, SONG, songId);
        const fields = {
          songId,
          recordedAt: addSeconds(recording.recordedAt, part.startSec),
          ...cut(levels, rangeOf(part, recording.durationSec)),
        };
        if (!own.has(id))
          await this.takes.add({ id, bandId, recordingId, rehearsalId, sessionDate, ...fields });
        own.add(id);
        await this.takes.update(id, { ...fields, deletedAt: null });
      }
    });
    return this.takesOf(recordingId, userId);
  }

  /** Once a recording's length is known, ends its takes and notes within it. A crash can cut off the last marks. */
  async fitToRecording(recordingId: string, { durationSec, levels }: Converted): Promise<void> {
    const leavesAPart = (atSec: number | null): atSec is number =>
      atSec !== null && atSec <= durationSec - SHORTEST_PART_SEC;
    for (const { id, startSec, endSec } of await this.takes.ofRecording(recordingId, { evenDeleted: true })) {
      if (startSec > 0 && !leavesAPart(startSec)) await this.takes.purge(id);
      else
        await this.takes.update(
          id,
          cut(levels, { startSec, endSec: leavesAPart(endSec) ? endSec : durationSec }),
        );
    }
    await this.notes.keepWithin(recordingId, durationSec);
  }

  private async open(takeId: string, options?: { evenDeleted: boolean }) {
    const take = await this.takes.find(takeId, options);
    return {
      take,
      recording: await this.recordings.ready(take.recordingId),
      levels: await this.recordings.levels(take.recordingId),
    };
  }

  private async takesOf(recordingId: string, userId: string): Promise<Take[]> {
    const rows = await this.takes.ofRecording(recordingId);
    return rows.sort((a, b) => a.startSec - b.startSec).map((row) => this.views.of(row, userId));
  }
}
