import { ActivityIndicator } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useColors } from '@/theme/ThemeScope';
import { GradientFill } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  main: { ground: 'bg-brandTo', color: 'white' },
  soft: { ground: 'bg-accent', color: 'primary' },
  plain: { ground: '', color: 'primary' },
  danger: { ground: 'bg-badSoft', color: 'bad' },
  onBrand: { ground: 'bg-white', color: 'brand' },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** A pill that sits beside a heading or in a row. */
  small?: boolean;
  /** Shows progress for work that began elsewhere. A promise returned by `onPress` shows it by itself. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'main',
  icon,
  small,
  busy,
  disabled,
  onPress,
  className = '',
  ...rest
}: ButtonProps) {
  const [run, running] = useAction(onPress);
  const colors = useColors();
  const { ground, color } = KINDS[kind];
  const working = busy || running;
  const shape = small ? 'min-h-11 rounded-full' : 'min-h-12 rounded-button';
  const sides = kind === 'plain' ? 'px-1' : 'px-4';

  return (
    <Touchable
      aria-label={label}
      aria-busy={working}
      disabled={disabled || working}
      onPress={run}
      className={`flex-row items-center justify-center gap-2 overflow-hidden py-2 ${shape} ${sides} ${ground} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      {kind === 'main' && <GradientFill />}
      {working ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 18} color={color} />
      )}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
