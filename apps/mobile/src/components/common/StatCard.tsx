import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** One figure. Two stand side by side in a `flex-row gap-3`. */
export function StatCard({ value, label, icon }: { value: string; label: string; icon: IconName }) {
  return (
    <Card className="flex-1">
      <View className="grow overflow-hidden rounded-card p-3">
        <View className="absolute -bottom-4 -right-4 h-16 w-16 rounded-full bg-tint pl-4 pt-4">
          <Icon name={icon} size={20} />
        </View>
        <Text variant="heading" tabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <Text variant="caption" color="muted" className="pr-6">
          {label}
        </Text>
      </View>
    </Card>
  );
}
