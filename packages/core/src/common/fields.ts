import { z } from 'zod';
import { isTimeZone } from './dates';
import { countOf } from './format';

const tooLong = (max: number) => `Use at most ${countOf(max, 'character')}`;
const toOneLine = (text: string) =>
  text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const inOurEra = (text: string) => text >= '1900' && text < '2200';

/** One line that may be empty, with stray spaces and line ends tidied away. */
export const optionalLine = (max: number) => z.string().overwrite(toOneLine).max(max, tooLong(max));

/** One line that must be filled in; `whenEmpty` says so in the field's own words. */
export const requiredLine = (max: number, whenEmpty: string) =>
  z.string(whenEmpty).overwrite(toOneLine).min(1, whenEmpty).max(max, tooLong(max));

/** Free text of several lines, which may be empty. Every kind of line end becomes "\n". */
export const longText = (max: number) =>
  z
    .string()
    .overwrite((text) => text.normalize().replace(/\r\n?/g, '\n').replaceAll('\0', '').trimEnd())
    .max(max, tooLong(max));

export const idSchema = z.uuid('Not a valid id').toLowerCase();
export const daySchema = z.iso.date('Pick a date').refine(inOurEra, 'Pick a date between 1900 and 2199');
export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Pick a time' });
export const momentSchema = z.iso
  .datetime({ offset: true, error: 'Pick a date and time' })
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'No time zone has that offset')
  .refine(inOurEra, 'Pick a date between 1900 and 2199');
export const timeZoneSchema = z
  .string('Pick a time zone')
  .max(64)
  .refine(isTimeZone, 'Not a known time zone');

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(254, tooLong(254))
  .check(z.email('That does not look like an e-mail address'));

export const errorSchema = z
  .object({
    /** Fit to show as it is. */
    message: z.string(),
    /** For a refused form: each field's path and what is wrong with it. */
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorSchema>;
