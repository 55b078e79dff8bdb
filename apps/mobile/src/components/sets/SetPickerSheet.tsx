import { describeSetTotals, type SetSummary } from '@roomtone/core';
import { View } from 'react-native';
import { Button, ChoiceRow, EmptyNote, Loaded, Sheet } from '@/components/common';
import { useSets } from '@/hooks/useSets';
import { whenSent } from '@/services/offline/editQueue';

interface SetPickerProps {
  open: boolean;
  onClose: () => void;
  bandId: string;
  chosenId?: string | null;
  onPick: (set: SetSummary) => unknown;
  /** Offers "No set list". */
  onClear?: () => unknown;
}

function Choices({ bandId, chosenId, onPick, onClear, onClose }: SetPickerProps) {
  const query = useSets(bandId);

  async function pick(set: SetSummary) {
    await whenSent(set.id);
    await onPick(set);
    onClose();
  }

  async function clear() {
    await onClear?.();
    onClose();
  }

  return (
    <Loaded query={query} rows={3}>
      {(sets) =>
        sets.length ? (
          <View className="-my-2">
            {sets.map((set) => (
              <ChoiceRow
                key={set.id}
                title={set.name}
                caption={describeSetTotals(set)}
                chosen={set.id === chosenId}
                onPress={() => pick(set)}
              />
            ))}
            {query.hasNextPage && <Button kind="plain" label="Show more" onPress={query.fetchNextPage} />}
            {onClear && <ChoiceRow title="No set list" chosen={!chosenId} onPress={clear} />}
          </View>
        ) : (
          <EmptyNote
            icon="list"
            title="No set lists yet"
            message="Build one in the Sets tab, then pick it here."
          />
        )
      }
    </Loaded>
  );
}

export function SetPickerSheet(picker: SetPickerProps) {
  return (
    <Sheet open={picker.open} onClose={picker.onClose} title="Pick a set list">
      <Choices {...picker} />
    </Sheet>
  );
}
