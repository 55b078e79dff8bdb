import { formatCents, formatMoment, type TicketOrder } from '@roomtone/core';
import { View } from 'react-native';
import { Button, Notice, Row } from '@/components/common';
import { confirm } from '@/stores/confirmStore';
import { MoneyLines } from '../sales/MoneyLines';

export function OrderDetails({
  order,
  timeZone,
  onRefund,
}: {
  order: TicketOrder;
  timeZone: string;
  onRefund: () => Promise<unknown>;
}) {
  const { amountCents, cardFeeCents, platformFeeCents, refundedCents, refundState } = order;
  const owed = formatCents(amountCents - refundedCents);

  async function refund() {
    const sure = await confirm({
      title: `Refund ${owed}?`,
      message: `${order.buyerName} gets it back, our fee included, and the tickets go on sale again. Stripe keeps its card fee. This cannot be undone.`,
      action: 'Refund',
      destructive: true,
    });
    if (sure) await onRefund();
  }

  return (
    <>
      <Row
        icon="mail-outline"
        title={order.buyerEmail}
        caption={order.paidAt ? `Paid ${formatMoment(order.paidAt, timeZone)}` : undefined}
      />
      <View className="rounded-card bg-faint p-4">
        <MoneyLines
          lines={{
            'To the venue': amountCents - cardFeeCents - platformFeeCents,
            'Platform fee': platformFeeCents,
            'Card fee': cardFeeCents,
          }}
          totalLabel="Buyer paid"
        />
      </View>
      {refundedCents > 0 && (
        <Notice
          tone="primary"
          icon="arrow-undo-outline"
          message={`${formatCents(refundedCents)} has been refunded.`}
        />
      )}
      {refundState === 'queued' && (
        <Notice
          tone="waiting"
          message={
            order.refundProblem
              ? 'Stripe is not answering. The refund is tried again by itself.'
              : 'The refund is under way.'
          }
        />
      )}
      {refundState === 'failed' && <Notice message={`${owed} is still owed. ${order.refundProblem}`} />}
      {refundState === 'failed' && <Button icon="refresh" label="Try the refund again" onPress={onRefund} />}
      {order.status === 'paid' && !refundState && (
        <Button kind="danger" label="Refund order" onPress={refund} />
      )}
    </>
  );
}
