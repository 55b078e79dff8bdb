import { joinDetails, keyInSet, type SetItem } from '@roomtone/core';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/common';
import { useFootroom } from '@/components/layout';

interface PerformBarProps {
  previous: SetItem | undefined;
  next: SetItem | undefined;
  onTurnTo: (item: SetItem) => void;
  scrolling: boolean;
  onToggleScrolling: () => void;
}

function NextSong({ item, onPress }: { item: SetItem; onPress: () => void }) {
  const lead = item.section === 'main' ? 'Next' : 'Maybe next';
  return (
    <Touchable
      aria-label={`${lead}: ${item.title}`}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center"
    >
      <View className="flex-1">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {joinDetails(lead, keyInSet(item))}
        </Text>
        <Text variant="strong" numberOfLines={1}>
          {item.title}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

export function PerformBar({ previous, next, onTurnTo, scrolling, onToggleScrolling }: PerformBarProps) {
  return (
    <View
      className="mx-gutter mt-2 flex-row items-center gap-3 rounded-full bg-tabBar p-3"
      style={{ marginBottom: useFootroom() }}
    >
      <IconButton
        icon="chevron-back"
        label="Previous song"
        ground="soft"
        disabled={!previous}
        onPress={() => previous && onTurnTo(previous)}
      />
      {next ? (
        <NextSong item={next} onPress={() => onTurnTo(next)} />
      ) : (
        <Text variant="strong" color="muted" className="flex-1">
          Last song
        </Text>
      )}
      <IconButton
        icon={scrolling ? 'pause' : 'play'}
        label={scrolling ? 'Pause auto-scroll' : 'Start auto-scroll'}
        ground="solid"
        onPress={onToggleScrolling}
      />
    </View>
  );
}
