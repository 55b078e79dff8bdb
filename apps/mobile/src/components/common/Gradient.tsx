import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '@/theme/ThemeScope';
import type { ColorPair } from '@/theme/tokens';

/** Paints its parent with a diagonal gradient, the brand's unless given another. */
export function GradientFill({ colors }: { colors?: ColorPair }) {
  const { brandFrom, brandTo } = useColors();
  return (
    <LinearGradient
      colors={colors ?? [brandFrom, brandTo]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Gradient({ colors, className = '', children, ...view }: ViewProps & { colors?: ColorPair }) {
  return (
    <View className={`overflow-hidden ${className}`} {...view}>
      <GradientFill colors={colors} />
      {children}
    </View>
  );
}
