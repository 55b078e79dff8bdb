import { useNavigation } from '@react-navigation/native';
import { formatBytes, formatDay, joinDetails, takeLabel, takeTitle, type Take } from '@roomtone/core';
import { MenuSheet, Sheet } from '@/components/common';
import { SongPickerSheet } from '@/components/songs/SongPickerSheet';
import { useSheet, type SheetControl } from '@/hooks/useSheet';
import { useChangeTake, useDeleteTake } from '@/hooks/useTakes';
import { useCurrentWorkspaces } from '@/hooks/useWorkspaces';
import { downloadMp3, savesToFolders, shareMp3 } from '@/services/listening/downloads';
import { isReady } from '@/services/listening/tracks';
import { RenameForm, SessionDateForm } from './TakeForms';

function TakeSheets({ take, menu }: { take: Take; menu: SheetControl<Take> }) {
  const navigation = useNavigation();
  const [rename, pickSong, pickDate] = [useSheet(), useSheet(), useSheet()];
  const change = useChangeTake(take);
  const remove = useDeleteTake(take.bandId);
  const ready = isReady(take);
  // The player outlives a change of band, and the editor works in the current one.
  const editable = useCurrentWorkspaces().band?.id === take.bandId && ready;
  const openEditor = () => navigation.navigate('Split', { takeId: take.id });

  return (
    <>
      <MenuSheet
        {...menu.props}
        title={takeTitle(take)}
        caption={joinDetails(
          takeLabel(take),
          formatDay(take.sessionDate),
          take.createdBy?.displayName,
          take.sizeBytes && formatBytes(take.sizeBytes),
        )}
        items={[
          ready && { title: 'Download MP3', icon: 'download-outline', onPress: () => downloadMp3(take) },
          ready &&
            savesToFolders() && {
              title: 'Share MP3',
              icon: 'share-social-outline',
              onPress: () => shareMp3(take),
            },
          {
            title: take.starred ? 'Remove star' : 'Star as a keeper',
            icon: take.starred ? 'star' : 'star-outline',
            onPress: () => change({ starred: !take.starred }),
          },
          { title: 'Rename', icon: 'create-outline', onPress: rename.show },
          {
            title: take.song ? 'Move to another song' : 'Choose its song',
            icon: 'musical-notes-outline',
            onPress: pickSong.show,
          },
          { title: 'Move to another date', icon: 'calendar-outline', onPress: pickDate.show },
          editable && { title: 'Split into songs', icon: 'cut-outline', onPress: openEditor },
          editable && { title: 'Trim', icon: 'crop-outline', onPress: openEditor },
          { title: 'Delete', icon: 'trash-outline', danger: true, onPress: () => remove(take) },
        ]}
      />
      <Sheet {...rename.props} title="Rename take">
        <RenameForm take={take} onDone={rename.close} />
      </Sheet>
      <Sheet {...pickDate.props} title="Move to another date">
        <SessionDateForm take={take} onDone={pickDate.close} />
      </Sheet>
      <SongPickerSheet
        {...pickSong.props}
        bandId={take.bandId}
        chosenId={take.songId}
        onPick={(song) => change({ songId: song?.id ?? null })}
      />
    </>
  );
}

/** All that can be done with the take that `menu` was opened for. */
export function TakeMenu({ menu }: { menu: SheetControl<Take> }) {
  return menu.subject ? <TakeSheets take={menu.subject} menu={menu} /> : null;
}
