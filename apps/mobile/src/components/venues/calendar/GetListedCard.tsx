import { useNavigation } from '@react-navigation/native';
import { Button, Hero, Text } from '@/components/common';
import { useVenueSettings } from '@/hooks/useVenueSettings';
import { useVenue } from '@/hooks/useWorkspaces';

/** The next step for the owner of a venue that bands cannot find yet. */
export function GetListedCard() {
  const navigation = useNavigation();
  const { role } = useVenue();
  const { data: venue } = useVenueSettings();
  if (role !== 'owner' || venue?.directoryStatus !== 'draft') return null;
  return (
    <Hero className="items-start gap-1">
      <Text role="heading" variant="subheading" color="white">
        Let bands find you
      </Text>
      <Text color="whiteMuted">
        List your room in the directory, and their requests land on this calendar.
      </Text>
      <Button
        kind="onBrand"
        label="Set up your listing"
        className="mt-2"
        onPress={() => navigation.navigate('Listing')}
      />
    </Hero>
  );
}
