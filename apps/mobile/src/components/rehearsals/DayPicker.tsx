import { dayIn, type Day, type MemberAvailability } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, MonthCalendar, Text, type DayMarks } from '@/components/common';
import { useBand } from '@/hooks/useWorkspaces';
import { showToast } from '@/stores/toastStore';
import { whoIsAway } from './wording';

interface DayPickerProps {
  picked: Day[];
  /** What a picked day means: "In the poll". */
  pickedLabel: string;
  /** Whose days away get a dot. */
  members: MemberAvailability[] | undefined;
  onToggle: (day: Day) => void;
}

const Key = ({ swatch, label }: { swatch: string; label: string }) => (
  <View className="flex-row items-center gap-1.5">
    <View className={`h-2 w-2 rounded-full ${swatch}`} />
    <Text variant="caption" color="muted">
      {label}
    </Text>
  </View>
);

/** A month in which any days from today on can be picked, with the days that members are away. */
export function DayPicker({ picked, pickedLabel, members, onToggle }: DayPickerProps) {
  const today = dayIn(new Date(), useBand().timeZone);
  const [month, setMonth] = useState(today);

  function marksOf(day: Day): DayMarks {
    if (day < today) return { look: 'dimmed', meaning: 'Passed' };
    const away = whoIsAway(members, day);
    const dot = Boolean(away);
    if (picked.includes(day))
      return { look: 'filled', dot, meaning: away ? `${pickedLabel}, ${away}` : pickedLabel };
    return { look: day === today ? 'outlined' : 'plain', dot, meaning: away };
  }

  return (
    <Card className="gap-2 px-2 pb-3 pt-1">
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        marksOf={marksOf}
        onDayPress={(day) =>
          day < today ? showToast('That day has passed', { tone: 'neutral' }) : onToggle(day)
        }
      />
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Key swatch="bg-primary" label={pickedLabel} />
        <Key swatch="bg-marker" label="Someone’s away" />
      </View>
    </Card>
  );
}
