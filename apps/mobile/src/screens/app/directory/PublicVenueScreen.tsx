import { Button, Loaded } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { UnclaimedCard } from '@/components/venues/directory/UnclaimedCard';
import { ListingView } from '@/components/venues/listing/ListingView';
import { SentRequestCard } from '@/components/venues/SentRequestCard';
import { useRequestsWaitingAt } from '@/hooks/useBookingRequests';
import { usePublicVenue } from '@/hooks/useDirectory';
import { useCurrentWorkspaces } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

function WaitingRequests({ bandId, venueId }: { bandId: string; venueId: string }) {
  return useRequestsWaitingAt(bandId, venueId).map((request) => (
    <SentRequestCard key={request.id} request={request} />
  ));
}

export function PublicVenueScreen({ navigation, route }: ScreenProps<'PublicVenue'>) {
  const { venueId } = route.params;
  const { band } = useCurrentWorkspaces();
  const query = usePublicVenue(venueId);
  return (
    <Screen header={<BackHeader title="Venue" />} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(venue) =>
          venue.takesRequests ? (
            <ListingView listing={venue} rules={venue}>
              {band && (
                <>
                  <Button
                    icon="calendar-outline"
                    label="Request date"
                    onPress={() => navigation.navigate('RequestDates', { venueId })}
                  />
                  <WaitingRequests bandId={band.id} venueId={venueId} />
                </>
              )}
            </ListingView>
          ) : (
            <ListingView listing={venue}>
              <UnclaimedCard listing={venue} />
            </ListingView>
          )
        }
      </Loaded>
    </Screen>
  );
}
