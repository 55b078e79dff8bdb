import { randomUUID } from 'node:crypto';
import { Injectable, UnsupportedMediaTypeException } from '@nestjs/common';
import {
  addSeconds,
  AUDIO_NOT_SUPPORTED,
  sessionDateOf,
  type Take,
  type TakeUpload,
  type Workspace,
} from '@roomtone/core';
import { Access } from '../../access/access';
import { BAND, REHEARSAL, SONG } from '../../access/resources';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { MediaStore } from '../../storage/media-store';
import { Transcoder } from '../audio/transcoder';
import { NotesRepository } from '../notes/notes.repository';
import { Conversions } from '../recordings/conversions';
import { originalKey } from '../recordings/files';
import { RecordingsRepository } from '../recordings/recordings.repository';
import { TAKE } from '../resources';
import { SessionsRepository } from '../sessions.repository';
import { TakeViews } from '../take-views';
import { TakesRepository } from '../takes.repository';
import { partsFromMarks } from './parts-from-marks';

@Injectable()
export class UploadsService {
  constructor(
    private readonly takes: TakesRepository,
    private readonly recordings: RecordingsRepository,
    private readonly sessions: SessionsRepository,
    private readonly notes: NotesRepository,
    private readonly conversions: Conversions,
    private readonly views: TakeViews,
    private readonly transcoder: Transcoder,
    private readonly store: MediaStore,
    private readonly access: Access,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Answers once the original is safely stored. A repeat of an `id` changes nothing, even if its take was deleted since. */
  async receive(userId: string, upload: TakeUpload, file: Express.Multer.File): Promise<Take> {
    const [band] = await this.access.require(userId, BAND, upload.bandId);
    const id = upload.id ?? randomUUID();
    if (!(await this.access.existsIn(band.id, TAKE, id)))
      await this.add(userId, band, { ...upload, id }, file);
    await this.access.requireIn(band.id, TAKE, id);
    return this.views.of(await this.takes.find(id, { evenDeleted: true }), userId);
  }

  private async add(
    userId: string,
    band: Workspace,
    upload: TakeUpload & { id: string },
    file: Express.Multer.File,
  ) {
    if (!file.size) throw new UnsupportedMediaTypeException('That file is empty.');
    const source = await this.transcoder.inspect(file.path);
    if (!source) throw new UnsupportedMediaTypeException(AUDIO_NOT_SUPPORTED);

    const { id, marks = [] } = upload;
    const recordedAt = upload.recordedAt ? new Date(upload.recordedAt) : this.clock.now();
    const session = await this.sessionOf(band, upload, recordedAt);
    const parts = partsFromMarks(upload.songId, marks);
    for (const part of parts) {
      // The song may have been deleted while the take waited on a phone.
      if (part.songId && !(await this.access.existsIn(band.id, SONG, part.songId))) part.songId = null;
    }

    const storageName = randomUUID();
    await this.store.keep(file.path, originalKey(storageName));
    await this.db.transaction(async () => {
      const isFirst = await this.recordings.add({
        id,
        bandId: band.id,
        storageName,
        source,
        recordedAt,
        createdBy: userId,
      });
      if (!isFirst) return this.store.remove(originalKey(storageName));
      for (const [index, part] of parts.entries()) {
        const own = index ? { id: randomUUID() } : { id, name: upload.name };
        await this.takes.add({
          ...own,
          ...part,
          ...session,
          bandId: band.id,
          recordingId: id,
          recordedAt: addSeconds(recordedAt, part.startSec),
        });
      }
      for (const { kind, atSec } of marks)
        if (kind === 'mark') await this.notes.add(id, userId, { atSec, text: '' });
      await this.conversions.ensure(id);
    });
  }

  private async sessionOf(band: Workspace, { rehearsalId, sessionDate }: TakeUpload, recordedAt: Date) {
    const named = rehearsalId && (await this.access.existsIn(band.id, REHEARSAL, rehearsalId));
    const rehearsal = await (named
      ? this.sessions.rehearsal(rehearsalId)
      : this.sessions.rehearsalAt(band.id, recordedAt));
    const night = sessionDateOf(rehearsal?.startsAt ?? recordedAt, band.timeZone);
    // An old file that is sent during a rehearsal, under its own date, was not played at that rehearsal.
    const belongs = rehearsal && (named || !sessionDate || sessionDate === night);
    return { sessionDate: sessionDate ?? night, rehearsalId: belongs ? rehearsal.id : null };
  }
}
