import { useNavigation } from '@react-navigation/native';
import { claimInputSchema, provesClaim, type PublicVenue } from '@roomtone/core';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  emailInput,
  FormField,
  Notice,
  SectionHeading,
  Sheet,
  Text,
  useSheetGuard,
} from '@/components/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSheet } from '@/hooks/useSheet';
import { useVenueChanges } from '@/hooks/useVenueSettings';
import { useCurrentWorkspaces } from '@/hooks/useWorkspaces';

function ClaimForm({ listing, onDone }: { listing: PublicVenue; onDone: () => void }) {
  const { id, claimDomain } = listing;
  const { claim } = useVenueChanges();
  const form = useSchemaForm(claimInputSchema, { listingId: id, email: '', note: '' }, (typed) =>
    claim(typed).then(onDone),
  );
  const byLink = provesClaim(useWatch({ control: form.control, name: 'email' }), claimDomain);
  useSheetGuard(form.unsaved);
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="Your e-mail at the venue"
        hint={
          claimDomain
            ? `An address at ${claimDomain} gets a link that proves it at once. Any other goes to review.`
            : 'This listing has no domain of its own, so the claim goes to review.'
        }
        {...emailInput}
      />
      {!byLink && (
        <FormField control={form.control} name="note" label="How can we check that you run it?" multiline />
      )}
      <Notice message={form.problem} />
      <Button label={byLink ? 'Send link' : 'Send for review'} onPress={form.submit} />
    </>
  );
}

export function UnclaimedCard({ listing }: { listing: PublicVenue }) {
  const navigation = useNavigation();
  const { venue } = useCurrentWorkspaces();
  const sheet = useSheet();

  function showClaim() {
    sheet.close();
    navigation.navigate('Listing', undefined, { pop: true });
  }

  return (
    <Card className="gap-3 p-4">
      <SectionHeading
        title="Not on Roomtone yet"
        caption="Book this room directly, then add the gig from the Gigs tab."
      />
      {venue?.role === 'owner' ? (
        <>
          <Button kind="soft" icon="key-outline" label="Claim this listing" onPress={sheet.show} />
          <Sheet
            {...sheet.props}
            title={`Claim ${listing.name}`}
            caption={`Your venue, ${venue.name}, takes on this listing and its name.`}
          >
            <ClaimForm listing={listing} onDone={showClaim} />
          </Sheet>
        </>
      ) : (
        <Text variant="caption" color="muted">
          Do you run it? Create a venue from the menu, then claim the listing here.
        </Text>
      )}
    </Card>
  );
}
