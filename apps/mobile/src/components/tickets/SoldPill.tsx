import { Pill } from '@/components/common';
import { useGigTickets } from '@/hooks/useTickets';
import { soldLabel } from './saleStates';

/** For a gig's hero. */
export function SoldPill({ gigId }: { gigId: string }) {
  const page = useGigTickets(gigId).data?.page;
  if (!page || page.state === 'cancelled' || (page.state === 'draft' && !page.sold)) return null;
  return <Pill tone="glass" label={soldLabel(page)} />;
}
