import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  pageSchema,
  songInputSchema,
  songSchema,
  songSummarySchema,
  type PageQuery,
  type SongInput,
} from '@roomtone/core';
import { BAND, SONG } from '../access/resources';
import { Id, Member } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { SongsService } from './songs.service';

@Controller()
export class SongsController {
  constructor(private readonly songs: SongsService) {}

  @Get('bands/:bandId/songs')
  @Member(BAND)
  @Returns(pageSchema(songSummarySchema))
  list(@Id('bandId') bandId: string, @Query({ schema: pageQuerySchema }) page: PageQuery) {
    return this.songs.list(bandId, page);
  }

  @Post('bands/:bandId/songs')
  @Member(BAND)
  @Returns(songSchema, 201)
  add(@Id('bandId') bandId: string, @Body({ schema: songInputSchema }) song: SongInput) {
    return this.songs.add(bandId, song);
  }

  @Get('songs/:id')
  @Member(SONG)
  @Returns(songSchema)
  get(@Id() id: string) {
    return this.songs.get(id);
  }

  @Delete('songs/:id')
  @Member(SONG)
  @ReturnsNothing()
  remove(@Id() id: string) {
    return this.songs.remove(id);
  }
}
