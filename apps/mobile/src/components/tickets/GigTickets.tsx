import { useNavigation } from '@react-navigation/native';
import { isUnreachable } from '@/api/errors';
import { Notice, Pill, Row, RowCard } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import { useGigTickets, useTicketSales } from '@/hooks/useTickets';
import { RefundProgress } from './sales/RefundProgress';
import { SALE_STATES } from './saleStates';
import { TicketLinkSheet } from './TicketLinkSheet';

function CancelledSales({ gigId }: { gigId: string }) {
  const sales = useTicketSales(gigId).data?.sales;
  return sales ? <RefundProgress gigId={gigId} refunds={sales.refunds} /> : null;
}

/** The gig page's ways into tickets. A band gets the link; the venue also gets sales and the door. */
export function GigTickets({ gig: { id: gigId } }: { gig: { id: string } }) {
  const navigation = useNavigation();
  const { data, error, refetch } = useGigTickets(gigId);
  const link = useSheet();
  if (!data)
    return error && !isUnreachable(error) ? (
      <Notice message="Tickets did not load." action={{ label: 'Retry', onPress: refetch }} />
    ) : null;

  const { page, canManage, upcoming } = data;
  const shareable = page && upcoming && page.state !== 'draft';
  if (!canManage && !shareable) return null;
  return (
    <>
      {canManage && page?.state === 'cancelled' && <CancelledSales gigId={gigId} />}
      <RowCard>
        {canManage && !page && upcoming && (
          <Row
            icon="ticket-outline"
            title="Create ticket page"
            caption="Built from the advance"
            chevron
            onPress={() => navigation.navigate('TicketEditor', { gigId })}
          />
        )}
        {canManage && page && (
          <Row
            icon="ticket-outline"
            title="Ticket sales"
            trailing={<Pill {...SALE_STATES[page.state]} />}
            chevron
            onPress={() => navigation.navigate('TicketSales', { gigId })}
          />
        )}
        {shareable && (
          <Row icon="link-outline" title="Share ticket page" chevron onPress={() => link.show()} />
        )}
        {canManage && (
          <Row
            icon="checkbox-outline"
            title="Door list"
            chevron
            onPress={() => navigation.navigate('DoorList', { gigId })}
          />
        )}
      </RowCard>
      {page && <TicketLinkSheet url={page.url} {...link.props} />}
    </>
  );
}
