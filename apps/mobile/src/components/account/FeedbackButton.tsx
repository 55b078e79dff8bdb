import { newFeedbackSchema } from '@roomtone/core';
import { Button, FormField, IconButton, Notice, Sheet, useSheetGuard } from '@/components/common';
import { useSendFeedback } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/stores/toastStore';

function FeedbackForm({ onDone }: { onDone: () => void }) {
  const send = useSendFeedback();
  const form = useSchemaForm(newFeedbackSchema, { text: '' }, async (feedback) => {
    await send(feedback);
    onDone();
    showToast('Sent. Thanks for the idea!');
  });
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label="Your idea"
        placeholder="I wish Roomtone could…"
        hint="Sent with your name and e-mail."
        multiline
      />
      <Notice message={form.problem} />
      <Button label="Send idea" icon="paper-plane-outline" onPress={form.submit} />
    </>
  );
}

/** The header's bulb. */
export function FeedbackButton() {
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="bulb-outline" label="Request a feature" onPress={sheet.show} />
      <Sheet {...sheet.props} title="Request a feature" caption="What would make Roomtone better for you?">
        <FeedbackForm onDone={sheet.close} />
      </Sheet>
    </>
  );
}
