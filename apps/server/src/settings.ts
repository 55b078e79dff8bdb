import { resolve } from 'node:path';
import { z } from 'zod';

const problem = (advice: string) => ({
  error: (issue: { input?: unknown }) => (issue.input === undefined ? 'is missing' : advice),
});

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(problem('must be text'))
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535),
  HOST: z.string(problem('must be an address to listen on')),
  PUBLIC_URL: z.url({ protocol: /^https?$/, ...problem('must be an http:// or https:// address') }),
  APP_SECRET: z
    .string(problem('must be text'))
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10,
      'is weak: use 32 or more random characters',
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...problem('must be an smtp:// or smtps:// address') }),
  MAIL_FROM: z.string(problem('must be text')).includes('@', 'must hold an e-mail address'),
  MEDIA_DIR: z.string(problem('must be a folder')),
  TRUSTED_PROXIES: z.coerce.number('must be a count').int().min(0).default(0),
});

/** What the server needs to know about where it runs. A class, so that Nest can inject it by type. */
export abstract class Settings {
  abstract databaseUrl: string;
  /** Where the world reaches this server, with no slash at the end. */
  abstract publicUrl: string;
  /** What a link into the app starts with, up to and including the last slash. */
  abstract appUrl: string;
  abstract appSecret: string;
  /** How many reverse proxies stand in front, and so how much of X-Forwarded-For to believe. */
  abstract trustedProxies: number;
}

/** A reason not to start that the operator can put right; shown without a stack. */
export class SetupError extends Error {}

/** Checks environment variables against a schema and names each one that is wrong. Empty counts as unset. */
export function parseEnvironment<Values>(schema: z.ZodType<Values>, env: NodeJS.ProcessEnv): Values {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new SetupError(
    parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`).join('\n'),
  );
}

export function readSettings(env: NodeJS.ProcessEnv) {
  const values = parseEnvironment(environmentSchema, env);
  return {
    databaseUrl: values.DATABASE_URL,
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    appUrl: 'roomtone://',
    appSecret: values.APP_SECRET,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mediaDir: resolve(values.MEDIA_DIR),
    trustedProxies: values.TRUSTED_PROXIES,
  };
}
