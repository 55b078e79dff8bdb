import { useNavigation } from '@react-navigation/native';
import { countOf, formatDay, formatLength, joinDetails, type Day, type InboxRequest } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Card, Chip, Row, Text } from '@/components/common';
import { toggled } from '@/utils/toggled';
import { RequestStatusPill, RequestSummary } from '../RequestSummary';

export interface RequestCardProps {
  request: InboxRequest;
  /** How much of the act's message shows. With less than all, the card leads to the rest. */
  pitch?: 'excerpt' | 'whole';
  onApprove: (dates: Day[]) => void;
  onDecline: () => void;
}

function describe({ status, dates, set, reviewerName }: InboxRequest): string {
  const count = countOf(dates.length, 'date');
  return status === 'pending'
    ? joinDetails(`Asks for ${count}`, set?.durationSec && `${formatLength(set.durationSec)} set`)
    : joinDetails(count, reviewerName && `by ${reviewerName}`);
}

export function RequestCard({ request, pitch, onApprove, onDecline }: RequestCardProps) {
  const navigation = useNavigation();
  const { id, bandId, actName, dates, message, status } = request;
  const [picked, setPicked] = useState(dates.length === 1 ? dates : []);
  const isWhole = pitch === 'whole';

  return (
    <Card className="gap-2 px-4 pb-4 pt-1">
      <Row
        leading={<Avatar id={bandId ?? id} name={actName} />}
        title={actName}
        caption={describe(request)}
        trailing={<RequestStatusPill status={status} />}
        onPress={isWhole ? undefined : () => navigation.navigate('BookingRequest', { requestId: id })}
      />
      {pitch && message ? (
        <Text selectable={isWhole} numberOfLines={isWhole ? undefined : 2} className="-mt-1 mb-1">
          {message}
        </Text>
      ) : null}
      {status === 'pending' ? (
        <>
          <View className="-mt-1 flex-row flex-wrap gap-x-2">
            {dates.map((day) => (
              <Chip
                key={day}
                label={formatDay(day, 'brief')}
                icon={picked.includes(day) ? 'checkmark-circle' : undefined}
                chosen={picked.includes(day)}
                onPress={() => setPicked(toggled(picked, day).sort())}
              />
            ))}
          </View>
          <View className="flex-row gap-3">
            <Button kind="soft" label="Decline" onPress={onDecline} />
            <Button
              className="flex-1"
              label={picked.length ? `Approve ${countOf(picked.length, 'date')}` : 'Approve'}
              onPress={() => onApprove(picked)}
            />
          </View>
        </>
      ) : (
        <RequestSummary request={request} />
      )}
    </Card>
  );
}
