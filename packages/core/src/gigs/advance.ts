import { z } from 'zod';
import { emailSchema, idSchema, longText, requiredLine } from '../common/fields';
import { pictureSchema } from './pictures';

export const MAX_ADVANCE_PHOTOS = 12;
export const MAX_GUESTS = 200;
export const MAX_PLUS_ONES = 10;

export const advancePartSchema = z.enum(['runOfShow', 'bio', 'photos', 'stagePlot', 'guestList']);
export type AdvancePart = z.infer<typeof advancePartSchema>;

export const ADVANCE_PART_LABELS: Record<AdvancePart, string> = {
  runOfShow: 'Run of show',
  bio: 'Bio',
  photos: 'Photos',
  stagePlot: 'Stage plot',
  guestList: 'Guest list',
};

/** "bio, guest list" */
export const nameAdvanceParts = (parts: AdvancePart[]) =>
  advancePartSchema.options
    .filter((part) => parts.includes(part))
    .map((part) => ADVANCE_PART_LABELS[part].toLowerCase())
    .join(', ');

export const guestSchema = z
  .object({ id: z.string(), name: z.string(), plusOnes: z.number() })
  .meta({ id: 'Guest' });
export type Guest = z.infer<typeof guestSchema>;

export const guestFieldsSchema = z.object({
  name: requiredLine(120, 'Enter the guest’s name'),
  plusOnes: z.int().min(0).max(MAX_PLUS_ONES, `A guest can bring at most ${MAX_PLUS_ONES}`).default(0),
});
export type GuestFields = z.infer<typeof guestFieldsSchema>;

/** The guests and their plus-ones. */
export const guestHeadCount = (guests: Guest[]) => guests.reduce((sum, guest) => sum + 1 + guest.plusOnes, 0);

export const advanceSchema = z
  .object({
    runOfShow: z.string(),
    bio: z.string(),
    /** The first is the act's main photo. */
    photos: z.array(pictureSchema),
    stagePlot: pictureSchema.nullable(),
    /** Null for the other bands on the bill. */
    guestList: z.array(guestSchema).nullable(),
    sentAt: z.iso.datetime().nullable(),
    /** What has changed since it was last sent. */
    changedParts: z.array(advancePartSchema),
    /** Whether this is still an untouched copy of the band's last advance. */
    carriedOver: z.boolean(),
  })
  .meta({ id: 'Advance' });
export type Advance = z.infer<typeof advanceSchema>;

export function filledAdvanceParts(advance: Advance): AdvancePart[] {
  return advancePartSchema.options.filter((part) =>
    part === 'stagePlot' ? advance.stagePlot : advance[part]?.length,
  );
}

export const advanceBioSchema = z.object({ bio: longText(4000) });

export const advanceChangesSchema = advanceBioSchema
  .extend({
    runOfShow: longText(6000),
    photoIds: z
      .array(idSchema)
      .overwrite((ids) => [...new Set(ids)])
      .max(MAX_ADVANCE_PHOTOS, `Use at most ${MAX_ADVANCE_PHOTOS} photos`),
    stagePlotId: idSchema.nullable(),
  })
  .partial();
export type AdvanceChanges = z.infer<typeof advanceChangesSchema>;

/** Whom to mail the private link of a gig at a venue that is not on Roomtone. */
export const advanceRecipientSchema = z.object({ email: emailSchema });
export const advanceDeliverySchema = advanceRecipientSchema.partial().default({});
export type AdvanceDelivery = z.infer<typeof advanceDeliverySchema>;
