import { View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { useConnectionStore } from '@/stores/connectionStore';

export function OfflineStrip() {
  if (useConnectionStore((connection) => connection.reachable)) return null;
  return (
    <View
      role="status"
      className="flex-row items-center gap-1.5 self-center rounded-full bg-waitingSoft px-3 py-1"
    >
      <Icon name="cloud-offline-outline" size={14} color="waiting" />
      <Text variant="tiny" color="waiting" className="shrink">
        No connection. Showing what’s saved.
      </Text>
    </View>
  );
}
