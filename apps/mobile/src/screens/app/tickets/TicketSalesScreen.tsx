import { EmptyNote, IconButton, Loaded } from '@/components/common';
import { BackHeader, Screen } from '@/components/layout';
import { SalesOverview } from '@/components/tickets/sales/SalesOverview';
import { TicketLinkSheet } from '@/components/tickets/TicketLinkSheet';
import { useSheet } from '@/hooks/useSheet';
import { useTicketSales } from '@/hooks/useTickets';
import type { ScreenProps } from '@/navigation/routes';

export function TicketSalesScreen({
  navigation,
  route: {
    params: { gigId },
  },
}: ScreenProps<'TicketSales'>) {
  const query = useTicketSales(gigId);
  const link = useSheet();
  const page = query.data?.page;
  const edit = () => navigation.navigate('TicketEditor', { gigId });

  return (
    <Screen
      header={
        <BackHeader title="Tickets">
          {page?.published && (
            <IconButton icon="share-outline" label="Share ticket page" onPress={() => link.show()} />
          )}
          {page && <IconButton icon="create-outline" label="Edit ticket page" onPress={edit} />}
        </BackHeader>
      }
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {({ sales, ...setup }) =>
          page && sales ? (
            <SalesOverview
              gigId={gigId}
              setup={setup}
              page={page}
              sales={sales}
              onShare={() => link.show()}
            />
          ) : (
            <EmptyNote
              icon="ticket"
              title="No ticket page yet"
              message="Set a price, and the page is built from the advance."
              action={{ label: 'Create ticket page', onPress: edit }}
            />
          )
        }
      </Loaded>
      {page && <TicketLinkSheet url={page.url} {...link.props} />}
    </Screen>
  );
}
