import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  pageSchema,
  savedSchema,
  songEditSchema,
  songInputSchema,
  songSchema,
  songSummarySchema,
  type PageQuery,
  type SongEdit,
  type SongInput,
} from '@roomtone/core';
import { BAND, SONG } from '../access/resources';
import { Id, Me, Member, type Caller } from '../access/rules';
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

  @Put('bands/:bandId/songs/:id')
  @Member(BAND)
  @Returns(savedSchema(songSchema))
  save(
    @Me() me: Caller,
    @Id('bandId') bandId: string,
    @Id() id: string,
    @Body({ schema: songEditSchema }) edit: SongEdit,
  ) {
    return this.songs.save(me.id, bandId, id, edit);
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
