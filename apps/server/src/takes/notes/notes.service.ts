import { ConflictException, ForbiddenException, Injectable } from '@nestjs/common';
import { NOT_ALLOWED, type NewNote, type Role, type TakeNote } from '@roomtone/core';
import type { TakeRow } from '../take-rows';
import { TakesRepository } from '../takes.repository';
import { END_MARGIN_SEC } from './note-times';
import { NotesRepository } from './notes.repository';

const MOST_NOTES = 2000;

const inTakeTime = (note: TakeNote, take: TakeRow): TakeNote => ({
  ...note,
  atSec: Math.round((note.atSec - take.startSec) * 1000) / 1000,
});

@Injectable()
export class NotesService {
  constructor(
    private readonly notes: NotesRepository,
    private readonly takes: TakesRepository,
  ) {}

  async list(takeId: string): Promise<TakeNote[]> {
    const take = await this.takes.find(takeId);
    return (await this.notes.between(take.recordingId, take.startSec, take.endSec)).map((note) =>
      inTakeTime(note, take),
    );
  }

  async add(userId: string, takeId: string, { atSec, text }: NewNote): Promise<TakeNote> {
    const take = await this.takes.find(takeId);
    if (take.noteCount >= MOST_NOTES) throw new ConflictException(`A take holds at most ${MOST_NOTES} notes`);
    const note = { text, atSec: Math.min(take.startSec + atSec, (take.endSec ?? Infinity) - END_MARGIN_SEC) };
    return inTakeTime(await this.notes.add(take.recordingId, userId, note), take);
  }

  /** Whoever words a note becomes its author, so nobody is shown saying what they did not write. */
  async reword(userId: string, role: Role, id: string, text: string): Promise<void> {
    await this.requireOpenTo(userId, role, id);
    await this.notes.reword(id, userId, text);
  }

  async remove(userId: string, role: Role, id: string): Promise<void> {
    await this.requireOpenTo(userId, role, id);
    await this.notes.remove(id);
  }

  /** A mark has no words yet, so it is anyone's to fill in or remove. */
  private async requireOpenTo(userId: string, role: Role, id: string): Promise<void> {
    const { text, author } = await this.notes.find(id);
    if (text && author?.id !== userId && role !== 'admin') throw new ForbiddenException(NOT_ALLOWED);
  }
}
