import { calendarDay, type Day } from '@roomtone/core';
import { View } from 'react-native';
import { GradientFill, Text } from '@/components/common';

/** A leaf of a desk calendar. A `solid` one stands for a night that is booked. */
export function DateTile({ day, solid }: { day: Day; solid?: boolean }) {
  const date = calendarDay(day);
  return (
    <View
      aria-hidden
      className="h-12 w-12 items-center justify-center overflow-hidden rounded-button bg-tint"
    >
      {solid && <GradientFill />}
      <Text variant="tiny" color={solid ? 'whiteMuted' : 'primary'} allowFontScaling={false}>
        {date.format('MMM').toUpperCase()}
      </Text>
      <Text
        variant="subheading"
        color={solid ? 'white' : 'primary'}
        allowFontScaling={false}
        className="-mt-1"
      >
        {date.date()}
      </Text>
    </View>
  );
}
