import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Leave out for a chip that acts instead of choosing. */
  chosen?: boolean;
}

export function Chip({ label, icon, chosen, className = '', ...touch }: ChipProps) {
  const color = chosen === false ? 'muted' : 'primary';
  const ground = chosen === false ? 'border-hairline bg-card' : 'border-accent bg-accent';
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      aria-label={label}
      className={`min-h-11 min-w-11 max-w-full justify-center ${touch.disabled ? 'opacity-40' : ''} ${className}`}
      {...touch}
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${ground}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
    >
      <View className="flex-row gap-2 px-gutter">{children}</View>
    </ScrollView>
  );
}
