import { formatClock, type Take } from '@roomtone/core';
import { View } from 'react-native';
import { messageOf } from '@/api/errors';
import { Button, Notice, Row, RowCard, SectionHeading, Sheet, Skeleton } from '@/components/common';
import { useMayEditNote, useNotes } from '@/hooks/useNotes';
import { useSheet } from '@/hooks/useSheet';
import { trackName } from '@/services/listening/tracks';
import { usePositionStore } from '@/stores/playerStore';
import { NoteForm, type NoteDraft } from './NoteForm';
import { NoteRow } from './NoteRow';

interface NotesProps {
  take: Take;
  onWrite: (draft: NoteDraft) => void;
}

function AddButton({ take, onWrite }: NotesProps) {
  const atSec = usePositionStore(({ positionSec }) => Math.floor(positionSec));
  return (
    <Button
      small
      kind="plain"
      icon="add"
      label={`Add at ${formatClock(atSec)}`}
      onPress={() => onWrite({ take, atSec })}
    />
  );
}

function NoteList({ take, onWrite }: NotesProps) {
  const { data: notes, error, refetch } = useNotes(take);
  const mayEdit = useMayEditNote(take);
  if (!notes && take.noteCount)
    return error ? (
      <Notice tone="waiting" message={messageOf(error)} action={{ label: 'Retry', onPress: refetch }} />
    ) : (
      <Skeleton rows={Math.min(take.noteCount, 3)} />
    );
  return (
    <RowCard>
      {notes?.map((note) => (
        <NoteRow
          key={note.id}
          note={note}
          onEdit={mayEdit(note) ? () => onWrite({ ...note, take }) : undefined}
        />
      ))}
      {!notes?.length && (
        <Row
          icon="chatbubble-ellipses-outline"
          title="No notes yet"
          caption="Pin one to a moment for the band."
        />
      )}
    </RowCard>
  );
}

export function Notes({ take }: { take: Take }) {
  const sheet = useSheet<NoteDraft>();
  const draft = sheet.subject;
  return (
    <View>
      <SectionHeading title="Notes">
        <AddButton take={take} onWrite={sheet.show} />
      </SectionHeading>
      <NoteList take={take} onWrite={sheet.show} />
      {draft && (
        <Sheet {...sheet.props} title={`Note at ${formatClock(draft.atSec)}`} caption={trackName(draft.take)}>
          <NoteForm draft={draft} onDone={sheet.close} />
        </Sheet>
      )}
    </View>
  );
}
