import { ActivityIndicator } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useColors } from '@/theme/ThemeScope';
import type { ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const GROUNDS = {
  card: { look: 'rounded-button bg-card', ink: 'primary' },
  soft: { look: 'rounded-full bg-accent', ink: 'primary' },
  solid: { look: 'rounded-full bg-primary', ink: 'onPrimary' },
  glass: { look: 'rounded-button bg-glass', ink: 'white' },
  white: { look: 'rounded-button bg-white', ink: 'brand' },
  none: { look: '', ink: 'primary' },
} as const;

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  ground?: keyof typeof GROUNDS;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  ground = 'card',
  color,
  iconSize,
  onPress,
  className = '',
  ...rest
}: IconButtonProps) {
  const [run, running] = useAction(onPress);
  const colors = useColors();
  const { look, ink } = GROUNDS[ground];
  return (
    <Touchable
      aria-label={label}
      aria-busy={running}
      onPress={run}
      className={`h-11 w-11 items-center justify-center ${look} ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      {running ? (
        <ActivityIndicator color={colors[color ?? ink]} aria-hidden />
      ) : (
        <Icon name={icon} size={iconSize} color={color ?? ink} />
      )}
    </Touchable>
  );
}
