import { StackActions, type NavigationAction } from '@react-navigation/native';
import { songInputSchema, type Song } from '@roomtone/core';
import { useState } from 'react';
import { useGuardedExit } from '@/hooks/useGuardedExit';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { deleteRecord } from '@/services/offline/editQueue';
import { saveSong } from '@/services/songs/saveSong';
import { confirm } from '@/stores/confirmStore';
import { showToast } from '@/stores/toastStore';

/** The editor's form, and the ways out of it. */
export function useSongForm(song: Song, isNew: boolean) {
  // A save names the version that was opened, so that a bandmate's edit since then is noticed.
  const [opened] = useState(song);
  const { title, artist, body, keyOverride, bpm, durationSec } = opened;

  const [exit, leave] = useState<NavigationAction>();
  const form = useSchemaForm(
    songInputSchema,
    { title, artist, body, keyOverride, bpm, durationSec },
    async (input) => {
      await saveSong(opened, input);
      leave(isNew ? StackActions.replace('Song', { songId: opened.id }) : StackActions.pop());
    },
  );
  useGuardedExit(form.unsaved, exit);

  async function remove() {
    const sure = await confirm({
      title: `Delete “${title}”?`,
      message: 'It goes for the whole band, from every set list too. Its recordings are kept.',
      action: 'Delete song',
      destructive: true,
    });
    if (!sure) return;
    await deleteRecord('song', opened);
    showToast('Song deleted');
    // Past the song's viewer too.
    leave(StackActions.pop(2));
  }

  return { ...form, remove };
}

export type SongForm = ReturnType<typeof useSongForm>;
