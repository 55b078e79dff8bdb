import type { Letter } from '../../mail/letter';

export const listingPath = (venueId: string) => `venue/listing?workspace=${venueId}`;

export const listedLetter = (name: string, url: string): Letter => ({
  subject: `${name} is in the directory`,
  heading: 'Your listing is live',
  paragraphs: [`Bands can now find ${name} in Roomtone’s directory and ask for dates.`],
  action: { label: 'See the listing', url },
});

export const listingRejectedLetter = (name: string, reason: string, url: string): Letter => ({
  subject: `The listing of ${name} needs a change`,
  heading: 'Your listing was sent back',
  paragraphs: [`${name} is not in the directory yet. You can edit the listing and submit it again.`],
  quote: reason,
  action: { label: 'Open the listing', url },
});
