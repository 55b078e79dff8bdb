import { z } from 'zod';
import { idSchema, momentSchema } from './common/fields';

/** The records that can be edited without signal. Each is saved whole, and the last write wins. */
export type RecordKind = 'song' | 'set';

export const RECORD_NOUNS: Record<RecordKind, string> = { song: 'song', set: 'set list' };

/** The `updatedAt` of a record that the server has not seen. */
export const NEVER_SAVED = '';

export const editBaseShape = {
  /**
   * The `updatedAt` of the version that the edit started from, or null for a new record. Without it the
   * server looks for no conflict.
   */
  baseUpdatedAt: momentSchema.nullish(),
};

export interface Saved<Item> {
  saved: Item;
  /** Whether the save replaced changes that its author had not seen. */
  overwrote: boolean;
}

export const savedSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ saved: item, overwrote: z.boolean() });

export const overwrittenSchema = z
  .object({
    id: idSchema,
    /** The song or set list, whole, as it was. */
    record: z.looseObject({}),
    /** The name of the person whose save replaced it. */
    overwrittenBy: z.string().nullable(),
    overwrittenAt: z.string(),
  })
  .meta({ id: 'Overwritten' });
export type Overwritten<Item> = Omit<z.infer<typeof overwrittenSchema>, 'record'> & { record: Item };
