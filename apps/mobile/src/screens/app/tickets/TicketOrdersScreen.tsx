import type { TicketOrder } from '@roomtone/core';
import { useState } from 'react';
import { CardSlice, EmptyNote, SearchField, Sheet, type EmptyNoteProps } from '@/components/common';
import { BackHeader, ListScreen } from '@/components/layout';
import { OrderDetails } from '@/components/tickets/orders/OrderDetails';
import { describeOrder, OrderRow } from '@/components/tickets/orders/OrderRow';
import { useDebounced } from '@/hooks/useDebounced';
import { useSheet } from '@/hooks/useSheet';
import { useOrders, useRefundOrder } from '@/hooks/useTickets';
import { useVenue } from '@/hooks/useWorkspaces';
import type { ScreenProps } from '@/navigation/routes';

const EMPTY = {
  all: {
    icon: 'receipt',
    title: 'No orders yet',
    message: 'Share the ticket page, and orders appear here as people pay.',
  },
  owed: { icon: 'checkmark-done', title: 'Nobody is owed', message: 'Every refund has gone through.' },
  search: {
    icon: 'search',
    title: 'No such order',
    message: 'Try part of the name, the e-mail or the order code.',
  },
} satisfies Record<string, EmptyNoteProps>;

export function TicketOrdersScreen({
  route: {
    params: { gigId, only },
  },
}: ScreenProps<'TicketOrders'>) {
  const [search, setSearch] = useState('');
  const { timeZone } = useVenue();
  const orders = useOrders(gigId, useDebounced(search), only === 'owed');
  const refund = useRefundOrder(gigId);
  const details = useSheet<TicketOrder>();
  const opened = orders.data?.find(({ id }) => id === details.subject?.id) ?? details.subject;

  return (
    <>
      <ListScreen
        header={
          <>
            <BackHeader title={only ? 'Still owed' : 'Orders'} />
            <SearchField label="Search orders" value={search} onChange={setSearch} />
          </>
        }
        query={orders}
        items={orders.data}
        keyExtractor={(order) => order.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={item === orders.data?.at(-1)}>
            <OrderRow order={item} onPress={() => details.show(item)} />
          </CardSlice>
        )}
        empty={<EmptyNote {...EMPTY[search ? 'search' : (only ?? 'all')]} />}
      />
      {opened && (
        <Sheet title={opened.buyerName} caption={describeOrder(opened)} {...details.props}>
          <OrderDetails
            order={opened}
            timeZone={timeZone}
            onRefund={() => refund(opened.id).then(details.close)}
          />
        </Sheet>
      )}
    </>
  );
}
