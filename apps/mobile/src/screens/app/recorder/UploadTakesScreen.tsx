import { countOf, formatDay, songInFileName, type Day } from '@roomtone/core';
import { useEffect, useMemo, useState } from 'react';
import { Button, EmptyNote, IconButton, Text } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { SongPickerSheet } from '@/components/songs/SongPickerSheet';
import { PickedAudioCard, RefusedFileCard } from '@/components/uploads/PickedFileCards';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { asTakeSong } from '@/hooks/useRecorder';
import { useMe } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useSongs } from '@/hooks/useSongs';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { pickAudioFiles, queuePickedFiles } from '@/services/capture/importing';
import {
  changePickedFiles,
  clearPickedFiles,
  usePickedFiles,
  type PickedAudio,
} from '@/stores/pickedFilesStore';
import { showToast } from '@/stores/toastStore';

/** The picked audio, each with its song: the one chosen, else the one in its name, else the one the person came from. */
function usePickedAudio(bandId: string, songId: string | undefined): PickedAudio[] {
  const files = usePickedFiles();
  const { data: songs } = useSongs(bandId);
  return useMemo(() => {
    const suggest = (name: string) =>
      songs && (songInFileName(name, songs) ?? songs.find(({ id }) => id === songId));
    return files.flatMap((file) =>
      'problem' in file ? [] : { song: asTakeSong(suggest(file.name)), ...file },
    );
  }, [files, songs, songId]);
}

export function UploadTakesScreen({ navigation, route }: ScreenProps<'UploadTakes'>) {
  const band = useBand();
  const owner = { userId: useMe().id, bandId: band.id };
  const audio = usePickedAudio(band.id, route.params?.songId);
  const refused = usePickedFiles().filter((file) => 'problem' in file);
  const picker = useSheet<PickedAudio>();
  const [queued, setQueued] = useState(false);

  useLeaveGuard(audio.length > 0);
  useEffect(() => clearPickedFiles, []);
  useEffect(() => {
    if (queued) navigation.popTo('Home');
  }, [queued, navigation]);

  const pickMore = () => pickAudioFiles(band.timeZone);
  const upload = () => queuePickedFiles(audio, owner).then(() => setQueued(true));

  function changeDate({ id }: PickedAudio, sessionDate: Day) {
    changePickedFiles([id], { sessionDate });
    const others = audio
      .filter((file) => file.id !== id && file.sessionDate !== sessionDate)
      .map((file) => file.id);
    const action = { label: 'Use for all', onPress: () => changePickedFiles(others, { sessionDate }) };
    if (others.length) showToast(`Set to ${formatDay(sessionDate)}`, { action });
  }

  return (
    <Screen
      header={
        <BackHeader down title="Upload takes">
          <IconButton icon="add" label="Add files" onPress={pickMore} />
        </BackHeader>
      }
      footer={
        audio.length > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={`Upload ${countOf(audio.length, 'take')}`}
            onPress={upload}
          />
        )
      }
    >
      {audio.length > 0 && <Text color="muted">Tap a song or a date to change it.</Text>}
      {refused.map((file) => (
        <RefusedFileCard key={file.id} file={file} />
      ))}
      {audio.map((file) => (
        <PickedAudioCard
          key={file.id}
          file={file}
          onPickSong={() => picker.show(file)}
          onChangeDate={(day) => changeDate(file, day)}
        />
      ))}
      {audio.length === 0 && !queued && (
        <EmptyNote
          icon="cloud-upload-outline"
          title="Bring in your recordings"
          message="Up to 200 MB each, as m4a, mp3 or wav. Save a voice memo to Files first."
          action={{ label: 'Choose files', onPress: pickMore }}
        />
      )}
      <SongPickerSheet
        {...picker.props}
        bandId={band.id}
        chosenId={picker.subject?.song?.id ?? null}
        onPick={(song) =>
          picker.subject && changePickedFiles([picker.subject.id], { song: asTakeSong(song) })
        }
      />
    </Screen>
  );
}
