import { formatClock, parseSongLength, type Song } from '@roomtone/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, FieldFrame, TextField } from '@/components/common';
import { useSessions } from '@/hooks/useTakes';
import type { SongForm } from './useSongForm';

const MOST_OFFERED = 3;

export function LengthField({ control }: Pick<SongForm, 'control'>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'durationSec' });
  const [typed, setTyped] = useState('');
  const formatted = value ? formatClock(value) : '';
  return (
    <TextField
      ref={ref}
      label="Length"
      placeholder="min:sec"
      keyboardType="numbers-and-punctuation"
      className="flex-1"
      value={Object.is(parseSongLength(typed), value) ? typed : formatted}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parseSongLength(text));
      }}
      error={fieldState.error?.message}
    />
  );
}

/** Offers the lengths of the song's takes: the starred ones first, then the newest. */
export function TakeLengths({ control, song }: Pick<SongForm, 'control'> & { song: Song }) {
  const { value, onChange } = useController({ control, name: 'durationSec' }).field;
  const { data: sessions = [] } = useSessions(song.bandId, { songId: song.id });
  const lengths = sessions
    .flatMap(({ takes }) => [...takes].reverse())
    .sort((a, b) => Number(b.starred) - Number(a.starred))
    .map((take) => Math.floor(take.durationSec ?? 0))
    .filter(Boolean);
  if (!lengths.length) return null;
  return (
    <FieldFrame label="Use the length of a take">
      <View className="flex-row flex-wrap gap-x-2">
        {[...new Set(lengths)].slice(0, MOST_OFFERED).map((seconds) => (
          <Chip
            key={seconds}
            icon="mic-outline"
            label={formatClock(seconds)}
            chosen={seconds === value}
            onPress={() => onChange(seconds)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
