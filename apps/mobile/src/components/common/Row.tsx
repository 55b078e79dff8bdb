import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  caption?: string;
  icon?: IconName;
  /** In place of an icon: a tile or an avatar. */
  leading?: ReactNode;
  /** Muted text at the end. */
  value?: string;
  /** Part of the tappable row, such as a pill. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a button. */
  action?: ReactNode;
  chevron?: boolean;
  danger?: boolean;
}

const LAYOUT = 'min-h-14 flex-1 flex-row items-center gap-3 py-2.5';

export function Row({
  title,
  caption,
  icon,
  leading,
  value,
  trailing,
  action,
  chevron,
  danger,
  ...touch
}: RowProps) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={danger ? 'bad' : 'primary'} /> : leading}
      <View className="flex-1">
        <Text variant="strong" color={danger ? 'bad' : 'ink'} numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {caption}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="muted" numberOfLines={2} className="max-w-[40%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {touch.onPress ? (
        <Touchable className={`${LAYOUT} ${touch.disabled ? 'opacity-40' : ''}`} {...touch}>
          {content}
        </Touchable>
      ) : (
        <View className={LAYOUT}>{content}</View>
      )}
      {action}
    </View>
  );
}

/** A row that is one of several to choose from: one of them (`radio`) or any (`checkbox`). */
export function ChoiceRow({ chosen, role = 'radio', ...row }: RowProps & { chosen: boolean }) {
  const mark = (
    <Icon
      name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={chosen ? 'primary' : 'outline'}
    />
  );
  return <Row role={role} aria-checked={chosen} trailing={mark} {...row} />;
}
