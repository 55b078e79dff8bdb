import { CLAIM_LINK_HOURS, type User } from '@roomtone/core';
import type { Letter } from '../../mail/letter';

export const claimLinkLetter = (listingName: string, claimant: User, url: string): Letter => ({
  subject: `Confirm who runs ${listingName}`,
  heading: `Do you run ${listingName}?`,
  paragraphs: [
    'Someone has asked to take over its listing in Roomtone’s venue directory, and to receive its booking requests.',
    `This link works once, for the next ${CLAIM_LINK_HOURS} hours.`,
  ],
  facts: [['Account', claimant.email]],
  action: { label: 'Review the claim', url },
  footnote: 'If you do not know this account, ignore this e-mail and nothing changes.',
});

export const claimRejectedLetter = (listingName: string, reason: string, url: string): Letter => ({
  subject: `Your claim to ${listingName} was not approved`,
  heading: 'We could not confirm your claim',
  paragraphs: [`You can claim ${listingName} again with more to go on, or submit a listing of your own.`],
  quote: reason,
  action: { label: 'Open your listing', url },
});
