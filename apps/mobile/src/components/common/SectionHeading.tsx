import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  caption?: string;
  /** The screen's own title. */
  large?: boolean;
  /** What stands at the end: a small button or a pill. */
  children?: ReactNode;
}

export function SectionHeading({ title, caption, large, children }: SectionHeadingProps) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text role="heading" variant={large ? 'title' : 'subheading'} numberOfLines={3}>
          {title}
        </Text>
        {caption ? (
          <Text variant={large ? 'body' : 'caption'} color="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
