import { joinDetails, type OpenMic, type Signup } from '@roomtone/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text, Touchable } from '@/components/common';
import { slotTime } from './wording';

interface PerformerCardProps {
  night: OpenMic;
  signup: Signup;
  handle: ReactElement;
  onPress: () => void;
}

export function PerformerCard({ night, signup, handle, onPress }: PerformerCardProps) {
  const { place, performerName, instrument, songs, withHouseBand } = signup;
  const lineUp = joinDetails(instrument, withHouseBand && night.houseBandName && 'House band');
  return (
    <Card className="flex-row items-center">
      <Touchable onPress={onPress} className="flex-1 flex-row items-center gap-3 py-2.5 pl-3">
        <View className="min-w-12 items-center">
          <Text variant="subheading" color="primary" tabular>
            {place}
          </Text>
          <Text variant="tiny" color="muted" tabular>
            {slotTime(night, place)}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {performerName}
          </Text>
          {songs.length > 0 && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {joinDetails(...songs)}
            </Text>
          )}
          {lineUp !== '' && (
            <Text variant="captionMedium" color="primary" numberOfLines={2}>
              {lineUp}
            </Text>
          )}
        </View>
      </Touchable>
      {handle}
    </Card>
  );
}
