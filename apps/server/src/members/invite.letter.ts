import { ROLE_PHRASES, type SentInvite, type User, type Workspace } from '@roomtone/core';
import type { Letter } from '../mail/letter';

const WHAT_IT_IS_FOR = {
  band: 'the band keeps its rehearsal recordings, songs, set lists and gigs',
  venue: 'the venue runs its calendar, shows and tickets',
};

export const inviteLetter = (
  sender: User,
  workspace: Workspace,
  invite: SentInvite,
  url: string,
): Letter => ({
  subject: `You’re invited to ${workspace.name}`,
  heading: `Join ${workspace.name}`,
  paragraphs: [
    `${sender.displayName} (${sender.email}) invited you to join as ${ROLE_PHRASES[invite.role]}. Roomtone is the free app where ${WHAT_IT_IS_FOR[workspace.kind]}.`,
    `Sign in as ${invite.email} and the invite will be waiting.`,
  ],
  action: { label: 'See the invite', url },
  footnote: 'Not for you? Ignore this e-mail. Nothing happens unless you accept.',
  replyTo: sender.email,
});
