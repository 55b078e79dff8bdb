import { parseDollars, type TicketPageDraft, type TicketTier } from '@roomtone/core';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Card, FormField, IconButton, NumberField, Pill, Text, TextField } from '@/components/common';

interface TierProps {
  control: Control<TicketPageDraft>;
  index: number;
}

/** Typed in dollars, kept in cents. */
function PriceField({ control, index }: TierProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `tiers.${index}.priceCents` });
  const [typed, setTyped] = useState(value ? (value / 100).toFixed(2) : '');
  return (
    <TextField
      ref={ref}
      label="Price ($)"
      inputMode="decimal"
      className="flex-1"
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parseDollars(text));
      }}
      error={fieldState.error?.message}
    />
  );
}

export function TierFields({
  control,
  index,
  saved,
  onRemove,
}: TierProps & { saved?: TicketTier; onRemove?: () => void }) {
  const hasBuyers = saved && saved.sold + saved.held > 0;
  return (
    <Card role="group" aria-label={`Tier ${index + 1}`} className="gap-3 p-4">
      <View className="min-h-6 flex-row items-center justify-between">
        <Text variant="strong">Tier {index + 1}</Text>
        {hasBuyers ? (
          <Pill label={saved.sold ? `${saved.sold} sold` : `${saved.held} at checkout`} />
        ) : (
          onRemove && (
            <IconButton
              icon="trash-outline"
              label={`Remove tier ${index + 1}`}
              ground="none"
              color="muted"
              iconSize={20}
              className="-m-3"
              onPress={onRemove}
            />
          )
        )}
      </View>
      <FormField control={control} name={`tiers.${index}.name`} label="Name" />
      <View className="flex-row gap-3">
        <PriceField control={control} index={index} />
        <NumberField control={control} name={`tiers.${index}.quantity`} label="Quantity" className="flex-1" />
      </View>
    </Card>
  );
}
