import { z } from 'zod';
import { requiredLine } from '../common/fields';
import { newBandSchema } from '../workspaces';

export const bandChangesSchema = newBandSchema.partial();
export type BandChanges = z.infer<typeof bandChangesSchema>;

export const bandDeletionSchema = z.object({ name: requiredLine(120, 'Type the band’s name') });
export type BandDeletion = z.infer<typeof bandDeletionSchema>;

export const timeZoneChoiceSchema = z
  .object({
    /** "America/New_York" */
    id: z.string(),
    /** "Eastern Time" */
    name: z.string(),
  })
  .meta({ id: 'TimeZone' });
export type TimeZoneChoice = z.infer<typeof timeZoneChoiceSchema>;
