import { calendarMonthOf, dayIn, stateOfNight, type CalendarNight, type Day } from '@roomtone/core';
import { useState } from 'react';
import { Card, ErrorNote, MonthCalendar, Skeleton, type DayMarks } from '@/components/common';
import { AddGigSheet } from '@/components/gigs/AddGigSheet';
import { useInbox } from '@/hooks/useBookingRequests';
import { useSheet } from '@/hooks/useSheet';
import { useVenueMonth } from '@/hooks/useVenueCalendar';
import { useVenue } from '@/hooks/useWorkspaces';
import { RequestCards } from '../inbox/RequestCards';
import { GetListedCard } from './GetListedCard';
import { Legend, NIGHT_STATES } from './Legend';
import { NightSheet } from './NightSheet';

function marksOf(night: CalendarNight | undefined, today: Day): DayMarks {
  if (!night) return { look: 'dimmed' };
  const { look, label } = NIGHT_STATES[stateOfNight(night)];
  const dot = night.requests.length > 0;
  return {
    look: look === 'plain' && night.day === today ? 'tinted' : look,
    dot,
    meaning: dot ? `${label}, requested` : label,
  };
}

/** The venue's month, and below it the requests that ask for a night in it. */
export function CalendarSection() {
  const venue = useVenue();
  const today = dayIn(new Date(), venue.timeZone);
  const [month, setMonth] = useState(today);
  const { data: nights, error, refetch } = useVenueMonth(venue.id, month);
  const { data: pending = [] } = useInbox(venue.id, 'pending');
  const nightSheet = useSheet<Day>();
  const gigSheet = useSheet<Day>();
  const nightOf = (day: Day | undefined) => nights?.find((night) => night.day === day);
  const isThisMonth = (day: Day) => calendarMonthOf(day) === calendarMonthOf(month);

  return (
    <>
      <Card className="px-2 pb-3 pt-1">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          marksOf={(day) => marksOf(nightOf(day), today)}
          onDayPress={(day) => nights && nightSheet.show(day)}
        />
        <Legend />
      </Card>
      {!nights && (error ? <ErrorNote error={error} onRetry={refetch} /> : <Skeleton rows={1} />)}
      <RequestCards requests={pending.filter((request) => request.dates.some(isThisMonth))} />
      <GetListedCard />
      <NightSheet {...nightSheet.props} night={nightOf(nightSheet.subject)} onAddGig={gigSheet.show} />
      <AddGigSheet {...gigSheet.props} workspace={venue} date={gigSheet.subject} />
    </>
  );
}
