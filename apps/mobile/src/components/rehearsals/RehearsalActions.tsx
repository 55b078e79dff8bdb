import { hasPassed, type Rehearsal } from '@roomtone/core';
import { Row, RowCard, Sheet } from '@/components/common';
import { useCancelRehearsal } from '@/hooks/useRehearsals';
import { useSheet } from '@/hooks/useSheet';
import { confirm } from '@/stores/confirmStore';
import { RehearsalForm } from './RehearsalForm';

export function RehearsalActions({ rehearsal }: { rehearsal: Rehearsal }) {
  const editor = useSheet();
  const cancelRehearsal = useCancelRehearsal(rehearsal.bandId);

  async function cancel() {
    const question = {
      title: 'Cancel this rehearsal?',
      message: hasPassed(rehearsal.endsAt, new Date())
        ? 'It will show as cancelled. Its takes stay in Recordings.'
        : 'The band gets an e-mail that takes it off their calendars.',
      action: 'Cancel rehearsal',
      cancel: 'Keep it',
      destructive: true,
    };
    if (await confirm(question)) await cancelRehearsal(rehearsal.id);
  }

  return (
    <>
      <RowCard>
        <Row icon="create-outline" title="Move or edit" chevron onPress={editor.show} />
        <Row danger icon="close-circle-outline" title="Cancel rehearsal" onPress={cancel} />
      </RowCard>
      <Sheet {...editor.props} title="Move or edit">
        <RehearsalForm plan={rehearsal} id={rehearsal.id} onDone={editor.close} />
      </Sheet>
    </>
  );
}
