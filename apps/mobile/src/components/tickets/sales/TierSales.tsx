import { formatCents, joinDetails, type TicketTier } from '@roomtone/core';
import { View } from 'react-native';
import { ProgressBar, RowCard, Text } from '@/components/common';
import { soldLabel } from '../saleStates';

export function TierSales({ tiers }: { tiers: TicketTier[] }) {
  return (
    <RowCard>
      {tiers.map((tier) => (
        <View key={tier.id} className="gap-2 py-3.5">
          <View className="flex-row gap-3">
            <Text variant="strong" className="flex-1">
              {tier.name}
            </Text>
            <Text variant="strong" color="primary" tabular>
              {formatCents(tier.priceCents)}
            </Text>
          </View>
          <ProgressBar label={`${tier.name} sold`} fraction={tier.sold / tier.quantity} />
          <Text variant="caption" color="muted">
            {joinDetails(soldLabel(tier), tier.held > 0 && `${tier.held} at checkout`)}
          </Text>
        </View>
      ))}
    </RowCard>
  );
}
