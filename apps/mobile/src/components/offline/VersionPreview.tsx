import { inSection, joinDetails } from '@roomtone/core';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/common';
import { copyText } from '@/services/clipboard';
import { titleOf, type SongOrSet } from '@/services/offline/records';

function textOf(record: SongOrSet): string {
  if ('body' in record) {
    const details = joinDetails(
      record.artist,
      record.keyOverride,
      record.bpm !== null && `${record.bpm} BPM`,
    );
    return [details, record.body].filter(Boolean).join('\n\n');
  }
  return [
    ...inSection(record.items, 'main').map((item, index) => `${index + 1}. ${item.title}`),
    ...inSection(record.items, 'maybe').map((item) => `Maybe: ${item.title}`),
  ].join('\n');
}

/** One version of a song or set list as plain text, to read and to copy from. */
export function VersionPreview({ record }: { record: SongOrSet }) {
  const copy = () => copyText('body' in record ? record.body : textOf(record), 'Text');
  return (
    <View className="rounded-card bg-faint pb-4 pl-4">
      <View className="flex-row items-center gap-2 pr-1 pt-1">
        <Text variant="strong" className="flex-1 py-2">
          {titleOf(record)}
        </Text>
        <IconButton icon="copy-outline" label="Copy text" ground="none" onPress={copy} />
      </View>
      <Text selectable className="pr-4">
        {textOf(record) || 'Empty'}
      </Text>
    </View>
  );
}
