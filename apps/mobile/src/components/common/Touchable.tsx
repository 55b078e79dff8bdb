import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAction } from '@/hooks/useAction';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May return a promise: see `useAction`. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped. It is a button unless given another role, and dims while pressed. */
export function Touchable({ onPress, className = '', role = 'button', ...pressable }: TouchableProps) {
  const [run] = useAction(onPress);
  return <Pressable role={role} onPress={run} className={`active:opacity-70 ${className}`} {...pressable} />;
}
