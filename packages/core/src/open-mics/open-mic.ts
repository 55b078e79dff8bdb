import { z } from 'zod';
import { idSchema, momentSchema, optionalLine, requiredLine } from '../common/fields';
import { pageQuerySchema } from '../common/paging';
import { openMicEnd, SIGNUP_STATES } from './schedule';
import { signupSchema } from './signup';

const kindSchema = z.enum(['mic', 'jam']);
export type OpenMicKind = z.infer<typeof kindSchema>;

export const OPEN_MIC_KIND_LABELS: Record<OpenMicKind, string> = { mic: 'Open mic', jam: 'Open jam' };

export const openMicSchema = z
  .object({
    id: z.string(),
    venueId: z.string(),
    venueName: z.string(),
    timeZone: z.string(),
    title: z.string(),
    kind: kindSchema,
    startsAt: z.iso.datetime(),
    slotCount: z.number(),
    slotMinutes: z.number(),
    lockAt: z.iso.datetime(),
    /** Null while `lockAt` decides. */
    lockedByHost: z.boolean().nullable(),
    houseBandId: z.string().nullable(),
    /** Empty without a house band. */
    houseBandName: z.string(),
    /** How many slots have a performer. */
    taken: z.number(),
    state: z.enum(SIGNUP_STATES),
    formUrl: z.string(),
  })
  .meta({ id: 'OpenMic' });
export type OpenMic = z.infer<typeof openMicSchema>;

export const hostedOpenMicSchema = openMicSchema
  .extend({ signups: z.array(signupSchema) })
  .meta({ id: 'HostedOpenMic' });
export type HostedOpenMic = z.infer<typeof hostedOpenMicSchema>;

/** A night as its house band sees it: only those who ask to be backed, and no addresses. */
export const houseBandDateSchema = openMicSchema
  .extend({ signups: z.array(signupSchema.omit({ email: true })) })
  .meta({ id: 'HouseBandDate' });
export type HouseBandDate = z.infer<typeof houseBandDateSchema>;

function countUpTo(max: number) {
  const range = `Use a whole number from 1 to ${max}`;
  return z.int(range).min(1, range).max(max, range);
}

export const openMicInputSchema = z
  .object({
    title: requiredLine(120, 'Enter a title'),
    kind: kindSchema.default('mic'),
    startsAt: momentSchema,
    slotCount: countUpTo(100),
    slotMinutes: countUpTo(120),
    lockAt: momentSchema,
    /** A band that has been on a bill at the venue, or one of the caller's own. */
    houseBandId: idSchema.nullable().default(null),
    /** For any other house band. */
    houseBandName: optionalLine(120).default(''),
  })
  .refine((night) => !(new Date(night.lockAt) > openMicEnd(night)), {
    path: ['lockAt'],
    error: 'Close sign-ups before the night ends',
  });
export type OpenMicInput = z.infer<typeof openMicInputSchema>;

export const openMicQuerySchema = pageQuerySchema.extend({
  when: z.enum(['coming', 'past']).default('coming'),
});
export type OpenMicQuery = z.infer<typeof openMicQuerySchema>;

export const openMicLockSchema = z.object({ locked: z.boolean() });
export type OpenMicLock = z.infer<typeof openMicLockSchema>;

export const houseBandChoiceSchema = z.object({ id: z.string(), name: z.string() });
export type HouseBandChoice = z.infer<typeof houseBandChoiceSchema>;

export const qrCodeSchema = z.object({ svg: z.string() });
export type QrCode = z.infer<typeof qrCodeSchema>;
