import { formatKey, keyInSet, transposeKey, type SetItem } from '@roomtone/core';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/common';

/** All twelve keys from low to high, each by the shorter way round. */
const STEP_ROWS = [
  [-5, -4, -3, -2, -1, 0],
  [1, 2, 3, 4, 5, 6],
];

function KeyChoice({ name, chosen, onPress }: { name: string; chosen: boolean; onPress: () => unknown }) {
  return (
    <Touchable
      role="radio"
      aria-label={formatKey(name)}
      aria-checked={chosen}
      onPress={onPress}
      className="flex-1 p-0.5"
    >
      <View
        className={`min-h-11 items-center justify-center rounded-button ${chosen ? 'bg-primary' : 'bg-tint'}`}
      >
        <Text
          variant="strong"
          color={chosen ? 'onPrimary' : 'primary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

export function SetKeyChoices({ item, onChange }: { item: SetItem; onChange: (steps: number) => unknown }) {
  const { songKey } = item;
  if (!songKey)
    return <Text color="muted">Give this song chords or a key, and you can change its key here.</Text>;
  return (
    <View className="gap-2">
      <View>
        <Text variant="strong">Key in this set</Text>
        <Text variant="caption" color="muted">
          The song itself stays in {formatKey(songKey)}.
        </Text>
      </View>
      <View role="radiogroup" aria-label="Key in this set" className="-mx-0.5">
        {STEP_ROWS.map((row) => (
          <View key={row.join()} className="flex-row">
            {row.map((steps) => {
              const name = transposeKey(songKey, steps);
              return (
                <KeyChoice
                  key={steps}
                  name={name}
                  chosen={name === keyInSet(item)}
                  onPress={() => onChange(steps)}
                />
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}
