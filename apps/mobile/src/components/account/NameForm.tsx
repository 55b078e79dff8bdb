import { profileSchema } from '@roomtone/core';
import { Button, FormField, Notice, useSheetGuard } from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useMe, useSaveProfile } from '@/hooks/useSession';

export function NameForm({ onDone }: { onDone: () => void }) {
  const { displayName } = useMe();
  const save = useSaveProfile();
  const form = useSchemaForm(profileSchema, { displayName }, (profile) => save(profile).then(onDone));
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Bandmates and venues see this name."
        autoComplete="name"
        autoCapitalize="words"
      />
      <Notice message={form.problem} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}
