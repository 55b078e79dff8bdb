import { requestDeclineSchema, type InboxRequest } from '@roomtone/core';
import { Button, FormField, Notice, useSheetGuard } from '@/components/common';
import { useDeclineRequest } from '@/hooks/useBookingRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/stores/toastStore';

export function DeclineForm({ request, onDone }: { request: InboxRequest; onDone: () => void }) {
  const decline = useDeclineRequest(request.venueId, request.id);
  const form = useSchemaForm(requestDeclineSchema, { note: '' }, async (answer) => {
    await decline(answer);
    showToast('Request declined');
    onDone();
  });
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint="The act gets it by e-mail."
        multiline
      />
      <Notice message={form.problem} />
      <Button kind="danger" label="Decline" onPress={form.submit} />
    </>
  );
}
