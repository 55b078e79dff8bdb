import { View } from 'react-native';
import { Badge, Icon, labelWithBadge, Text, Touchable, type IconName } from '@/components/common';
import { fonts } from '@/theme/fonts';
import { shadows } from '@/theme/tokens';

export interface TabItem {
  name: string;
  icons: readonly [resting: IconName, chosen: IconName];
  chosen: boolean;
  onPress: () => void;
  useBadge?: () => number | undefined;
}

const useNoBadge = () => undefined;

function TabButton({ name, icons, chosen, onPress, useBadge = useNoBadge }: TabItem) {
  const color = chosen ? 'primary' : 'muted';
  const waiting = useBadge();
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      aria-label={labelWithBadge(name, waiting)}
      onPress={onPress}
      className="min-w-11 shrink grow items-center justify-center gap-0.5"
    >
      <View>
        <Icon name={icons[chosen ? 1 : 0]} color={color} />
        <Badge count={waiting} className="absolute -top-1.5 left-4" />
      </View>
      <Text
        variant="tiny"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={chosen && { fontFamily: fonts.bold }}
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ tabs }: { tabs: TabItem[] }) {
  return (
    <View
      role="tablist"
      className={`h-16 flex-row rounded-[40px] bg-tabBar ${tabs.length > 4 ? 'px-1' : 'px-3'}`}
      style={shadows.floating}
    >
      {tabs.map((tab) => (
        <TabButton key={tab.name} {...tab} />
      ))}
    </View>
  );
}
