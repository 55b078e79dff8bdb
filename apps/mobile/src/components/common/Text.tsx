import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { textStyles, type TextVariant } from '@/theme/fonts';
import { useColors } from '@/theme/ThemeScope';
import type { ColorName } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Digits of one width, so that a running clock does not jitter. */
  tabular?: boolean;
}

const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', color = 'ink', tabular, style, ...text }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[textStyles[variant], { color: colors[color] }, tabular && tabularDigits, style]}
      {...text}
    />
  );
}
