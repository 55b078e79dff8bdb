import type { Gig, GigStatus } from '@roomtone/core';
import { describeRefunds } from '@/hooks/useTickets';
import { confirm } from '@/stores/confirmStore';

async function confirmCancelling(gig: Gig): Promise<boolean> {
  const ahead = gig.venueId
    ? 'The acts get an e-mail, and the night is free again.'
    : 'It stays in your list, marked as cancelled.';
  const consequence = gig.status === 'played' ? 'Its songs will no longer count as played.' : ahead;
  const refunds = gig.venueId ? await describeRefunds(gig.id) : '';
  return confirm({
    title: 'Cancel this gig?',
    message: `${consequence} ${refunds}`.trim(),
    action: 'Cancel gig',
    cancel: 'Keep gig',
    destructive: true,
  });
}

const confirmReviving = () =>
  confirm({
    title: 'Bring this gig back?',
    message:
      'Any tickets that were refunded stay refunded, and their buyers are not told. Sales stay off until you publish again.',
    action: 'Bring it back',
  });

/** Asks before a change of status that has consequences. */
export async function confirmStatus(gig: Gig, status: GigStatus): Promise<boolean> {
  if (status === 'cancelled') return confirmCancelling(gig);
  return gig.status === 'cancelled' && gig.venueId ? confirmReviving() : true;
}

export const confirmDeleting = () =>
  confirm({
    title: 'Delete this gig?',
    message: 'Its advance, its comments and its place in your play history go with it.',
    action: 'Delete',
    destructive: true,
  });
