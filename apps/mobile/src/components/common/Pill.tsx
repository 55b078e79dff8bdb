import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONES = {
  primary: { ground: 'bg-tint', color: 'primary' },
  good: { ground: 'bg-goodSoft', color: 'good' },
  waiting: { ground: 'bg-waitingSoft', color: 'waiting' },
  bad: { ground: 'bg-badSoft', color: 'bad' },
  neutral: { ground: 'bg-faint', color: 'muted' },
  glass: { ground: 'bg-glass', color: 'white' },
} as const;
export type Tone = keyof typeof TONES;

/** A short status, not for tapping. */
export function Pill({ label, tone = 'primary', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { ground, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${ground}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionMedium" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
