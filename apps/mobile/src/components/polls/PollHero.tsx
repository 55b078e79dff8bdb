import { formatMoment, type Poll } from '@roomtone/core';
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
  const zone = foreignZone(band);
  return (
    <Hero className="gap-0.5">
      <Text role="heading" variant="heading" color="white">
        {poll.title}
      </Text>
      {poll.place ? <Text color="whiteMuted">{poll.place}</Text> : null}
      {poll.status === 'open' && (
        <Text variant="caption" color="whiteMuted">
          Vote by {formatMoment(poll.deadline, band.timeZone)}
        </Text>
      )}
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Pill {...STATUS[poll.status]} />
        <Pill tone="glass" label={`${poll.voterIds.length} of ${poll.memberCount} answered`} />
        {zone ? <Pill tone="glass" icon="globe-outline" label={zone} /> : null}
      </View>
    </Hero>
  );
}
