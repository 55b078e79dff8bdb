import { randomUUID } from 'node:crypto';
import { Injectable, NotFoundException } from '@nestjs/common';
import { songInputSchema, type PageQuery, type SongEdit, type SongInput } from '@roomtone/core';
import { EditsService } from '../edits/edits.service';
import { NOT_FOUND } from '../http/errors';
import { SongsRepository } from './songs.repository';

@Injectable()
export class SongsService {
  constructor(
    private readonly songs: SongsRepository,
    private readonly edits: EditsService,
  ) {}

  list(bandId: string, page: PageQuery) {
    return this.songs.list(bandId, page);
  }

  async get(id: string) {
    const song = await this.songs.find(id);
    if (!song) throw new NotFoundException(NOT_FOUND);
    return song;
  }

  add(bandId: string, input: SongInput) {
    return this.songs.put(bandId, randomUUID(), input);
  }

  save(editorId: string, bandId: string, id: string, { baseUpdatedAt, ...input }: SongEdit) {
    return this.edits.save(
      { kind: 'song', bandId, id, editorId, baseUpdatedAt },
      {
        fields: songInputSchema,
        read: () => this.songs.find(id),
        write: () => this.songs.put(bandId, id, input),
      },
    );
  }

  remove(id: string) {
    return this.songs.remove(id);
  }
}
