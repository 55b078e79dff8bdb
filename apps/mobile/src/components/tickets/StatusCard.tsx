import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, Pill, Text, type IconName, type Tone } from '@/components/common';

export interface Status {
  label: string;
  tone: Tone;
  text: string;
}

/** One thing that selling depends on, and where it stands. */
export function StatusCard({
  icon,
  title,
  label,
  tone,
  text,
  children,
}: Status & { icon: IconName; title: string; children?: ReactNode }) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center gap-3">
        <Icon name={icon} />
        <Text variant="strong" className="grow">
          {title}
        </Text>
        <Pill label={label} tone={tone} />
      </View>
      <Text color="muted">{text}</Text>
      {children}
    </Card>
  );
}
