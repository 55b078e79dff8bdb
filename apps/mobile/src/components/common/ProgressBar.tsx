import { View } from 'react-native';
import { useColors } from '@/theme/ThemeScope';
import type { ColorName } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  className?: string;
}

export function ProgressBar({ fraction, label, color = 'primary', className = '' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-accent ${className}`}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: useColors()[color] }}
      />
    </View>
  );
}
