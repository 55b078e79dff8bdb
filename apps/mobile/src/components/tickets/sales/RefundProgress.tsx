import { countOf, type SalesSummary } from '@roomtone/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, Notice, ProgressBar, Text } from '@/components/common';
import { useRetryRefunds } from '@/hooks/useTickets';

export function RefundProgress({
  gigId,
  refunds: { done, queued, failed },
}: {
  gigId: string;
  refunds: SalesSummary['refunds'];
}) {
  const navigation = useNavigation();
  const retry = useRetryRefunds(gigId);
  const all = done + queued + failed;
  if (!all) return null;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="strong">
          {queued ? 'Refunding…' : 'Refunds'}
        </Text>
        <Text
          variant="caption"
          color="muted"
          aria-live="polite"
        >{`${done} of ${countOf(all, 'order')} refunded`}</Text>
      </View>
      <ProgressBar label="Orders refunded" fraction={done / all} color={done === all ? 'good' : 'primary'} />
      {failed > 0 && (
        <>
          <Notice
            message={`${countOf(failed, 'refund')} failed, so money is still owed.`}
            action={{
              label: 'See who',
              onPress: () => navigation.navigate('TicketOrders', { gigId, only: 'owed' }),
            }}
          />
          <Button kind="soft" icon="refresh" label="Try again" onPress={() => retry()} />
        </>
      )}
    </Card>
  );
}
