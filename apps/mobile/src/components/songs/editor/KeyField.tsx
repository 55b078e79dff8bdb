import { detectKey, formatKey, isMinorKey, SONG_KEYS } from '@roomtone/core';
import { useDeferredValue, useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Chip,
  ChoiceRow,
  FieldBox,
  FieldFrame,
  Icon,
  Pill,
  Sheet,
  Text,
  Touchable,
} from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import type { SongForm } from './useSongForm';

const MODES = {
  Major: SONG_KEYS.filter((key) => !isMinorKey(key)),
  Minor: SONG_KEYS.filter(isMinorKey),
};

/** The key of the chords typed so far. It follows behind quick typing. */
export function useDetectedKey(control: SongForm['control']): string | null {
  const body = useDeferredValue(useWatch({ control, name: 'body' }) ?? '');
  return useMemo(() => detectKey(body), [body]);
}

export function KeyField({ control }: Pick<SongForm, 'control'>) {
  const { value: chosen, onChange } = useController({ control, name: 'keyOverride' }).field;
  const detected = useDetectedKey(control);
  const sheet = useSheet();
  const detectedName = detected ? formatKey(detected) : 'No chords yet';
  const shown = chosen ? formatKey(chosen) : detectedName;

  function choose(key: string | null) {
    onChange(key);
    sheet.close();
  }

  return (
    <FieldFrame label="Key">
      <Touchable aria-label={`Key, ${shown}`} onPress={sheet.show}>
        <FieldBox>
          <Text color={chosen || detected ? 'ink' : 'muted'} className="flex-1">
            {shown}
          </Text>
          {chosen || detected ? <Pill label={chosen ? 'Chosen' : 'Detected'} /> : null}
          <Icon name="chevron-down" size={18} color="muted" />
        </FieldBox>
      </Touchable>
      <Sheet
        {...sheet.props}
        title="Key"
        caption="Names the key that the chords are written in. It does not transpose them."
      >
        <ChoiceRow
          icon="sparkles-outline"
          title="Detect from the chords"
          caption={detectedName}
          chosen={!chosen}
          onPress={() => choose(null)}
        />
        {Object.entries(MODES).map(([mode, keys]) => (
          <FieldFrame key={mode} label={mode}>
            <View className="-mx-0.5 flex-row flex-wrap">
              {keys.map((key) => (
                <Chip
                  key={key}
                  role="radio"
                  label={key}
                  aria-label={formatKey(key)}
                  chosen={key === chosen}
                  className="min-w-20 grow basis-1/4 px-0.5"
                  onPress={() => choose(key)}
                />
              ))}
            </View>
          </FieldFrame>
        ))}
      </Sheet>
    </FieldFrame>
  );
}
