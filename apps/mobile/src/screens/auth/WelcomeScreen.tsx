import { profileSchema } from '@roomtone/core';
import { Stage } from '@/components/auth/Stage';
import { Button, FormField, Notice } from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSaveProfile } from '@/hooks/useSession';

export function WelcomeScreen() {
  const form = useSchemaForm(profileSchema, { displayName: '' }, useSaveProfile());
  return (
    <Stage title="What should we call you?" caption="Bandmates and venues see this name.">
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Notice message={form.problem} />
      <Button label="Continue" busy={form.formState.isSubmitting} onPress={form.submit} />
    </Stage>
  );
}
