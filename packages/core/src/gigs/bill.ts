import { z } from 'zod';
import { idSchema, requiredLine } from '../common/fields';
import { setSummarySchema } from '../sets/set-list';
import { advanceSchema } from './advance';

export const MAX_ACTS = 30;
const MAX_SET_MINUTES = 480;

const advanceStateSchema = z.enum(['unsent', 'sent', 'changed']);

export const billedActSchema = z.object({
  id: z.string(),
  /** Null for an act that is not on Roomtone. */
  bandId: z.string().nullable(),
  name: z.string(),
  setMinutes: z.number().nullable(),
  advanceState: advanceStateSchema,
});
export type BilledAct = z.infer<typeof billedActSchema>;

const attachedSetSchema = setSummarySchema.omit({ bandId: true, updatedAt: true });
export type AttachedSet = z.infer<typeof attachedSetSchema>;

/** An act as one person sees it on the gig page. */
export const actSchema = billedActSchema
  .extend({
    /** Whether they write its advance: they are in the band, or run the gig of an outside act. */
    canWrite: z.boolean(),
    /** Null until it is sent, for all but its writers. */
    advance: advanceSchema.nullable(),
    /** Empty for all but the band. */
    setLists: z.array(attachedSetSchema),
    /** An outside act's address, for those who run the gig. */
    contactEmail: z.string().nullable(),
  })
  .meta({ id: 'Act' });
export type Act = z.infer<typeof actSchema>;

export const actFieldsSchema = z.object({
  name: requiredLine(120, 'Enter the act’s name'),
  setMinutes: z
    .int('Enter whole minutes')
    .min(1, 'A set lasts at least a minute')
    .max(MAX_SET_MINUTES, `A set lasts at most ${MAX_SET_MINUTES} minutes`)
    .nullish(),
});
export type ActFields = z.infer<typeof actFieldsSchema>;

export const actChangesSchema = actFieldsSchema.partial();
export type ActChanges = z.infer<typeof actChangesSchema>;

export const billOrderSchema = z.object({ actIds: z.array(idSchema).max(MAX_ACTS) });
export type BillOrder = z.infer<typeof billOrderSchema>;

/** "The Late Ferries + Night Orchard" */
export const billTitle = (bill: { name: string }[]) =>
  bill.map((act) => act.name).join(' + ') || 'No acts yet';
