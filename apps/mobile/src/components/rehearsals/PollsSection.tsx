import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, EmptyNote, Loaded, RowCard, SectionHeading } from '@/components/common';
import { PastPollRow, PollCard } from '@/components/polls/PollCard';
import { usePolls } from '@/hooks/usePolls';
import { useBand } from '@/hooks/useWorkspaces';
import { ShowMore } from './ShowMore';
import { foreignZone } from './wording';

export function PollsSection() {
  const navigation = useNavigation();
  const band = useBand();
  const upcoming = usePolls(band.id, 'upcoming');
  const past = usePolls(band.id, 'past');
  const newPoll = { label: 'New poll', icon: 'add', onPress: () => navigation.navigate('NewPoll') } as const;

  return (
    <View className="gap-4">
      <Loaded query={upcoming} rows={2}>
        {(polls) =>
          polls.length ? (
            <>
              <SectionHeading title="To decide" caption={foreignZone(band)}>
                <Button small kind="soft" {...newPoll} />
              </SectionHeading>
              {polls.map((poll) => (
                <PollCard key={poll.id} poll={poll} />
              ))}
              <ShowMore of={upcoming} />
            </>
          ) : (
            <EmptyNote
              icon="checkmark-done-outline"
              title="Find a time that works"
              message="Offer a few evenings and let the band vote."
              action={newPoll}
            />
          )
        }
      </Loaded>
      {past.data?.length ? (
        <>
          <SectionHeading title="Earlier" />
          <RowCard>
            {past.data.map((poll) => (
              <PastPollRow key={poll.id} poll={poll} />
            ))}
          </RowCard>
          <ShowMore of={past} />
        </>
      ) : null}
    </View>
  );
}
