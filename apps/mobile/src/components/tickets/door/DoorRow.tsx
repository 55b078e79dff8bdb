import { joinDetails, type DoorEntry } from '@roomtone/core';
import { Icon, Pill, Row, type IconName, type Tone } from '@/components/common';
import type { ColorName } from '@/theme/tokens';

function lookOf({ refunded, uses, people }: DoorEntry): {
  icon: IconName;
  color: ColorName;
  tone: Tone;
  label: string;
} {
  if (refunded) return { icon: 'close-circle', color: 'bad', tone: 'bad', label: 'Refunded' };
  if (uses > 1)
    return {
      icon: 'alert-circle',
      color: 'waiting',
      tone: 'waiting',
      label: uses > 2 ? `Used ${uses} times` : 'Used twice',
    };
  if (uses) return { icon: 'checkmark-circle', color: 'good', tone: 'good', label: `${people} in` };
  return { icon: 'ellipse-outline', color: 'outline', tone: 'primary', label: `Admit ${people}` };
}

export function DoorRow({ entry, onPress }: { entry: DoorEntry; onPress: () => unknown }) {
  const { icon, color, ...pill } = lookOf(entry);
  return (
    <Row
      leading={<Icon name={icon} size={28} color={color} />}
      title={entry.name}
      caption={joinDetails(entry.code, entry.admission)}
      trailing={<Pill {...pill} />}
      onPress={onPress}
    />
  );
}
