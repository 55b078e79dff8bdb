import { access } from 'node:fs/promises';
import { Readable, type PassThrough } from 'node:stream';
import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import {
  countOf,
  safeFileName,
  takeFileName,
  takeLabel,
  takeTitle,
  type Day,
  type TimeRange,
  type Workspace,
} from '@roomtone/core';
import type { Response } from 'express';
import id3 from 'node-id3';
import { ZipFile } from 'yazl';
import { Access } from '../../access/access';
import { Signer, type SignedQuery } from '../../common/signer';
import { MediaStore } from '../../storage/media-store';
import { byteRangeOf } from '../audio/mp3-frames';
import { mp3Key } from '../recordings/files';
import { RecordingsRepository } from '../recordings/recordings.repository';
import { RECORDING } from '../resources';
import { SessionsRepository } from '../sessions.repository';
import type { TakeRow } from '../take-rows';
import { TakesRepository } from '../takes.repository';
import { bytesOf, sendBody, sendMp3, sizeOf, type Mp3File } from './mp3-file';
import { readSpan, streamPath, type StreamParams } from './stream-path';

@Injectable()
export class DownloadsService {
  constructor(
    private readonly takes: TakesRepository,
    private readonly sessions: SessionsRepository,
    private readonly recordings: RecordingsRepository,
    private readonly store: MediaStore,
    private readonly signer: Signer,
    private readonly access: Access,
  ) {}

  async stream(params: StreamParams, query: SignedQuery, response: Response): Promise<void> {
    this.signer.requireSignedUrl(streamPath(params), query);
    await this.access.require(params.listenerId, RECORDING, params.recordingId);
    const file = await this.untagged(params.recordingId, readSpan(params.span));
    await sendMp3(response.set('Cache-Control', 'private, max-age=43200'), file);
  }

  async downloadTake(band: Workspace, id: string, response: Response): Promise<void> {
    const take = await this.takes.find(id);
    const file = await this.tagged(band, take);
    await sendMp3(response.set('Cache-Control', 'private, no-cache').attachment(takeFileName(take)), file);
  }

  /** One ZIP of a session's takes, numbered in recorded order. A take that failed has no MP3 to add. */
  async downloadSession(band: Workspace, date: Day, response: Response): Promise<void> {
    const all = await this.sessions.takesOn(band.id, [date]);
    const converting = all.filter((take) => take.status === 'processing').length;
    if (converting)
      throw new ConflictException(`${countOf(converting, 'take is', 'takes are')} still being converted`);
    const takes = all.filter((take) => take.status === 'ready');
    if (!takes.length) throw new NotFoundException('That session has no takes');

    const zip = new ZipFile();
    const output = zip.outputStream as PassThrough;
    for (const [index, take] of takes.entries()) {
      const track = String(index + 1).padStart(Math.max(2, String(takes.length).length), '0');
      const file = await this.tagged(band, take, track);
      const entry = { compress: false, size: sizeOf(file), mtime: new Date(take.recordedAt) };
      zip.addReadStreamLazy(`${track} ${takeFileName(take)}`, entry, (provide) => {
        const bytes = Readable.from(bytesOf(file), { objectMode: false }).on('error', (error) =>
          output.destroy(error),
        );
        const abandon = () => bytes.destroy();
        output.once('close', abandon);
        provide(
          null,
          bytes.once('close', () => output.off('close', abandon)),
        );
      });
    }
    response
      .set('Cache-Control', 'private, no-cache')
      .attachment(`${safeFileName(`${date} ${band.name}`)}.zip`);
    zip.end(undefined, (...[size]: number[]) => response.set('Content-Length', String(size)));
    await sendBody(response, output);
  }

  private async tagged(band: Workspace, take: TakeRow, trackNumber?: string): Promise<Mp3File> {
    const [year, month, day] = take.sessionDate.split('-');
    const tag = id3.create({
      title: `${takeTitle(take)} (${takeLabel(take)})`,
      artist: band.name,
      album: `Rehearsal ${take.sessionDate}`,
      year,
      date: `${day}${month}`,
      ...(trackNumber && { trackNumber }),
    });
    return {
      ...(await this.untagged(take.recordingId, {
        startSec: take.startSec,
        endSec: take.endSec ?? Infinity,
      })),
      tag,
    };
  }

  private async untagged(recordingId: string, range: TimeRange): Promise<Mp3File> {
    const { storageName, mp3, durationSec } = await this.recordings.ready(recordingId);
    const path = this.store.pathOf(mp3Key(storageName));
    // Storage that is away must show now, while there is still a status to say so with.
    await access(path);
    return { tag: Buffer.alloc(0), path, frames: await byteRangeOf(path, mp3, durationSec, range) };
  }
}
