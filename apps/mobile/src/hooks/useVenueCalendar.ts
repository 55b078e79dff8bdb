import { calendarMonthOf, type CalendarNight, type Day } from '@roomtone/core';
import { useQuery } from '@tanstack/react-query';
import { venuesApi } from '@/api/venuesApi';
import { useChange } from './useChange';
import { DIRECTORY_KEY } from './useDirectory';

/** The nights of the month that a day is in. */
export function useVenueMonth(venueId: string, day: Day) {
  const month = calendarMonthOf(day);
  return useQuery({ queryKey: [venueId, 'calendar', month], queryFn: () => venuesApi.month(venueId, month) });
}

export const useSetNightClosed = (venueId: string) =>
  useChange(
    ({ day, closed }: Pick<CalendarNight, 'day' | 'closed'>) => venuesApi.setClosed(venueId, day, closed),
    [venueId, 'calendar'],
    DIRECTORY_KEY,
  );
