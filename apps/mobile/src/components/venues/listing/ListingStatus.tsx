import { useNavigation } from '@react-navigation/native';
import type { DirectoryStatus, Venue } from '@roomtone/core';
import { Button, Card, Notice, Pill, SectionHeading, type Tone } from '@/components/common';
import { useVenueChanges } from '@/hooks/useVenueSettings';
import { confirm } from '@/stores/confirmStore';

interface StatusWording {
  pill: { label: string; tone: Tone };
  title: string;
  caption: string;
}

const LISTED = {
  title: 'In the directory',
  caption: 'Bands can find you and ask for dates. Edits show at once.',
};

export const LISTING_STATUSES: Record<DirectoryStatus, StatusWording> = {
  draft: {
    pill: { label: 'Draft', tone: 'neutral' },
    title: 'Not listed yet',
    caption: 'Submit your own listing, or claim one that is in the directory already.',
  },
  submitted: {
    pill: { label: 'In review', tone: 'waiting' },
    title: 'Submitted',
    caption: 'You will get an e-mail once it has been reviewed.',
  },
  live: { pill: { label: 'Live', tone: 'good' }, ...LISTED },
  claimed: { pill: { label: 'Claimed', tone: 'good' }, ...LISTED },
};

function NextSteps({ venue }: { venue: Venue }) {
  const navigation = useNavigation();
  const { submitListing, withdrawListing } = useVenueChanges();

  async function withdraw() {
    const sure = await confirm({
      title: 'Withdraw your listing?',
      message:
        'Bands will not find you until you submit it and it is reviewed again. Your embeds keep working.',
      action: 'Withdraw',
      destructive: true,
    });
    if (sure) await withdrawListing();
  }

  if (venue.directoryStatus !== 'draft')
    return <Button kind="soft" label="Withdraw listing" onPress={withdraw} />;
  return (
    <>
      {venue.address ? (
        <Button label="Submit for review" onPress={submitListing} />
      ) : (
        <Button label="Fill in your listing" onPress={() => navigation.navigate('ListingEditor')} />
      )}
      <Button
        kind="soft"
        label="Claim an existing listing"
        onPress={() => navigation.navigate('Directory', { search: venue.city })}
      />
    </>
  );
}

export function ListingStatus({ venue, isOwner }: { venue: Venue; isOwner: boolean }) {
  const { pill, ...heading } = LISTING_STATUSES[venue.directoryStatus];
  return (
    <Card className="gap-3 p-4">
      <SectionHeading {...heading}>
        <Pill {...pill} />
      </SectionHeading>
      <Notice tone="waiting" message={venue.rejection && `Sent back from review: ${venue.rejection}`} />
      {isOwner && <NextSteps venue={venue} />}
    </Card>
  );
}
