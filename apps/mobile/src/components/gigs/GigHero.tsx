import { dayIn, gigTitleFor, describeGigNight, type Gig } from '@roomtone/core';
import { View } from 'react-native';
import { Hero, Pill, Text } from '@/components/common';
import { SoldPill } from '@/components/tickets/SoldPill';
import { useGigSide } from '@/hooks/useGigs';
import { GigStatusPill } from './GigStatusPill';

export function GigHero({ gig }: { gig: Gig }) {
  const workspace = useGigSide();
  const thisYear = dayIn(new Date(), gig.timeZone).slice(0, 4);
  return (
    <Hero className="gap-1">
      <Text color="whiteMuted">
        {describeGigNight(gig, gig.date.startsWith(thisYear) ? 'long' : 'dated')}
      </Text>
      <Text role="heading" variant="title" color="white" numberOfLines={4}>
        {gigTitleFor(workspace, gig)}
      </Text>
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        <GigStatusPill status={gig.status} />
        {gig.status === 'confirmed' && !gig.doorsAt && <Pill tone="glass" label="Doors not set" />}
        {gig.venueId !== null && <SoldPill gigId={gig.id} />}
      </View>
    </Hero>
  );
}
