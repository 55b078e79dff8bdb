import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import {
  newNoteSchema,
  noteSchema,
  noteTextSchema,
  type NewNote,
  type NoteText,
  type Workspace,
} from '@roomtone/core';
import { Id, Me, Member, MyWorkspace, type Caller } from '../../access/rules';
import { Returns, ReturnsNothing } from '../../http/openapi';
import { NOTE, TAKE } from '../resources';
import { NotesService } from './notes.service';

@Controller()
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Get('takes/:id/notes')
  @Member(TAKE)
  @Returns(noteSchema.array())
  list(@Id() id: string) {
    return this.notes.list(id);
  }

  @Post('takes/:id/notes')
  @Member(TAKE)
  @Returns(noteSchema, 201)
  add(@Me() me: Caller, @Id() id: string, @Body({ schema: newNoteSchema }) note: NewNote) {
    return this.notes.add(me.id, id, note);
  }

  @Patch('notes/:id')
  @Member(NOTE)
  @ReturnsNothing()
  reword(
    @Me() me: Caller,
    @MyWorkspace() band: Workspace,
    @Id() id: string,
    @Body({ schema: noteTextSchema }) { text }: NoteText,
  ) {
    return this.notes.reword(me.id, band.role, id, text);
  }

  @Delete('notes/:id')
  @Member(NOTE)
  @ReturnsNothing()
  remove(@Me() me: Caller, @MyWorkspace() band: Workspace, @Id() id: string) {
    return this.notes.remove(me.id, band.role, id);
  }
}
