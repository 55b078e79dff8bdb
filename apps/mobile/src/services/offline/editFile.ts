import type { RecordKind } from '@roomtone/core';
import { z } from 'zod';
import { device } from '@/device/device';
import { showToast } from '@/stores/toastStore';
import type { SongOrSet } from './records';
import { takingTurns } from './takingTurns';

/** A song or set list as its author wants it, until the server has it. */
export interface Edit {
  kind: RecordKind;
  /** Its `updatedAt` is that of the version that it was made from. */
  draft: SongOrSet;
  /** Why the server said no. Such an edit waits for its author, not for signal. */
  refusal?: string;
}

const FORMAT_VERSION = 1;

const draftSchema = z.object({ id: z.string(), bandId: z.string(), updatedAt: z.string() });

const fileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  edits: z.array(
    z.object({
      kind: z.enum(['song', 'set']),
      // Enough to send it. The server judges the rest.
      draft: z.custom<SongOrSet>((draft) => draftSchema.safeParse(draft).success),
      refusal: z.string().optional(),
    }),
  ),
});

const fileOf = (userId: string) => `edits/${userId}.json`;
const inTurn = takingTurns();

export async function readEdits(userId: string): Promise<Edit[]> {
  const text = await inTurn(() => device().files.readText(fileOf(userId)));
  if (text === undefined) return [];
  try {
    return fileSchema.parse(JSON.parse(text)).edits;
  } catch {
    await device().files.writeText(`${fileOf(userId)}.damaged`, text);
    await writeEdits(userId, []);
    showToast('The unsent edits on this phone are damaged and can’t be sent', { tone: 'bad' });
    return [];
  }
}

/** The queue is a file, so that a full offline store never keeps an edit from being saved. */
export function writeEdits(userId: string, edits: Edit[]): Promise<void> {
  const { files } = device();
  return inTurn(() =>
    edits.length
      ? files.writeText(fileOf(userId), JSON.stringify({ version: FORMAT_VERSION, edits }))
      : files.remove(fileOf(userId)),
  );
}
