import type { TimeRange } from '@roomtone/core';
import { z } from 'zod';

/** An address names its listener, so that it stops working when they leave the band. */
export const streamParamsSchema = z.object({
  recordingId: z.string(),
  listenerId: z.string(),
  span: z.string(),
});
export type StreamParams = z.infer<typeof streamParamsSchema>;

export const streamPath = ({ recordingId, listenerId, span }: StreamParams) =>
  `/streams/${recordingId}/${listenerId}/${span}.mp3`;

/** A time range in milliseconds: "0-248320". */
export const spanOf = ({ startSec, endSec }: TimeRange) =>
  `${Math.round(startSec * 1000)}-${Math.round(endSec * 1000)}`;

export function readSpan(span: string): TimeRange {
  const [startSec = 0, endSec = 0] = span.split('-').map((ms) => Number(ms) / 1000);
  return { startSec, endSec };
}
