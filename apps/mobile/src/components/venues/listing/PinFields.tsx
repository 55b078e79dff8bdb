import type { Coordinates, ListingDraft, ListingInput } from '@roomtone/core';
import type { Control } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { Button, NumberField } from '@/components/common';
import { locateOnRequest } from '@/services/places';

/** Keypads that have a minus sign. */
const SIGNED_DECIMAL = {
  inputMode: undefined,
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

interface PinFieldsProps {
  control: Control<ListingDraft, unknown, ListingInput>;
  onLocated: (here: Coordinates) => void;
}

export function PinFields({ control, onLocated }: PinFieldsProps) {
  return (
    <>
      <View className="flex-row gap-3">
        <NumberField control={control} name="lat" label="Latitude" className="flex-1" {...SIGNED_DECIMAL} />
        <NumberField control={control} name="lng" label="Longitude" className="flex-1" {...SIGNED_DECIMAL} />
      </View>
      <Button
        kind="soft"
        icon="locate-outline"
        label="Use my location"
        onPress={() => locateOnRequest('High', onLocated)}
      />
    </>
  );
}
