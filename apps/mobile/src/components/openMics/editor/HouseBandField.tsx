import { foldText, type HouseBandChoice } from '@roomtone/core';
import { useController } from 'react-hook-form';
import { Chip, ChipStrip, SectionHeading, TextField } from '@/components/common';
import { useKnownBands } from '@/hooks/useOpenMics';
import { useVenue } from '@/hooks/useWorkspaces';
import type { NightForm } from './useNightForm';

const MOST_OFFERED = 12;

/** Takes any name, and offers the bands that the venue knows. Only a picked one sees the songs in its own app. */
export function HouseBandField({ control }: Pick<NightForm, 'control'>) {
  const { data: known = [] } = useKnownBands(useVenue().id);
  const { value: pickedId, onChange: setId } = useController({ control, name: 'houseBandId' }).field;
  const {
    field: { value: typed = '', onChange: setName },
    fieldState,
  } = useController({ control, name: 'houseBandName' });
  const offered = known.filter(({ id, name }) => id === pickedId || foldText(name).includes(foldText(typed)));

  function set({ id, name }: Partial<HouseBandChoice>) {
    setId(id ?? null);
    setName(name ?? '');
  }

  return (
    <>
      <SectionHeading
        title="House band"
        caption={
          pickedId
            ? 'They will see the songs that they are asked to back.'
            : 'If there is one, performers can ask to play with it.'
        }
      />
      {offered.length > 0 && (
        <ChipStrip>
          {offered.slice(0, MOST_OFFERED).map((band) => (
            <Chip
              key={band.id}
              label={band.name}
              icon={band.id === pickedId ? 'checkmark-circle' : undefined}
              chosen={band.id === pickedId}
              onPress={() => set(band.id === pickedId ? {} : band)}
            />
          ))}
        </ChipStrip>
      )}
      <TextField
        label="Band name"
        placeholder="No house band"
        autoCapitalize="words"
        value={typed}
        onChangeText={(name) => set({ name })}
        error={fieldState.error?.message}
      />
    </>
  );
}
