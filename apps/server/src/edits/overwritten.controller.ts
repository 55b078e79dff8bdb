import { Controller, Delete, Get } from '@nestjs/common';
import { overwrittenSchema } from '@roomtone/core';
import { heldBy, SET_LIST, SONG } from '../access/resources';
import { Id, Member } from '../access/rules';
import { Returns, ReturnsNothing } from '../http/openapi';
import { EditsRepository } from './edits.repository';

const OVERWRITTEN = heldBy('overwritten', 'overwritten_versions', 'band_id');

/** The versions that lost a conflict, newest first. Restoring one is saving it again. */
@Controller()
export class OverwrittenController {
  constructor(private readonly edits: EditsRepository) {}

  @Get('songs/:id/overwritten')
  @Member(SONG)
  @Returns(overwrittenSchema.array())
  ofSong(@Id() id: string) {
    return this.edits.listOverwritten('song', id);
  }

  @Get('sets/:id/overwritten')
  @Member(SET_LIST)
  @Returns(overwrittenSchema.array())
  ofSet(@Id() id: string) {
    return this.edits.listOverwritten('set', id);
  }

  @Delete('overwritten/:id')
  @Member(OVERWRITTEN)
  @ReturnsNothing()
  discard(@Id() id: string) {
    return this.edits.removeOverwritten(id);
  }
}
