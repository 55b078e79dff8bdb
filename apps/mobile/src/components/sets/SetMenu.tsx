import type { SetList } from '@roomtone/core';
import { MenuSheet } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import { deleteRecord, saveEdit } from '@/services/offline/editQueue';
import { createSet } from '@/services/sets/setEdits';
import { confirm } from '@/stores/confirmStore';
import { showToast } from '@/stores/toastStore';
import { SetNameSheet } from './SetNameSheet';

interface SetMenuProps {
  open: boolean;
  onClose: () => void;
  set: SetList;
  onDuplicated: (setId: string) => void;
  onDeleted: () => void;
}

const DELETE = {
  title: 'Delete this set list?',
  message: 'It goes for the whole band, and its share link stops working. The songs stay.',
  action: 'Delete',
  destructive: true,
};

export function SetMenu({ set, onDuplicated, onDeleted, ...sheet }: SetMenuProps) {
  const renaming = useSheet();
  const duplicating = useSheet();

  async function remove() {
    if (!(await confirm(DELETE))) return;
    await deleteRecord('set', set);
    onDeleted();
    showToast('Set list deleted');
  }

  return (
    <>
      <MenuSheet
        {...sheet}
        title={set.name}
        items={[
          { title: 'Rename', icon: 'create-outline', onPress: renaming.show },
          { title: 'Duplicate', icon: 'duplicate-outline', onPress: duplicating.show },
          { title: 'Delete set list', icon: 'trash-outline', danger: true, onPress: remove },
        ]}
      />
      <SetNameSheet
        {...renaming.props}
        title="Rename set list"
        action="Save"
        name={set.name}
        onSave={(name) => saveEdit('set', { ...set, name })}
      />
      <SetNameSheet
        {...duplicating.props}
        title="Duplicate set list"
        action="Make a copy"
        name={`${set.name} copy`}
        onSave={(name) => createSet(set.bandId, name, set.items).then(onDuplicated)}
      />
    </>
  );
}
