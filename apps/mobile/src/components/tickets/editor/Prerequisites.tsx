import { SALES_NOT_SET_UP, type TicketSetup } from '@roomtone/core';
import { EmptyNote, SectionHeading } from '@/components/common';
import { PayoutsCard } from '../PayoutsSection';
import { StatusCard, type Status } from '../StatusCard';

const SENT: Status = { label: 'Sent', tone: 'good', text: 'Its bio, photos and set time go on the page.' };
const UNSENT: Status = {
  label: 'Not sent',
  tone: 'waiting',
  text: 'The page is built from it. Ask an act to send theirs, or fill one in for an act that is not on Roomtone.',
};

/** What is missing before a ticket page can be made. */
export function Prerequisites({ setup: { payouts, advanceSent, venueId } }: { setup: TicketSetup }) {
  if (payouts === 'unavailable')
    return (
      <EmptyNote
        icon="ticket"
        title="No ticket sales here"
        message={`${SALES_NOT_SET_UP}. Ask whoever runs it.`}
      />
    );
  const missing = [
    payouts !== 'active' && 'a connected Stripe account',
    !advanceSent && 'a sent advance',
  ].filter(Boolean);
  return (
    <>
      <SectionHeading
        large
        title="Before you sell"
        caption={`This ticket page still needs ${missing.join(' and ')}.`}
      />
      <PayoutsCard venueId={venueId} />
      <StatusCard icon="document-text-outline" title="Advance" {...(advanceSent ? SENT : UNSENT)} />
    </>
  );
}
