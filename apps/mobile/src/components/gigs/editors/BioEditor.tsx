import { advanceBioSchema } from '@roomtone/core';
import { FormField, SectionHeading } from '@/components/common';
import { useChangeAdvance } from '@/hooks/useAdvance';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { EditorProps } from './editorProps';
import { EditorScreen } from './EditorScreen';

export function BioEditor({ header, act, advance }: EditorProps) {
  const change = useChangeAdvance(act.id);
  const form = useSchemaForm(advanceBioSchema, { bio: advance.bio }, ({ bio }) => change({ bio }));
  return (
    <EditorScreen header={header} form={form}>
      <SectionHeading large title={act.name} />
      <FormField
        control={form.control}
        name="bio"
        label="Bio"
        hint="The venue uses this to promote the show, on its ticket page too."
        multiline
        style={{ minHeight: 240 }}
      />
    </EditorScreen>
  );
}
