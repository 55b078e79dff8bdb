import type { Guest } from '@roomtone/core';
import { Button, EmptyNote, Sheet } from '@/components/common';
import { Screen } from '@/components/layout';
import { useSheet } from '@/hooks/useSheet';
import { GuestRows } from '../advance/GuestRows';
import type { EditorProps } from './editorProps';
import { GuestForm } from './GuestForm';

export function GuestListEditor({ header, act, advance }: EditorProps) {
  const sheet = useSheet<Guest | undefined>();
  return (
    <Screen header={header} footer={<Button label="Add guest" onPress={() => sheet.show(undefined)} />}>
      {advance.guestList?.length ? (
        <GuestRows guests={advance.guestList} onPress={sheet.show} />
      ) : (
        <EmptyNote
          icon="people-outline"
          title="No guests yet"
          message="These names go to the door. Other bands never see them."
        />
      )}
      <Sheet {...sheet.props} title={sheet.subject ? 'Edit guest' : 'New guest'}>
        <GuestForm actId={act.id} guest={sheet.subject} onDone={sheet.close} />
      </Sheet>
    </Screen>
  );
}
