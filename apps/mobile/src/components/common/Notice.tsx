import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONES } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  primary: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  waiting: 'warning-outline',
  bad: 'alert-circle-outline',
} as const;

interface NoticeProps {
  /** Nothing shows without one, so a form can pass its `problem` as it is. */
  message: string | undefined;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ message, tone = 'bad', icon = ICONS[tone], action }: NoticeProps) {
  if (!message) return null;
  const { ground, color } = TONES[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      className={`flex-row items-center gap-2.5 rounded-button px-3.5 ${ground}`}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="captionMedium" color={color} className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} className="min-h-11 min-w-11 items-center justify-center">
          <Text variant="label" color={color} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
