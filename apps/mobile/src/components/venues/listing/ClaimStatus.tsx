import { CLAIM_LINK_HOURS, type ListingClaim } from '@roomtone/core';
import { Notice } from '@/components/common';
import { useVenueChanges } from '@/hooks/useVenueSettings';

export function ClaimStatus({ claim: { status, listingName, email, rejection } }: { claim: ListingClaim }) {
  const { withdrawClaim } = useVenueChanges();
  const messages = {
    mailed: `To claim ${listingName}, open the link sent to ${email}. It works for ${CLAIM_LINK_HOURS} hours.`,
    in_review: `Your claim to ${listingName} is being reviewed. You will get an e-mail.`,
    rejected: `Your claim to ${listingName} was not approved: ${rejection}`,
  };
  return (
    <Notice
      tone={status === 'rejected' ? 'bad' : 'waiting'}
      icon="key-outline"
      message={messages[status]}
      action={{ label: status === 'rejected' ? 'Dismiss' : 'Cancel', onPress: withdrawClaim }}
    />
  );
}
