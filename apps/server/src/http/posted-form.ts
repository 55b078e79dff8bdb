import { z } from 'zod';

/** What a browser can post from a public form: text, or a list of it where a name repeats. Safe to print back. */
export const postedFormSchema = z
  .record(z.string(), z.union([z.string(), z.array(z.string())], 'Send text'))
  .default({});
export type PostedForm = z.infer<typeof postedFormSchema>;
