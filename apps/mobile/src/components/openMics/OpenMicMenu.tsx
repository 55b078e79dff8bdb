import { useNavigation } from '@react-navigation/native';
import { formatDay, type OpenMic } from '@roomtone/core';
import { IconButton, MenuSheet } from '@/components/common';
import { useCopyOpenMic, useDeleteOpenMic } from '@/hooks/useOpenMics';
import { useSheet } from '@/hooks/useSheet';
import { confirm } from '@/stores/confirmStore';
import { showToast } from '@/stores/toastStore';
import { dayOfNight } from './wording';

export function OpenMicMenu({ night }: { night: OpenMic }) {
  const navigation = useNavigation();
  const menu = useSheet();
  const copyNight = useCopyOpenMic(night);
  const deleteNight = useDeleteOpenMic(night);

  async function copy() {
    const next = await copyNight();
    navigation.navigate('OpenMic', { openMicId: next.id });
    showToast(`Copied to ${formatDay(dayOfNight(next))}`);
  }

  async function remove() {
    const sure = await confirm({
      title: `Delete “${night.title}”?`,
      message:
        'Its list and its sign-up link go too. If it has not started, everyone who was to play gets an e-mail.',
      action: 'Delete night',
      destructive: true,
    });
    if (!sure) return;
    await deleteNight();
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={menu.show} />
      <MenuSheet
        {...menu.props}
        title={night.title}
        items={[
          {
            icon: 'create-outline',
            title: 'Edit',
            caption: 'Time, slots and house band',
            onPress: () => navigation.navigate('OpenMicEditor', { openMicId: night.id }),
          },
          {
            icon: 'copy-outline',
            title: 'Copy to next week',
            caption: 'The same night, with an empty list',
            onPress: copy,
          },
          { icon: 'trash-outline', title: 'Delete', danger: true, onPress: remove },
        ]}
      />
    </>
  );
}
