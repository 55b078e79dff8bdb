import { useColorScheme } from 'react-native';
import { useAppearanceStore } from '@/stores/appearanceStore';
import type { Scheme } from '@/theme/tokens';

export function useChosenScheme(): Scheme {
  const theme = useAppearanceStore((appearance) => appearance.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? system : theme;
}
