import { useNavigation } from '@react-navigation/native';
import { countOf, formatClock, joinDetails, type SplitPart } from '@roomtone/core';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  Hairline,
  IconButton,
  Notice,
  SectionHeading,
  Text,
  Touchable,
} from '@/components/common';
import { Screen } from '@/components/layout';
import { SongPickerSheet } from '@/components/songs/SongPickerSheet';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSheet } from '@/hooks/useSheet';
import { useSongs } from '@/hooks/useSongs';
import { useSaveSplit, type Splittable } from '@/hooks/useSplits';
import { useBand } from '@/hooks/useWorkspaces';
import { showToast } from '@/stores/toastStore';
import { PartEditor } from './PartEditor';
import { PartRow } from './PartRow';
import { Timeline } from './Timeline';
import { useAudition } from './useAudition';
import { useParts } from './useParts';

export function SplitEditor({ header, splittable }: { header: ReactNode; splittable: Splittable }) {
  const { takeId, recording, heard } = splittable;
  const navigation = useNavigation();
  const band = useBand();
  const { data: songs } = useSongs(band.id);
  const saveSplit = useSaveSplit(band.id, takeId);
  const audition = useAudition(recording.streamUrl);
  const songPicker = useSheet();
  const { parts, chosen, removedIds, ...draft } = useParts(splittable);
  const [done, setDone] = useState(false);

  useLeaveGuard(!done && !draft.isAsSaved && !draft.isAsSuggested);
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
  if (!chosen) return null;

  async function save() {
    await saveSplit({ parts, removedIds });
    showToast(`Saved ${countOf(parts.length, 'take')}`);
    setDone(true);
  }

  function goTo(atSec: number) {
    const there = parts.find((part) => part.startSec <= atSec && atSec <= part.endSec);
    if (there) draft.choose(there.id);
    void audition.moveTo(atSec);
  }

  function cut(atSec: number) {
    if (!draft.startAt(atSec))
      showToast('First tap the waveform where the new part starts', { tone: 'neutral' });
  }

  const songOf = (part: SplitPart) => songs?.find((song) => song.id === part.songId);
  const place = parts.indexOf(chosen);
  const [previous, next] = [parts[place - 1], parts[place + 1]];
  const heardSongs = `Heard ${countOf(heard.length, 'song')} in this take.`;
  return (
    <Screen
      header={header}
      footer={
        <Button label={`Save ${countOf(parts.length, 'take')}`} disabled={draft.isAsSaved} onPress={save} />
      }
    >
      <Card className="gap-3 p-4">
        <View className="-mx-3 -my-2 flex-row items-center">
          <IconButton
            icon="chevron-back"
            label="Previous part"
            ground="none"
            disabled={!previous}
            onPress={() => previous && draft.choose(previous.id)}
          />
          <Touchable
            aria-label="Pick this part’s song"
            onPress={songPicker.show}
            className="min-h-11 flex-1 items-center justify-center"
          >
            <Text variant="strong" color="primary" numberOfLines={1} className="max-w-full">
              {songOf(chosen)?.title ?? 'Pick its song'}
            </Text>
            <Text variant="caption" color="muted">
              {joinDetails(
                `Part ${place + 1} of ${parts.length}`,
                formatClock(chosen.endSec - chosen.startSec),
              )}
            </Text>
          </Touchable>
          <IconButton
            icon="chevron-forward"
            label="Next part"
            ground="none"
            disabled={!next}
            onPress={() => next && draft.choose(next.id)}
          />
        </View>
        <Timeline
          recording={recording}
          shown={{ startSec: 0, endSec: recording.durationSec }}
          parts={parts}
          chosen={chosen}
          height={48}
          audition={audition}
          onTap={goTo}
        />
        <Hairline />
        <PartEditor
          recording={recording}
          part={chosen}
          audition={audition}
          onMoveEdge={(edge, toSec) => draft.moveEdge(chosen.id, edge, toSec)}
          onCut={cut}
        />
      </Card>
      {draft.isAsSuggested && (
        <Notice
          tone="primary"
          icon="sparkles-outline"
          message={heardSongs}
          action={{ label: 'Undo', onPress: draft.reset }}
        />
      )}
      {draft.isAsSaved && heard.length > 0 && (
        <Notice
          tone="primary"
          icon="sparkles-outline"
          message={heardSongs}
          action={{ label: heard.length > 1 ? 'Split' : 'Trim to it', onPress: draft.suggest }}
        />
      )}
      <SectionHeading title="Parts" caption="The whole recording is always kept." />
      <Card className="p-2">
        {parts.map((part, index) => (
          <PartRow
            key={part.id}
            part={part}
            number={index + 1}
            song={songOf(part)}
            chosen={part === chosen}
            onChoose={() => draft.choose(part.id)}
            onPickSong={() => {
              draft.choose(part.id);
              songPicker.show();
            }}
            onRemove={parts.length > 1 ? () => draft.remove(part.id) : undefined}
          />
        ))}
      </Card>
      <SongPickerSheet
        {...songPicker.props}
        bandId={band.id}
        chosenId={chosen.songId}
        onPick={(song) => draft.setSong(chosen.id, song?.id ?? null)}
      />
    </Screen>
  );
}
