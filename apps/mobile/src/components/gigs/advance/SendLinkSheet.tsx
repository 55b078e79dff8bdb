import { advanceRecipientSchema } from '@roomtone/core';
import { Button, emailInput, FormField, Notice, Sheet, useSheetGuard } from '@/components/common';
import { useSendAdvance } from '@/hooks/useAdvance';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/stores/toastStore';

interface SendLinkProps {
  actId: string;
  onClose: () => void;
}

function SendLinkForm({ actId, onClose }: SendLinkProps) {
  const send = useSendAdvance(actId);

  async function deliver({ email }: { email?: string }) {
    await send({ email });
    showToast(email ? `Advance sent to ${email}` : 'Your private link is ready');
    onClose();
  }

  const form = useSchemaForm(advanceRecipientSchema, { email: '' }, deliver);
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="Venue’s e-mail"
        hint="Replies come to your own address."
        {...emailInput}
      />
      <Notice message={form.problem} />
      <Button label="Send by e-mail" onPress={form.submit} />
      <Button kind="soft" icon="link-outline" label="Just get the link" onPress={() => deliver({})} />
    </>
  );
}

export function SendLinkSheet({ open, ...form }: SendLinkProps & { open: boolean }) {
  return (
    <Sheet
      open={open}
      onClose={form.onClose}
      title="Send advance"
      caption="The venue reads it at a private link, with no account."
    >
      <SendLinkForm {...form} />
    </Sheet>
  );
}
