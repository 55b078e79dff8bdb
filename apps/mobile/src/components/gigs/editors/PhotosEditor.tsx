import { MAX_ADVANCE_PHOTOS, type Picture } from '@roomtone/core';
import { Linking } from 'react-native';
import { Button, EmptyNote, MenuSheet } from '@/components/common';
import { Screen } from '@/components/layout';
import { PictureUploads } from '@/components/media/PictureUploads';
import { useAddAdvancePhoto, useChangeAdvance } from '@/hooks/useAdvance';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePictureUploads } from '@/hooks/usePictureUploads';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/stores/toastStore';
import { PhotoGrid } from '../advance/PhotoGrid';
import { writerIdOf, type EditorProps } from './editorProps';

export function PhotosEditor({ header, ...open }: EditorProps) {
  const { photos } = open.advance;
  const change = useChangeAdvance(open.act.id);
  const sending = usePictureUploads(writerIdOf(open), useAddAdvancePhoto(open.act.id));
  const menu = useSheet<Picture>();
  const room = MAX_ADVANCE_PHOTOS - photos.length - sending.uploads.length;
  useLeaveGuard(sending.uploads.length > 0);

  function actionsFor({ id, url }: Picture) {
    const photoIds = photos.map((photo) => photo.id);
    const others = photoIds.filter((other) => other !== id);
    const undo = { label: 'Undo', onPress: () => change({ photoIds }) };
    const lead = () => change({ photoIds: [id, ...others] });
    const remove = () =>
      change({ photoIds: others }).then(() => showToast('Photo removed', { action: undo }));
    return [
      id !== photoIds[0] &&
        ({ title: 'Make it the main photo', icon: 'star-outline', onPress: lead } as const),
      { title: 'Open full size', icon: 'expand-outline', onPress: () => Linking.openURL(url) } as const,
      { title: 'Remove photo', icon: 'trash-outline', danger: true, onPress: remove } as const,
    ];
  }

  const label = room > 0 ? 'Add photos' : `${MAX_ADVANCE_PHOTOS} photos is the most`;
  return (
    <Screen
      header={header}
      footer={<Button label={label} disabled={room <= 0} onPress={() => sending.pick(room)} />}
    >
      <PictureUploads {...sending} />
      {room === MAX_ADVANCE_PHOTOS ? (
        <EmptyNote
          icon="images-outline"
          title="No photos yet"
          message="The venue uses them for posters and the ticket page."
        />
      ) : (
        <PhotoGrid photos={photos} onPress={menu.show} />
      )}
      <MenuSheet {...menu.props} title="Photo" items={menu.subject ? actionsFor(menu.subject) : []} />
    </Screen>
  );
}
