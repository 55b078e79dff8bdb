import { formatCents, type TicketOrder } from '@roomtone/core';
import { View } from 'react-native';
import { Pill, Row, Text } from '@/components/common';

function RefundPill({ order }: { order: TicketOrder }) {
  if (order.refundState === 'failed') return <Pill tone="bad" label="Refund failed" />;
  if (order.refundState === 'queued') return <Pill tone="waiting" label="Refunding" />;
  if (order.status === 'refunded') return <Pill tone="neutral" label="Refunded" />;
  return order.refundedCents ? <Pill tone="neutral" label="Partly refunded" /> : null;
}

export const describeOrder = ({ quantity, tierName, code }: TicketOrder) =>
  `${quantity} × ${tierName} · ${code}`;

export function OrderRow({ order, onPress }: { order: TicketOrder; onPress: () => void }) {
  const amount = (
    <View className="items-end gap-1">
      <Text variant="label" tabular>
        {formatCents(order.amountCents)}
      </Text>
      <RefundPill order={order} />
    </View>
  );
  return <Row title={order.buyerName} caption={describeOrder(order)} trailing={amount} onPress={onPress} />;
}
