import { formatClock, joinDetails } from '@roomtone/core';
import { MenuSheet } from '@/components/common';
import { SongPickerSheet } from '@/components/songs/SongPickerSheet';
import { asTakeSong } from '@/hooks/useRecorder';
import { useSheet } from '@/hooks/useSheet';
import type { PendingUpload } from '@/hooks/useUploads';
import { chooseSavedSong, deleteUnsent, shareUnsent, unsentTitle } from '@/services/capture/unsentActions';
import { cancelUpload, enqueue } from '@/services/capture/uploadQueue';

interface UploadMenuProps {
  open: boolean;
  onClose: () => void;
  upload: PendingUpload;
  status: string;
}

export function UploadMenu({ upload, status, ...sheet }: UploadMenuProps) {
  const picker = useSheet();
  const { id, bandId, songId, durationSec } = upload;
  const held = upload.stage === 'held';
  return (
    <>
      <MenuSheet
        {...sheet}
        title={unsentTitle(upload)}
        caption={joinDetails(durationSec && formatClock(durationSec), status)}
        items={[
          upload.parts.length === 1 && {
            icon: 'musical-notes-outline',
            title: songId ? 'Change song' : 'Pick a song',
            onPress: picker.show,
          },
          { icon: 'share-outline', title: 'Share the file', onPress: () => shareUnsent(upload) },
          held
            ? { icon: 'cloud-upload-outline', title: 'Upload', onPress: () => enqueue(id) }
            : {
                icon: 'close-circle-outline',
                title: 'Cancel upload',
                caption: 'The take stays on this phone',
                onPress: () => cancelUpload(id),
              },
          held && {
            icon: 'trash-outline',
            title: 'Delete from this phone',
            danger: true,
            onPress: () => deleteUnsent(upload),
          },
        ]}
      />
      <SongPickerSheet
        {...picker.props}
        bandId={bandId}
        chosenId={songId}
        onPick={(song) => chooseSavedSong(upload, asTakeSong(song))}
      />
    </>
  );
}
