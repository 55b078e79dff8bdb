import {
  formatCents,
  MIN_TICKET_CENTS,
  PLATFORM_FEE_CENTS,
  priceOrder,
  type CardRate,
  type FeeMode,
  type TicketPageDraft,
  type TierDraft,
} from '@roomtone/core';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, SectionHeading, Text, Touchable } from '@/components/common';

const MODES: { mode: FeeMode; title: string }[] = [
  { mode: 'pass', title: 'Pass fees to the buyer' },
  { mode: 'absorb', title: 'Absorb fees in the price' },
];

function OneTicket({
  tier,
  named,
  mode,
  rate,
}: {
  tier: TierDraft;
  named: boolean;
  mode: FeeMode;
  rate: CardRate;
}) {
  const { amountCents, venueCents } = priceOrder(tier.priceCents, 1, mode, rate);
  const figures = { 'Buyer pays': amountCents, 'You get': venueCents };
  return (
    <View className="pl-9">
      {named && (
        <Text variant="captionMedium" color="primary" numberOfLines={1}>
          {tier.name}
        </Text>
      )}
      <View className="flex-row gap-3">
        {Object.entries(figures).map(([label, cents]) => (
          <View key={label} className="flex-1">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="subheading" tabular>
              {formatCents(cents)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function FeeModeField({ control, rate }: { control: Control<TicketPageDraft>; rate: CardRate }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'feeMode' });
  const priced = useWatch({ control, name: 'tiers' }).filter((tier) => tier.priceCents >= MIN_TICKET_CENTS);
  return (
    <View className="gap-3">
      <SectionHeading
        title="Fees"
        caption={`Roomtone takes ${PLATFORM_FEE_CENTS}¢ a ticket, and Stripe about ${rate.basisPoints / 100}% + ${rate.fixedCents}¢ an order. For one ticket:`}
      />
      <View role="radiogroup" aria-label="Fees" className="gap-3">
        {MODES.map(({ mode, title }) => (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={mode === value}
            onPress={() => onChange(mode)}
            className={`gap-2 rounded-card border-2 bg-card p-3.5 ${mode === value ? 'border-primary' : 'border-hairline'}`}
          >
            <View className="flex-row items-center gap-3">
              <Icon
                name={mode === value ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={mode === value ? 'primary' : 'outline'}
              />
              <Text variant="strong" className="flex-1">
                {title}
              </Text>
            </View>
            {priced.map((tier, index) => (
              <OneTicket key={index} tier={tier} named={priced.length > 1} mode={mode} rate={rate} />
            ))}
          </Touchable>
        ))}
      </View>
    </View>
  );
}
