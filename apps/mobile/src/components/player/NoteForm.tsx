import { noteTextSchema, type Take } from '@roomtone/core';
import { Button, FormField, Notice, useSheetGuard } from '@/components/common';
import { useDeleteNote, useSaveNote } from '@/hooks/useNotes';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirm } from '@/stores/confirmStore';

/** It names its take, because the player may move on while the person types. A new note has no `id`. */
export interface NoteDraft {
  take: Take;
  atSec: number;
  id?: string;
  text?: string;
}

const DELETION = {
  title: 'Delete this note?',
  message: 'It goes for the whole band.',
  action: 'Delete',
  destructive: true,
};

export function NoteForm({
  draft: { take, atSec, id, text = '' },
  onDone,
}: {
  draft: NoteDraft;
  onDone: () => void;
}) {
  const save = useSaveNote(take);
  const remove = useDeleteNote(take);
  const form = useSchemaForm(noteTextSchema, { text }, (words) => save({ id, atSec, ...words }).then(onDone));
  useSheetGuard(form.unsaved);

  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label="Note"
        placeholder="What should the band hear here?"
        multiline
        autoFocus
      />
      <Notice message={form.problem} />
      <Button label="Save note" onPress={form.submit} />
      {id ? (
        <Button
          kind="danger"
          label="Delete note"
          onPress={async () => (await confirm(DELETION)) && remove(id).then(onDone)}
        />
      ) : null}
    </>
  );
}
