import { IconButton, Loaded, SectionHeading } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { ClaimStatus } from '@/components/venues/listing/ClaimStatus';
import { ListingStatus } from '@/components/venues/listing/ListingStatus';
import { ListingView } from '@/components/venues/listing/ListingView';
import { useVenueSettings } from '@/hooks/useVenueSettings';
import { useVenue } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

export function ListingScreen({ navigation }: ScreenProps<'Listing'>) {
  const isOwner = useVenue().role === 'owner';
  const query = useVenueSettings();
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <BackHeader title="Directory listing">
          {isOwner && (
            <IconButton
              icon="create-outline"
              label="Edit listing"
              onPress={() => navigation.navigate('ListingEditor')}
            />
          )}
        </BackHeader>
      }
    >
      <Loaded query={query}>
        {(venue) => (
          <>
            {isOwner && venue.claim && <ClaimStatus claim={venue.claim} />}
            <ListingStatus venue={venue} isOwner={isOwner} />
            <SectionHeading title="Preview" caption="As bands see it" />
            <ListingView listing={venue} rules={venue} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
