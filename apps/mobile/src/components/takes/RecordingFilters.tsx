import type { SongSummary } from '@roomtone/core';
import { View } from 'react-native';
import { Chip, Sheet } from '@/components/common';
import { SongChoices } from '@/components/songs/SongChoices';
import { useSheet } from '@/hooks/useSheet';

export interface RecordingFilter {
  song?: SongSummary;
  starred?: true;
}

interface RecordingFiltersProps {
  bandId: string;
  filter: RecordingFilter;
  onChange: (filter: RecordingFilter) => void;
}

export function RecordingFilters({ bandId, filter: { song, starred }, onChange }: RecordingFiltersProps) {
  const picker = useSheet();

  function pick(picked: SongSummary) {
    picker.close();
    onChange({ starred, song: picked });
  }

  return (
    <View className="-mt-1.5 flex-row gap-2">
      <Chip label="All" chosen={!song && !starred} onPress={() => onChange({})} />
      <Chip
        label="Starred"
        icon={starred ? 'star' : 'star-outline'}
        chosen={Boolean(starred)}
        onPress={() => onChange({ song, starred: starred ? undefined : true })}
      />
      <Chip
        label={song?.title ?? 'By song'}
        icon={song ? 'close' : 'musical-notes-outline'}
        chosen={Boolean(song)}
        className="shrink"
        onPress={song ? () => onChange({ starred }) : picker.show}
      />
      <Sheet {...picker.props} title="Show one song’s takes">
        <SongChoices bandId={bandId} role="radio" isChosen={({ id }) => id === song?.id} onChoose={pick} />
      </Sheet>
    </View>
  );
}
