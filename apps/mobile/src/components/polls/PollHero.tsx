import { formatMoment, joinDetails, type Poll } from '@roomtone/core';
import { View } from 'react-native';
import { Hero, Pill, Text } from '@/components/common';
import { foreignZone } from '@/components/rehearsals/wording';
import { useBand } from '@/hooks/useWorkspaces';

const STATUS = {
  open: { label: 'Open', tone: 'good' },
  closed: { label: 'Voting closed', tone: 'waiting' },
  confirmed: { label: 'Confirmed', tone: 'good' },
} as const;

export function PollHero({ poll }: { poll: Poll }) {
  const band = useBand();
  const details = joinDetails(
    poll.place,
    poll.status === 'open' && `Vote by ${formatMoment(poll.deadline, band.timeZone)}`,
  );
  const zone = foreignZone(band);
  return (
    <Hero className="gap-1">
      <Text role="heading" variant="heading" color="white">
        {poll.title}
      </Text>
      {details ? (
        <Text variant="caption" color="whiteMuted">
          {details}
        </Text>
      ) : null}
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        <Pill {...STATUS[poll.status]} />
        <Pill tone="glass" label={`${poll.voterIds.length} of ${poll.memberCount} answered`} />
        {zone ? <Pill tone="glass" icon="globe-outline" label={zone} /> : null}
      </View>
    </Hero>
  );
}
