import { formatCents, formatDay, type SalesSummary, type TicketPage, type TicketSetup } from '@roomtone/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Button,
  Card,
  Hero,
  Notice,
  Pill,
  Row,
  RowCard,
  SectionHeading,
  StatCard,
  Text,
} from '@/components/common';
import { useSaveTicketPage } from '@/hooks/useTickets';
import { SALE_STATES } from '../saleStates';
import { MoneyLines } from './MoneyLines';
import { RefundProgress } from './RefundProgress';
import { SalesChart } from './SalesChart';
import { TierSales } from './TierSales';

interface SalesOverviewProps {
  gigId: string;
  setup: TicketSetup;
  page: TicketPage;
  sales: SalesSummary;
  onShare: () => void;
}

export function SalesOverview({ gigId, setup, page, sales, onShare }: SalesOverviewProps) {
  const navigation = useNavigation();
  const save = useSaveTicketPage(gigId);
  const refunding = page.state === 'cancelled' || sales.refunds.queued + sales.refunds.failed > 0;

  return (
    <>
      <Hero className="gap-1">
        <Text color="whiteMuted">{formatDay(setup.date, 'long')}</Text>
        <Text role="heading" variant="heading" color="white" numberOfLines={3}>
          {setup.title}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          <Pill {...SALE_STATES[page.state]} />
          <Pill tone="glass" label={page.feeMode === 'pass' ? 'Buyers pay fees' : 'Fees absorbed'} />
        </View>
      </Hero>
      {page.state === 'draft' && (
        <Button label="Publish" onPress={() => save({ ...page, published: true })} />
      )}
      {page.state === 'on_sale' && !sales.orders && (
        <Button icon="share-outline" label="Share the link" onPress={onShare} />
      )}
      {page.state === 'paused' && (
        <Notice
          tone="waiting"
          message={
            setup.confirmed
              ? 'Your Stripe account cannot take charges. See Payouts in venue settings.'
              : 'Sales resume when the gig is confirmed.'
          }
        />
      )}
      {refunding && <RefundProgress gigId={gigId} refunds={sales.refunds} />}
      <View className="flex-row gap-3">
        <StatCard
          icon="ticket"
          value={page.sold.toLocaleString('en-US')}
          label={`of ${page.quantity.toLocaleString('en-US')} sold`}
        />
        <StatCard icon="wallet" value={formatCents(sales.netCents)} label="After fees" />
      </View>
      {page.sold > 0 && page.state !== 'cancelled' && <SalesChart days={sales.days} sold={page.sold} />}
      <RowCard>
        <Row
          icon="receipt-outline"
          title="Orders"
          value={sales.orders ? String(sales.orders) : 'None yet'}
          chevron
          onPress={() => navigation.navigate('TicketOrders', { gigId })}
        />
        <Row
          icon="checkbox-outline"
          title="Door list"
          chevron
          onPress={() => navigation.navigate('DoorList', { gigId })}
        />
      </RowCard>
      <SectionHeading title="Tiers" />
      <TierSales tiers={page.tiers} />
      {sales.orders > 0 && (
        <>
          <SectionHeading title="Money" caption="Card fees are estimates. Stripe has the exact figures." />
          <Card className="p-4">
            <MoneyLines
              lines={{
                'Buyers paid': sales.grossCents,
                Refunded: -sales.refundedCents,
                'Card fees': -sales.cardFeeCents,
                'Platform fee': -sales.platformFeeCents,
              }}
              totalLabel="You get"
            />
          </Card>
        </>
      )}
    </>
  );
}
