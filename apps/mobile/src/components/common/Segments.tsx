import { View } from 'react-native';
import { Badge, labelWithBadge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** On a card or in a sheet, where a card-coloured track would vanish. */
  inset?: boolean;
}

export function Segments<Value extends string>({ options, value, onChange, inset }: SegmentsProps<Value>) {
  return (
    <View role="tablist" className={`flex-row rounded-button px-1 ${inset ? 'bg-faint' : 'bg-card'}`}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            aria-label={labelWithBadge(option.label, option.badge)}
            onPress={() => onChange(option.value)}
            className="shrink grow py-1"
          >
            <View
              className={`min-h-9 flex-row items-center justify-center gap-1 rounded-field px-0.5 ${chosen ? 'bg-accent' : ''}`}
            >
              <Text variant="label" color={chosen ? 'primary' : 'muted'} numberOfLines={1} className="shrink">
                {option.label}
              </Text>
              <Badge count={option.badge} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
