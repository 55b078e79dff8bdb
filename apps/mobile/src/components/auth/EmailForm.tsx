import { linkRequestSchema } from '@roomtone/core';
import { Button, emailInput, FormField, Notice } from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function EmailForm({ email, onSend }: { email: string; onSend: (email: string) => Promise<void> }) {
  const form = useSchemaForm(linkRequestSchema, { email }, (request) => onSend(request.email));
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...emailInput}
      />
      <Notice message={form.problem} />
      <Button
        label={form.problem ? 'Retry' : 'Send link'}
        busy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
