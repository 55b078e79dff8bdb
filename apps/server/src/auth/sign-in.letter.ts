import { SIGN_IN_LINK_MINUTES } from '@roomtone/core';
import type { Letter } from '../mail/letter';

export const signInLetter = (url: string, code: string): Letter => ({
  subject: 'Sign in to Roomtone',
  heading: 'Come on in',
  paragraphs: [`This link works once, for the next ${SIGN_IN_LINK_MINUTES} minutes.`],
  action: { label: 'Sign in', url },
  code: { label: 'Or type this code in the app', value: code },
  footnote: 'If you did not ask to sign in, you can ignore this e-mail.',
});
