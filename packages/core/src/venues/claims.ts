import { z } from 'zod';
import { emailSchema, idSchema, longText } from '../common/fields';

export const CLAIM_LINK_HOURS = 24;

export const claimInputSchema = z.object({
  listingId: idSchema,
  email: emailSchema,
  /** For the person who reviews a claim that no mailed link can prove. */
  note: longText(1000).default(''),
});
export type ClaimInput = z.infer<typeof claimInputSchema>;

export const listingClaimSchema = z
  .object({
    listingId: idSchema,
    listingName: z.string(),
    email: z.string(),
    status: z.enum(['mailed', 'in_review', 'rejected']),
    rejection: z.string(),
  })
  .meta({ id: 'ListingClaim' });
export type ListingClaim = z.infer<typeof listingClaimSchema>;

export const provesClaim = (email: string, claimDomain: string | null) =>
  claimDomain !== null && email.trim().toLowerCase().endsWith(`@${claimDomain}`);
