import { calendarDay, formatDay, type Day } from '@roomtone/core';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  plain: { box: 'border-transparent', color: 'ink', text: '' },
  filled: { box: 'border-primary bg-primary', color: 'onPrimary', text: '' },
  outlined: { box: 'border-primary', color: 'primary', text: '' },
  tinted: { box: 'border-accent bg-accent', color: 'primary', text: '' },
  struck: { box: 'border-faint bg-faint', color: 'muted', text: 'line-through' },
  dimmed: { box: 'border-faint bg-faint', color: 'muted', text: '' },
} as const;

export interface DayMarks {
  look?: keyof typeof LOOKS;
  dot?: boolean;
  /** What the look and the dot mean, for a screen reader: "Booked". */
  meaning?: string;
}

interface Days {
  marksOf: (day: Day) => DayMarks;
  onDayPress: (day: Day) => unknown;
}

// The library redraws a day only when its own props change, so days read their marks from here.
const DaysContext = createContext<Days | undefined>(undefined);

function DayCell({ date }: { date?: DateData }) {
  const days = useContext(DaysContext);
  if (!date || !days) return null;
  const { look = 'plain', dot, meaning } = days.marksOf(date.dateString);
  const { box, color, text } = LOOKS[look];
  return (
    <Touchable
      aria-label={[formatDay(date.dateString, 'long'), meaning].filter(Boolean).join(', ')}
      onPress={() => days.onDayPress(date.dateString)}
      className="h-11 w-full p-0.5"
    >
      <View className={`flex-1 items-center justify-center rounded-button border ${box}`}>
        <Text variant="bodyMedium" color={color} className={text} maxFontSizeMultiplier={1.3}>
          {date.day}
        </Text>
        {dot && <View className="absolute bottom-0.5 h-1.5 w-1.5 rounded-full bg-marker" />}
      </View>
    </Touchable>
  );
}

const Weekdays = () => (
  <View aria-hidden className="flex-row pb-1">
    {[...'SMTWTFS'].map((letter, weekday) => (
      <Text key={weekday} variant="caption" color="muted" className="flex-1 text-center">
        {letter}
      </Text>
    ))}
  </View>
);

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps extends Days {
  /** Any day of the month to show. */
  month: Day;
  /** Gets the first day of the month turned to. */
  onMonthChange: (firstDay: Day) => void;
}

export function MonthCalendar({ month, onMonthChange, ...days }: MonthCalendarProps) {
  const firstDay = (monthsOn: number) => calendarDay(month).add(monthsOn, 'month').format('YYYY-MM-01');
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          ground="none"
          onPress={() => onMonthChange(firstDay(-1))}
        />
        <Text role="heading" variant="subheading" className="flex-1 text-center">
          {formatDay(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          ground="none"
          onPress={() => onMonthChange(firstDay(1))}
        />
      </View>
      <DaysContext value={days}>
        <Calendar
          key={firstDay(0)}
          current={firstDay(0)}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={DayCell}
          theme={THEME}
          style={{ paddingLeft: 0, paddingRight: 0 }}
        />
      </DaysContext>
    </View>
  );
}
