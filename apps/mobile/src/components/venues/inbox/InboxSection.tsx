import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, EmptyNote, Loaded } from '@/components/common';
import { useInbox } from '@/hooks/useBookingRequests';
import { useVenue } from '@/hooks/useWorkspaces';
import { RequestCards } from './RequestCards';

export function InboxSection() {
  const navigation = useNavigation();
  const [answered, setAnswered] = useState(false);
  const query = useInbox(useVenue().id, answered ? 'answered' : 'pending');

  const empty = answered ? (
    <EmptyNote
      icon="file-tray-outline"
      title="Nothing answered yet"
      message="Requests that you approve or decline are kept here."
    />
  ) : (
    <EmptyNote
      icon="mail-open-outline"
      title="No requests waiting"
      message="Acts ask for dates from the directory, or through the booking form on your website."
      action={{ label: 'Get the booking form', onPress: () => navigation.navigate('Embeds') }}
    />
  );

  return (
    <>
      <View role="radiogroup" className="-my-1 flex-row gap-2">
        <Chip role="radio" label="Waiting" chosen={!answered} onPress={() => setAnswered(false)} />
        <Chip role="radio" label="Answered" chosen={answered} onPress={() => setAnswered(true)} />
      </View>
      <RequestCards requests={query.data ?? []} pitch="excerpt" />
      <Loaded query={query} rows={3}>
        {(requests) => !requests.length && empty}
      </Loaded>
      {query.hasNextPage && <Button kind="plain" label="Show more" onPress={query.fetchNextPage} />}
    </>
  );
}
