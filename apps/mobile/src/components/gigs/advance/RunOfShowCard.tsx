import { formatTimeOfDay, readRunOfShow, type Advance } from '@roomtone/core';
import { View } from 'react-native';
import { Card, IconButton, Pill, Text } from '@/components/common';

export function RunOfShowCard({ advance, onEdit }: { advance: Advance; onEdit?: () => void }) {
  const { cues, notes } = readRunOfShow(advance.runOfShow);
  const whenEmpty = onEdit ? 'Add your load in, soundcheck and set times.' : 'No times given.';
  const footnote = advance.runOfShow ? notes : whenEmpty;
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="strong" className="flex-1">
          Run of show
        </Text>
        {advance.changedParts.includes('runOfShow') && <Pill tone="waiting" label="Changed" />}
        {onEdit && (
          <IconButton
            icon="create-outline"
            label="Edit run of show"
            ground="none"
            className="-my-3 -mr-3"
            onPress={onEdit}
          />
        )}
      </View>
      {cues.map(({ time, what }, index) => (
        <View key={index} className="flex-row gap-2.5">
          <Text variant="label" color="primary" className="min-w-16 pt-px">
            {formatTimeOfDay(time)}
          </Text>
          <Text className="flex-1">{what}</Text>
        </View>
      ))}
      {footnote ? <Text color="muted">{footnote}</Text> : null}
    </Card>
  );
}
