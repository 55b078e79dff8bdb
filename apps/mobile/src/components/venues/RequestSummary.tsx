import { useNavigation } from '@react-navigation/native';
import { formatDay, type BookingRequest, type RequestStatus } from '@roomtone/core';
import { View } from 'react-native';
import { Chip, Pill, Text, type Tone } from '@/components/common';

const STATUSES: Record<RequestStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'waiting' },
  approved: { label: 'Approved', tone: 'good' },
  partly_approved: { label: 'Partly approved', tone: 'good' },
  declined: { label: 'Declined', tone: 'bad' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export const RequestStatusPill = ({ status }: { status: RequestStatus }) => <Pill {...STATUSES[status]} />;

/** A request's dates, each approved one leading to its gig, and the note that came with the answer. */
export function RequestSummary({ request }: { request: BookingRequest }) {
  const navigation = useNavigation();
  const { dates, approved, status, note } = request;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {dates.map((day) => {
          const gigId = approved.find((each) => each.day === day)?.gigId;
          return gigId ? (
            <Chip
              key={day}
              icon="ticket"
              label={formatDay(day)}
              aria-label={`Open the gig on ${formatDay(day, 'brief')}`}
              onPress={() => navigation.navigate('Gig', { gigId })}
            />
          ) : (
            <Pill key={day} label={formatDay(day)} tone={status === 'pending' ? 'primary' : 'neutral'} />
          );
        })}
      </View>
      {note ? (
        <View className="border-l-2 border-wave pl-3">
          <Text color="muted">{note}</Text>
        </View>
      ) : null}
    </>
  );
}
