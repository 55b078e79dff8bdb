import type { Gig } from '@roomtone/core';
import { GigTickets } from '@/components/tickets/GigTickets';
import { useGigSide } from '@/hooks/useGigs';
import { ActAdvance } from './ActAdvance';
import { AdvanceRoster } from './AdvanceRoster';

/** A band works on its own advance here, and a venue follows those of all its acts. */
export function AdvanceSection({ gig }: { gig: Gig }) {
  const workspace = useGigSide();
  const act = gig.bill.find(({ bandId }) => bandId === workspace.id);
  return (
    <>
      {act?.advance ? <ActAdvance gig={gig} act={act} advance={act.advance} /> : <AdvanceRoster gig={gig} />}
      {gig.venueId !== null && <GigTickets gig={gig} />}
    </>
  );
}
