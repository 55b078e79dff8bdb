import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Without 0, 1, I, L and O, which people misread. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const randomToken = () => randomBytes(32).toString('base64url');

/** What the database keeps of a random token. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** A code that a person can read out or type. */
export const randomCode = (length: number) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
