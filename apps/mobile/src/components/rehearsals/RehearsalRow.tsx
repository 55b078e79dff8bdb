import { useNavigation } from '@react-navigation/native';
import {
  dayIn,
  daysBetween,
  calendarDay,
  formatSlotHours,
  formatTimeSlot,
  hasPassed,
  joinDetails,
  type Rehearsal,
} from '@roomtone/core';
import { Pill, Row } from '@/components/common';
import { DateTile } from '@/components/gigs/DateTile';
import { useBand } from '@/hooks/useWorkspaces';

export function RehearsalRow({ rehearsal }: { rehearsal: Rehearsal }) {
  const navigation = useNavigation();
  const { timeZone } = useBand();
  const day = dayIn(rehearsal.startsAt, timeZone);
  const isOn = !rehearsal.cancelledAt && !hasPassed(rehearsal.endsAt, new Date());
  const isDistant = Math.abs(daysBetween(dayIn(new Date(), timeZone), day)) > 300;
  return (
    <Row
      leading={<DateTile day={day} solid={isOn} />}
      title={rehearsal.title}
      caption={joinDetails(
        isDistant && calendarDay(day).format('YYYY'),
        `${calendarDay(day).format('ddd')} ${formatSlotHours(rehearsal, timeZone)}`,
        rehearsal.place,
      )}
      aria-label={joinDetails(
        rehearsal.title,
        formatTimeSlot(rehearsal, timeZone),
        rehearsal.place,
        rehearsal.cancelledAt && 'Cancelled',
      )}
      trailing={rehearsal.cancelledAt ? <Pill tone="bad" label="Cancelled" /> : null}
      chevron={!rehearsal.cancelledAt}
      onPress={() => navigation.navigate('Rehearsal', { rehearsalId: rehearsal.id })}
    />
  );
}
