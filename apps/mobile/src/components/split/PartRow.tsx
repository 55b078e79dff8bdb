import { formatClock, songKey, type SongSummary, type SplitPart } from '@roomtone/core';
import { View } from 'react-native';
import { IconButton, Row, SongTile } from '@/components/common';

interface PartRowProps {
  part: SplitPart;
  number: number;
  song: SongSummary | undefined;
  chosen: boolean;
  onChoose: () => void;
  onPickSong: () => void;
  /** Missing for the only part. */
  onRemove?: () => void;
}

export function PartRow({ part, number, song, chosen, onChoose, onPickSong, onRemove }: PartRowProps) {
  return (
    <View className={`flex-row items-center rounded-button pl-2 ${chosen ? 'bg-tint' : ''}`}>
      <View className="flex-1">
        <Row
          leading={<SongTile song={song && { id: song.id, key: songKey(song) }} />}
          role="radio"
          aria-checked={chosen}
          title={song?.title ?? `Part ${number}`}
          caption={`${formatClock(part.startSec)}–${formatClock(part.endSec)}`}
          onPress={onChoose}
        />
      </View>
      <View className="flex-row">
        <IconButton
          icon="musical-notes-outline"
          label={`Pick the song of part ${number}`}
          ground="none"
          onPress={onPickSong}
        />
        {onRemove && (
          <IconButton
            icon="close"
            label={`Leave out part ${number}`}
            ground="none"
            color="muted"
            onPress={onRemove}
          />
        )}
      </View>
    </View>
  );
}
