import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, EmptyNote, Loaded } from '@/components/common';
import { useSentRequests } from '@/hooks/useBookingRequests';
import { useBand } from '@/hooks/useWorkspaces';
import { SentRequestCard } from './SentRequestCard';

/** The dates that the current band has asked for, newest first. */
export function BandRequests() {
  const navigation = useNavigation();
  const query = useSentRequests(useBand().id);
  return (
    <Loaded query={query} rows={2}>
      {(requests) =>
        requests.length ? (
          <View className="gap-3">
            {requests.map((request) => (
              <SentRequestCard key={request.id} request={request} />
            ))}
            {query.hasNextPage && <Button kind="plain" label="Show more" onPress={query.fetchNextPage} />}
          </View>
        ) : (
          <EmptyNote
            icon="paper-plane-outline"
            title="No requests yet"
            message="Pitch a room a few dates, and follow its answer here."
            action={{ label: 'Browse venues', onPress: () => navigation.navigate('Directory') }}
          />
        )
      }
    </Loaded>
  );
}
