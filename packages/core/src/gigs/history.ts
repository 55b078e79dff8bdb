import { z } from 'zod';

/** A played gig whose set lists held a song in Main. */
export const performanceSchema = z
  .object({ gigId: z.string(), date: z.iso.date(), venueName: z.string() })
  .meta({ id: 'Performance' });
export type SongPerformance = z.infer<typeof performanceSchema>;

export const playStatsSchema = z
  .object({ playCount: z.number(), lastPlayedOn: z.iso.date().nullable() })
  .meta({ id: 'PlayStats' });
export type PlayStats = z.infer<typeof playStatsSchema>;
