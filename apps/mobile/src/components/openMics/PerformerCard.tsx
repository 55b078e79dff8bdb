import { joinDetails, type OpenMic, type Signup } from '@roomtone/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Pill, Row, Text } from '@/components/common';
import { slotTime } from './wording';

interface PerformerCardProps {
  night: OpenMic;
  signup: Signup;
  handle: ReactElement;
  onPress: () => void;
}

export function PerformerCard({ night, signup, handle, onPress }: PerformerCardProps) {
  const { place, performerName, instrument, songs, withHouseBand } = signup;
  const slot = (
    <View className="min-w-12 items-center">
      <Text variant="subheading" color="primary" tabular>
        {place}
      </Text>
      <Text variant="tiny" color="muted" tabular>
        {slotTime(night, place)}
      </Text>
    </View>
  );
  return (
    <Card className="pl-3">
      <Row
        leading={slot}
        title={joinDetails(performerName, instrument)}
        caption={joinDetails(...songs)}
        trailing={withHouseBand && night.houseBandName !== '' && <Pill label="Band" />}
        action={<View className="-ml-3">{handle}</View>}
        onPress={onPress}
      />
    </Card>
  );
}
