import {
  dayIn,
  daysBetween,
  formatDay,
  formatSlotHours,
  hasPassed,
  joinDetails,
  type Rehearsal,
} from '@roomtone/core';
import { View } from 'react-native';
import { Hero, Pill, Text, type Tone } from '@/components/common';
import { useBand } from '@/hooks/useWorkspaces';
import { foreignZone } from './wording';

function standingOf(
  { cancelledAt, startsAt, endsAt }: Rehearsal,
  timeZone: string,
): { label: string; tone: Tone } {
  const now = new Date();
  if (cancelledAt) return { label: 'Cancelled', tone: 'bad' };
  if (hasPassed(endsAt, now)) return { label: 'Finished', tone: 'glass' };
  if (hasPassed(startsAt, now)) return { label: 'On now', tone: 'good' };
  const days = daysBetween(dayIn(now, timeZone), dayIn(startsAt, timeZone));
  return { label: ['Today', 'Tomorrow'][days] ?? `In ${days} days`, tone: 'good' };
}

export function RehearsalHero({ rehearsal }: { rehearsal: Rehearsal }) {
  const band = useBand();
  const { timeZone } = band;
  const zone = foreignZone(band);
  return (
    <Hero className="gap-1">
      <Text color="whiteMuted">
        {joinDetails(
          formatDay(dayIn(rehearsal.startsAt, timeZone), 'long'),
          formatSlotHours(rehearsal, timeZone),
        )}
      </Text>
      <Text role="heading" variant="heading" color="white">
        {rehearsal.title}
      </Text>
      {rehearsal.place ? <Text color="whiteMuted">{rehearsal.place}</Text> : null}
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        <Pill {...standingOf(rehearsal, timeZone)} />
        {zone ? <Pill tone="glass" icon="globe-outline" label={zone} /> : null}
      </View>
    </Hero>
  );
}
