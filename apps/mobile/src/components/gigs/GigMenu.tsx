import { useNavigation } from '@react-navigation/native';
import { formatDay, gigStatusChoices, type Gig, type GigStatus } from '@roomtone/core';
import { IconButton, MenuSheet, Sheet, type MenuItem } from '@/components/common';
import { useChangeGig, useRemoveGig } from '@/hooks/useGigs';
import { useSheet } from '@/hooks/useSheet';
import { searchInMaps } from '@/services/places';
import { GigForm } from './GigForm';
import { confirmDeleting, confirmStatus } from './gigQuestions';

const STATUS_ITEMS: Record<GigStatus, Omit<MenuItem, 'onPress'>> = {
  played: { title: 'Mark as played', icon: 'musical-notes-outline' },
  confirmed: { title: 'Mark as confirmed', icon: 'checkmark-circle-outline' },
  hold: { title: 'Put on hold', icon: 'pause-circle-outline' },
  cancelled: { title: 'Cancel gig', icon: 'close-circle-outline', danger: true },
};

export function GigMenu({ gig }: { gig: Gig }) {
  const navigation = useNavigation();
  const menu = useSheet();
  const editing = useSheet();
  const change = useChangeGig(gig.id);
  const remove = useRemoveGig(gig);
  const { date, doorsAt, venueName, address, isHost } = gig;
  const isOwn = gig.ownBandId !== null;

  const statusItem = (status: GigStatus): MenuItem => ({
    ...STATUS_ITEMS[status],
    caption: status === 'cancelled' && gig.status === 'played' ? 'If the show did not happen' : undefined,
    async onPress() {
      if (await confirmStatus(gig, status)) await change({ status });
    },
  });

  async function deleteGig() {
    if (!(await confirmDeleting())) return;
    await remove();
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Gig options" onPress={menu.show} />
      <MenuSheet
        {...menu.props}
        title={venueName}
        caption={formatDay(date, 'full')}
        items={[
          {
            title: 'Open in maps',
            caption: address,
            icon: 'location-outline',
            onPress: () => searchInMaps(`${venueName} ${address}`),
          },
          isHost && {
            title: isOwn ? 'Edit details' : 'Change date or doors',
            icon: 'create-outline',
            onPress: editing.show,
          },
          ...(isHost ? gigStatusChoices(gig, new Date()).map(statusItem) : []),
          isOwn && { title: 'Delete gig', icon: 'trash-outline', danger: true, onPress: deleteGig },
        ]}
      />
      <Sheet {...editing.props} title="Edit gig">
        <GigForm
          initial={{ date, doorsAt, venueName, address }}
          typedVenue={isOwn}
          onSave={({ status, ...details }) => change(details).then(editing.close)}
        />
      </Sheet>
    </>
  );
}
