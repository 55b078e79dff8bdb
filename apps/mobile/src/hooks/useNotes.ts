import type { NewNote, Take, TakeNote } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { takesApi } from '@/api/takesApi';
import { notesQuery } from '@/services/listening/notesQuery';
import { useAccountStore } from '@/stores/accountStore';
import { useChange } from './useChange';
import { takesKey } from './useTakes';
import { useWorkspaces } from './useWorkspaces';

export const useNotes = (take: Take) => useQuery(notesQuery(take));

/** Adds a note, or rewords the one with this `id`. */
export const useSaveNote = (take: Take) =>
  useChange(async ({ id, atSec, text }: NewNote & { id?: string }) => {
    await (id ? takesApi.changeNote(id, { text }) : takesApi.addNote(take.id, { atSec, text }));
  }, takesKey(take.bandId));

export const useDeleteNote = (take: Take) => useChange(takesApi.removeNote, takesKey(take.bandId));

/** A note is its author's or an admin's to change; a mark with no words yet is anyone's. */
export function useMayEditNote(take: Take): (note: TakeNote) => boolean {
  const userId = useAccountStore((account) => account.session?.user.id);
  const isAdmin = useWorkspaces().data?.find(({ id }) => id === take.bandId)?.role === 'admin';
  return (note) => isAdmin || !note.text || note.author?.id === userId;
}
