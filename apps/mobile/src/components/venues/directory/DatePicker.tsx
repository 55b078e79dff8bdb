import {
  bookingWindow,
  formatDay,
  isClosedOn,
  MOST_REQUEST_DATES,
  TOO_MANY_REQUEST_DATES,
  whyNotBookable,
  whyNotAskAgain,
  type BookingRules,
  type Day,
} from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Chip, MonthCalendar, Notice, Text, type DayMarks } from '@/components/common';
import { toggled } from '@/utils/toggled';

interface DatePickerProps {
  rules: BookingRules;
  /** The dates on which the band is waiting for this venue's answer. */
  waiting: Day[];
  value: Day[];
  onChange: (dates: Day[]) => void;
}

/** A calendar on which a tap picks a date, or says why it cannot be picked. */
export function DatePicker({ rules, waiting, value, onChange }: DatePickerProps) {
  const [month, setMonth] = useState(() => bookingWindow(rules, new Date()).first);
  const [refusal, setRefusal] = useState<string>();
  const whyNot = (day: Day) => whyNotBookable(day, rules, new Date()) ?? whyNotAskAgain(day, waiting);

  function marksOf(day: Day): DayMarks {
    if (value.includes(day)) return { look: 'filled', meaning: 'Picked' };
    const meaning = whyNot(day);
    return meaning
      ? { look: isClosedOn(day, rules) ? 'struck' : 'dimmed', dot: waiting.includes(day), meaning }
      : {};
  }

  function toggle(day: Day) {
    const whenFull = value.length >= MOST_REQUEST_DATES ? TOO_MANY_REQUEST_DATES : undefined;
    const reason = value.includes(day) ? undefined : (whyNot(day) ?? whenFull);
    setRefusal(reason);
    if (!reason) onChange(toggled(value, day).sort());
  }

  return (
    <Card className="px-2 pb-3 pt-1">
      <MonthCalendar month={month} onMonthChange={setMonth} marksOf={marksOf} onDayPress={toggle} />
      <View className="gap-2 px-1 pt-2">
        <Notice message={refusal} tone="waiting" />
        <View className="flex-row flex-wrap justify-center gap-x-2">
          {value.map((day) => (
            <Chip
              key={day}
              icon="close"
              label={formatDay(day, 'brief')}
              aria-label={`Remove ${formatDay(day, 'brief')}`}
              onPress={() => toggle(day)}
            />
          ))}
          {!value.length && (
            <Text variant="caption" color="muted">
              Pick up to {MOST_REQUEST_DATES} dates that suit you
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}
