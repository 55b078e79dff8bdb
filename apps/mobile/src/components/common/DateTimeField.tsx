import { formatDay, formatTimeOfDay } from '@roomtone/core';
import type { DateTimeInputProps } from '@/device/dateTime';
import { device } from '@/device/device';
import { FieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

type DateTimeFieldProps = FieldFrameProps & Pick<DateTimeInputProps, 'mode' | 'value' | 'onChange'>;

/** Picks a `Day` or a `TimeOfDay`. Neither has a zone: `momentAt` joins them in the band's or venue's. */
export function DateTimeField({ mode, value, onChange, ...frame }: DateTimeFieldProps) {
  const { DateTimeInput } = device();
  const shown = mode === 'date' ? formatDay(value, 'dated') : formatTimeOfDay(value);
  return (
    <FieldFrame {...frame}>
      <DateTimeInput mode={mode} label={frame.label} value={value} shown={shown} onChange={onChange}>
        <FieldBox invalid={Boolean(frame.error)}>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={20} color="muted" />
          <Text className="flex-1">{shown}</Text>
        </FieldBox>
      </DateTimeInput>
    </FieldFrame>
  );
}
