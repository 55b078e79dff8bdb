import { View } from 'react-native';
import { Text } from './Text';

/** How many things wait for the person. Nothing shows for none. */
export function Badge({ count, className = '' }: { count: number | undefined; className?: string }) {
  if (!count) return null;
  return (
    <View
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-record px-1 ${className}`}
    >
      <Text variant="tiny" color="white">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

/** A control's spoken label with its badge. */
export const labelWithBadge = (label: string, count: number | undefined) =>
  count ? `${label}, ${count} waiting` : label;
