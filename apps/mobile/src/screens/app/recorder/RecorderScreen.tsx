import type { SongSummary, UnsentTake } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common';
import { BackHeader, Page, Screen } from '@/components/layout';
import { MicrophoneDenied } from '@/components/recorder/MicrophoneDenied';
import { RecorderControls } from '@/components/recorder/RecorderControls';
import { RecorderOptionsSheet } from '@/components/recorder/RecorderOptionsSheet';
import { RecorderSongCard } from '@/components/recorder/RecorderSongCard';
import { ChartStage, MeterStage } from '@/components/recorder/RecorderStage';
import { SongPickerSheet } from '@/components/songs/SongPickerSheet';
import { asTakeSong, useLiveTake, useStartRecording, useTakeSong } from '@/hooks/useRecorder';
import { useSheet } from '@/hooks/useSheet';
import { usePickAudio } from '@/hooks/useUploads';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { discardRecording, saveRecording } from '@/services/capture/recording';
import { chooseLiveSong, startNextSong } from '@/services/capture/recordingControls';
import { chooseSavedSong } from '@/services/capture/unsentActions';
import { confirm } from '@/stores/confirmStore';
import { useRecorderStore } from '@/stores/recorderStore';

const DISCARD = {
  title: 'Discard this recording?',
  message: 'Every song in it is deleted, and cannot be brought back.',
  action: 'Discard',
  cancel: 'Keep recording',
  destructive: true,
};

export function RecorderScreen({ navigation, route }: ScreenProps<'Recorder'>) {
  const band = useBand();
  const take = useLiveTake();
  const songBefore = useTakeSong(route.params?.songId);
  const denied = useRecorderStore((recorder) => recorder.microphoneDenied);
  const start = useStartRecording();
  const pickAudio = usePickAudio(songBefore?.id);
  const [chartShown, setChartShown] = useState(false);
  const picker = useSheet<{ partIndex?: number }>();
  const lastCall = useSheet<UnsentTake>();
  const options = useSheet();
  const { bottom } = useSafeAreaInsets();

  const bandId = take?.bandId ?? band.id;
  const songOfPart = (index = -1) => (take ? (take.parts.at(index)?.song ?? null) : songBefore);
  const song = songOfPart();
  const record = () => start(song);
  const leave = () => navigation.isFocused() && navigation.goBack();

  function pickSong(picked: SongSummary | null) {
    if (take) return chooseLiveSong(asTakeSong(picked), picker.subject?.partIndex);
    navigation.setParams({ songId: picked?.id });
  }

  /** The take is on its way before its song is asked for, so that an unanswered question holds nothing back. */
  async function save() {
    const saved = await saveRecording();
    if (saved?.parts.length === 1 && !saved.parts[0].song) lastCall.show(saved);
    else leave();
  }

  async function discard() {
    if (await confirm(DISCARD)) await discardRecording().then(leave);
  }

  const header = (
    <BackHeader down title="Recorder">
      {take && <IconButton icon="options-outline" label="Recording options" onPress={options.show} />}
    </BackHeader>
  );

  if (denied) {
    return (
      <Screen header={header}>
        <MicrophoneDenied onRetry={record} onUpload={pickAudio} />
      </Screen>
    );
  }
  return (
    <Page header={header}>
      <View className="flex-1 px-gutter pt-1" style={{ paddingBottom: bottom + 28 }}>
        <RecorderSongCard
          bandId={bandId}
          song={song}
          chartShown={chartShown}
          onChoose={() => picker.show({})}
          onToggleChart={() => setChartShown(!chartShown)}
        />
        {song && chartShown ? <ChartStage key={song.id} bandId={bandId} songId={song.id} /> : <MeterStage />}
        <RecorderControls
          onRecord={record}
          onUpload={pickAudio}
          onPickSong={() => picker.show({})}
          onSave={save}
          onNextSong={() => startNextSong().then(() => picker.show({}))}
        />
      </View>
      <SongPickerSheet
        {...picker.props}
        bandId={bandId}
        chosenId={songOfPart(picker.subject?.partIndex)?.id}
        onPick={pickSong}
      />
      <SongPickerSheet
        open={lastCall.props.open}
        onClose={() => {
          lastCall.close();
          leave();
        }}
        title="Which song was that?"
        bandId={lastCall.subject?.bandId ?? bandId}
        onPick={(picked) =>
          lastCall.subject && picked && chooseSavedSong(lastCall.subject, asTakeSong(picked))
        }
      />
      <RecorderOptionsSheet
        {...options.props}
        parts={take?.parts}
        onChangeSong={(partIndex) => picker.show({ partIndex })}
        onDiscard={discard}
      />
    </Page>
  );
}
