import { z } from 'zod';
import { idSchema } from '../common/fields';

/** One party at the door: an order, or a name on an act's guest list. */
export const doorEntrySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    /** The tier, or "Guest of" an act. */
    admission: z.string(),
    /** Null for a guest. */
    code: z.string().nullable(),
    people: z.int(),
    refunded: z.boolean(),
    checkedInAt: z.string().nullable(),
    /** How often it was presented. More than once is a second use. */
    uses: z.int(),
  })
  .meta({ id: 'DoorEntry' });
export type DoorEntry = z.infer<typeof doorEntrySchema>;

/** In people, not parties. */
export const doorCountSchema = z.object({ arrived: z.int(), ticketHolders: z.int(), guests: z.int() });
export type DoorCount = z.infer<typeof doorCountSchema>;
