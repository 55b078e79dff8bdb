import { codeProofSchema, SIGN_IN_CODE_LENGTH } from '@roomtone/core';
import { Button, FormField, Notice } from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { signIn } from '@/services/account/session';

export function CodeForm({ email }: { email: string }) {
  const form = useSchemaForm(codeProofSchema, { email, code: '' }, signIn);
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        icon="keypad-outline"
        placeholder={`${SIGN_IN_CODE_LENGTH} letters and digits`}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Notice message={form.problem} />
      <Button label="Sign in" busy={form.formState.isSubmitting} onPress={form.submit} />
    </>
  );
}
