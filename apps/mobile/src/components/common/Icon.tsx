import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '@/theme/ThemeScope';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 22,
  color = 'primary',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
