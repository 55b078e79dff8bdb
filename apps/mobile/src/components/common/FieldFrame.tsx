import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  className = '',
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text variant="caption" color={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outline around what a field holds. */
export function FieldBox({
  invalid,
  focused,
  children,
}: {
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
}) {
  const resting = focused ? 'border-primary' : 'border-outline';
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2.5 rounded-field border bg-card px-3.5 ${invalid ? 'border-bad' : resting}`}
    >
      {children}
    </View>
  );
}
