import { useNavigation } from '@react-navigation/native';
import { countOf, dayIn, formatDay, formatMoment, joinDetails, type PollSummary } from '@roomtone/core';
import { View } from 'react-native';
import { Card, Pill, ProgressBar, Row, Text, Touchable } from '@/components/common';
import { useMe } from '@/hooks/useSession';
import { useBand } from '@/hooks/useWorkspaces';

function Standing({ poll }: { poll: PollSummary }) {
  const voted = poll.voterIds.includes(useMe().id);
  if (poll.status !== 'open') return <Pill tone="neutral" label="Closed" />;
  return voted ? (
    <Pill tone="good" icon="checkmark" label="Voted" />
  ) : (
    <Pill tone="waiting" label="Your turn" />
  );
}

export function PollCard({ poll }: { poll: PollSummary }) {
  const navigation = useNavigation();
  const { timeZone } = useBand();
  return (
    <Touchable onPress={() => navigation.navigate('Poll', { pollId: poll.id })}>
      <Card className="gap-3 p-4">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {poll.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {joinDetails(countOf(poll.slotCount, 'slot'), poll.place)}
            </Text>
          </View>
          <Standing poll={poll} />
        </View>
        <View aria-hidden>
          <ProgressBar label="Answered" fraction={poll.voterIds.length / poll.memberCount} />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="captionMedium" color="primary">
            {poll.voterIds.length} of {poll.memberCount} answered
          </Text>
          <Text variant="caption" color="muted">
            {poll.status === 'open'
              ? `Until ${formatMoment(poll.deadline, timeZone)}`
              : 'For an admin to confirm'}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function PastPollRow({ poll: { id, title, confirmedStartsAt } }: { poll: PollSummary }) {
  const navigation = useNavigation();
  const { timeZone } = useBand();
  return (
    <Row
      icon={confirmedStartsAt ? 'checkmark-done-outline' : 'hourglass-outline'}
      title={title}
      caption={
        confirmedStartsAt
          ? `Confirmed for ${formatDay(dayIn(confirmedStartsAt, timeZone))}`
          : 'No slot was confirmed'
      }
      chevron
      onPress={() => navigation.navigate('Poll', { pollId: id })}
    />
  );
}
