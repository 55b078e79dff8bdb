import { dayIn, describeGigNight, type Gig } from '@roomtone/core';
import { View } from 'react-native';
import { Hero, Text } from '@/components/common';
import { GigStatusPill } from './GigStatusPill';

export function GigHero({ gig }: { gig: Gig }) {
  const thisYear = dayIn(new Date(), gig.timeZone).slice(0, 4);
  return (
    <Hero className="gap-1">
      <Text color="whiteMuted">
        {describeGigNight(gig, gig.date.startsWith(thisYear) ? 'long' : 'dated')}
      </Text>
      <Text role="heading" variant="title" color="white" numberOfLines={4}>
        {gig.venueName}
      </Text>
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        <GigStatusPill status={gig.status} />
      </View>
    </Hero>
  );
}
