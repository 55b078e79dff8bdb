import { Loaded } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { Prerequisites } from '@/components/tickets/editor/Prerequisites';
import { TicketPageForm } from '@/components/tickets/editor/TicketPageForm';
import { usePayouts, useTicketSetup } from '@/hooks/useTickets';
import type { ScreenProps } from '@/navigation/routes';

export function TicketEditorScreen({
  navigation,
  route: {
    params: { gigId },
  },
}: ScreenProps<'TicketEditor'>) {
  const query = useTicketSetup(gigId);
  const { data: payouts } = usePayouts(query.data?.venueId);
  const setup = query.data && { ...query.data, payouts: payouts?.status ?? query.data.payouts };
  const header = <BackHeader title="Ticket page" />;

  if (setup && (setup.page || (setup.payouts === 'active' && setup.advanceSent))) {
    return <TicketPageForm gigId={gigId} setup={setup} header={header} onSaved={() => navigation.goBack()} />;
  }
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <Loaded query={{ ...query, data: setup }}>{(known) => <Prerequisites setup={known} />}</Loaded>
    </Screen>
  );
}
