import {
  formatMoment,
  joinDetails,
  OPEN_MIC_KIND_LABELS,
  SIGNUP_STATE_LABELS,
  type OpenMic,
} from '@roomtone/core';
import { View } from 'react-native';
import { Card, Pill, ProgressBar, Row, Text, Touchable } from '@/components/common';
import { DateTile } from '@/components/gigs/DateTile';
import { dayOfNight, STATE_TONES } from './wording';

export function OpenMicCard({ night, onPress }: { night: OpenMic; onPress: () => void }) {
  const { title, kind, taken, slotCount, state } = night;
  const when = formatMoment(night.startsAt, night.timeZone);
  const filled = `${taken} of ${slotCount}`;
  return (
    <Touchable
      aria-label={joinDetails(title, when, `${filled} slots taken`, SIGNUP_STATE_LABELS[state])}
      onPress={onPress}
    >
      <Card className="px-4 pb-3.5 pt-1">
        <Row
          leading={<DateTile day={dayOfNight(night)} />}
          title={title}
          caption={joinDetails(OPEN_MIC_KIND_LABELS[kind], when)}
          chevron
        />
        <View aria-hidden className="flex-row items-center gap-3">
          <Text variant="captionMedium" color="muted" tabular>
            {filled}
          </Text>
          <ProgressBar label="Slots taken" fraction={taken / slotCount} className="flex-1" />
          <Pill label={SIGNUP_STATE_LABELS[state]} tone={STATE_TONES[state]} />
        </View>
      </Card>
    </Touchable>
  );
}
