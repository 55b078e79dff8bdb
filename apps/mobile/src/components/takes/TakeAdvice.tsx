import { useNavigation } from '@react-navigation/native';
import type { Take } from '@roomtone/core';
import { View } from 'react-native';
import { Notice } from '@/components/common';
import { useRetryTake } from '@/hooks/useTakes';

const SEVERAL_SONGS_SEC = 8 * 60;

const mayHoldSeveralSongs = (take: Take) => !take.song && (take.durationSec ?? 0) >= SEVERAL_SONGS_SEC;

function Failure({ take }: { take: Take }) {
  const retry = useRetryTake(take);
  return (
    <Notice
      message={take.failure ?? 'The MP3 could not be made.'}
      action={{ label: 'Retry', onPress: () => retry() }}
    />
  );
}

function SplitSuggestion({ take }: { take: Take }) {
  const navigation = useNavigation();
  return (
    <Notice
      tone="primary"
      icon="cut-outline"
      message="Several songs in this one?"
      action={{ label: 'Split', onPress: () => navigation.navigate('Split', { takeId: take.id }) }}
    />
  );
}

/** The next step for a take that needs one. */
export function TakeAdvice({ take }: { take: Take }) {
  const failed = take.status === 'failed';
  if (!failed && !mayHoldSeveralSongs(take)) return null;
  return <View className="pb-3">{failed ? <Failure take={take} /> : <SplitSuggestion take={take} />}</View>;
}
