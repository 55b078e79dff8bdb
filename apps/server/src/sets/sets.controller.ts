import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  pageSchema,
  savedSchema,
  setEditSchema,
  setInputSchema,
  setListSchema,
  setSummarySchema,
  songSchema,
  type PageQuery,
  type SetEdit,
  type SetInput,
} from '@roomtone/core';
import { BAND, SET_LIST } from '../access/resources';
import { Id, Me, Member, type Caller } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { SetsService } from './sets.service';

@Controller()
export class SetsController {
  constructor(private readonly sets: SetsService) {}

  @Get('bands/:bandId/sets')
  @Member(BAND)
  @Returns(pageSchema(setSummarySchema))
  list(@Id('bandId') bandId: string, @Query({ schema: pageQuerySchema }) page: PageQuery) {
    return this.sets.list(bandId, page);
  }

  @Post('bands/:bandId/sets')
  @Member(BAND)
  @Returns(setListSchema, 201)
  create(@Id('bandId') bandId: string, @Body({ schema: setInputSchema }) input: SetInput) {
    return this.sets.create(bandId, input);
  }

  @Put('bands/:bandId/sets/:id')
  @Member(BAND)
  @Returns(savedSchema(setListSchema))
  save(
    @Me() me: Caller,
    @Id('bandId') bandId: string,
    @Id() id: string,
    @Body({ schema: setEditSchema }) edit: SetEdit,
  ) {
    return this.sets.save(me.id, bandId, id, edit);
  }

  @Get('sets/:id')
  @Member(SET_LIST)
  @Returns(setListSchema)
  get(@Id() id: string) {
    return this.sets.get(id);
  }

  @Get('sets/:id/songs')
  @Member(SET_LIST)
  @Returns(songSchema.array())
  songs(@Id() id: string) {
    return this.sets.songsOf(id);
  }

  @Delete('sets/:id')
  @Member(SET_LIST)
  @ReturnsNothing()
  remove(@Id() id: string) {
    return this.sets.remove(id);
  }

  @Put('sets/:id/share')
  @Member(SET_LIST)
  @Returns(setListSchema)
  share(@Id() id: string) {
    return this.sets.share(id);
  }

  @Delete('sets/:id/share')
  @Member(SET_LIST)
  @Returns(setListSchema)
  stopSharing(@Id() id: string) {
    return this.sets.stopSharing(id);
  }
}
