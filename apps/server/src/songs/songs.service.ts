import { randomUUID } from 'node:crypto';
import { Injectable, NotFoundException } from '@nestjs/common';
import type { PageQuery, SongInput } from '@roomtone/core';
import { NOT_FOUND } from '../http/errors';
import { SongsRepository } from './songs.repository';

@Injectable()
export class SongsService {
  constructor(private readonly songs: SongsRepository) {}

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

  remove(id: string) {
    return this.songs.remove(id);
  }
}
