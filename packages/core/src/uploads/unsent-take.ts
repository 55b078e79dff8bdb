import { z } from 'zod';
import { takeSchema } from '../takes/take';
import type { RecordingMark } from '../takes/upload';

const partSchema = z.object({ startSec: z.number(), song: takeSchema.shape.song });
export type UnsentPart = z.infer<typeof partSchema>;

/** A recording or picked file that is still on the phone. This is also the format in which it is stored. */
export const unsentTakeSchema = z.object({
  version: z.literal(1),
  /** The id that its take will have, so that sending it twice makes one take. */
  id: z.string(),
  userId: z.string(),
  bandId: z.string(),
  /** The sound's name in the phone's storage. */
  file: z.string(),
  /** `recording` outlasts a crash, and marks what to offer at the next launch. `held` waits for the person. */
  stage: z.enum(['recording', 'queued', 'held']),
  /** Why it is held, fit to show. */
  heldBecause: z.string().optional(),
  name: z.string(),
  recordedAt: z.string(),
  /** Only when the person has seen or set it; otherwise the server works it out. */
  sessionDate: z.string().optional(),
  durationSec: z.number().optional(),
  /** Each becomes a take. */
  parts: z.tuple([partSchema], partSchema),
  markTimes: z.array(z.number()),
  /** The first song was changed after the server may already have had it. */
  songChanged: z.boolean().optional(),
});
export type UnsentTake = z.infer<typeof unsentTakeSchema>;

/** The multipart fields that go with its sound. */
export function uploadFieldsOf(take: UnsentTake): Record<string, string> {
  const { id, bandId, name, recordedAt, sessionDate } = take;
  const [first, ...later] = take.parts;
  const marks: RecordingMark[] = [
    ...later.map(({ startSec, song }) => ({ kind: 'song' as const, atSec: startSec, songId: song?.id })),
    ...take.markTimes.map((atSec) => ({ kind: 'mark' as const, atSec })),
  ];
  return {
    id,
    bandId,
    recordedAt,
    marks: JSON.stringify(marks),
    ...(first.song && { songId: first.song.id }),
    ...(name && { name }),
    ...(sessionDate && { sessionDate }),
  };
}

/** Its parts, with another song for one of them. */
export function partsWithSong({ parts }: UnsentTake, index: number, song: UnsentPart['song']) {
  return parts.map((part, at) => (at === index ? { ...part, song } : part)) as UnsentTake['parts'];
}
