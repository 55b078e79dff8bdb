import { View } from 'react-native';
import { Button, Notice, Sheet } from '@/components/common';
import type { SheetControl } from '@/hooks/useSheet';
import type { Edit } from '@/services/offline/editFile';
import { discardEdit, saveEdit } from '@/services/offline/editQueue';
import { refresh } from '@/services/queryClient';
import { confirm } from '@/stores/confirmStore';
import { VersionPreview } from './VersionPreview';

const DISCARD = {
  title: 'Discard your version?',
  message: 'It is only on this phone, so it will be gone for good.',
  action: 'Discard',
  destructive: true,
};

/** An edit that the server refused, for its author to send again, copy or let go. */
export function RefusedEditSheet({ sheet }: { sheet: SheetControl<Edit> }) {
  if (!sheet.subject) return null;
  const { kind, draft, refusal } = sheet.subject;

  async function discard() {
    if (!(await confirm(DISCARD))) return;
    await discardEdit(draft.id);
    sheet.close();
    await refresh([draft.bandId]);
  }

  return (
    <Sheet {...sheet.props} title="Your version" caption="Kept on this phone until you decide">
      <Notice message={refusal} />
      <View className="flex-row gap-3">
        <Button kind="danger" label="Discard" onPress={discard} />
        <Button
          label="Save again"
          className="flex-1"
          onPress={() => saveEdit(kind, draft).then(sheet.close)}
        />
      </View>
      <VersionPreview record={draft} />
    </Sheet>
  );
}
