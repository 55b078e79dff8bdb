import { isManagerOf, type Ballot, type Poll } from '@roomtone/core';
import { useState } from 'react';
import { IconButton, Loaded, Segments, Text } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { BallotCard } from '@/components/polls/BallotCard';
import { PollHero } from '@/components/polls/PollHero';
import { PollResults } from '@/components/polls/PollResults';
import { useDeletePoll, usePoll } from '@/hooks/usePolls';
import { useMe } from '@/hooks/useSession';
import { useBand } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';
import { confirm } from '@/stores/confirmStore';

const VIEWS = [
  { value: 'mine', label: 'Your vote' },
  { value: 'all', label: 'Everyone' },
] as const;

function OpenPoll({ poll, onVote }: { poll: Poll; onVote: (ballot: Ballot) => void }) {
  const me = useMe();
  const [view, setView] = useState<'mine' | 'all'>(poll.voterIds.includes(me.id) ? 'all' : 'mine');
  return (
    <>
      <Segments options={VIEWS} value={view} onChange={setView} />
      {view === 'all' ? (
        <PollResults poll={poll} />
      ) : (
        <>
          <BallotCard poll={poll} onVote={onVote} />
          <Text variant="caption" color="muted" className="text-center">
            Each tap is saved. You can change your mind until voting closes.
          </Text>
        </>
      )}
    </>
  );
}

export function PollScreen({ navigation, route }: ScreenProps<'Poll'>) {
  const { pollId } = route.params;
  const me = useMe();
  const band = useBand();
  const query = usePoll(band.id, pollId);
  const deletePoll = useDeletePoll(band.id);
  const mayDelete = query.data && (isManagerOf(band) || query.data.createdBy === me.id);

  async function remove() {
    const message = `Everyone’s votes go with it.${query.data?.rehearsalId ? ' The rehearsal stays.' : ''}`;
    if (!(await confirm({ title: 'Delete this poll?', message, action: 'Delete', destructive: true })))
      return;
    await deletePoll(pollId);
    navigation.goBack();
  }

  const header = (
    <BackHeader title="Poll">
      {mayDelete && <IconButton icon="trash-outline" label="Delete poll" onPress={remove} />}
    </BackHeader>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(poll) => (
          <>
            <PollHero poll={poll} />
            {poll.status === 'open' ? (
              <OpenPoll key={poll.id} poll={poll} onVote={query.change} />
            ) : (
              <PollResults poll={poll} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
