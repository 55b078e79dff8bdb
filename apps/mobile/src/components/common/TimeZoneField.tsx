import { foldText, formatTimeZone, joinDetails, localTimeZone, type TimeZoneChoice } from '@roomtone/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useSheet } from '@/hooks/useSheet';
import { useTimeZones } from '@/hooks/useTimeZones';
import { FieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Loaded } from './Loaded';
import { ChoiceRow } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MOST_MATCHES = 25;
const SUGGESTED = [
  'America/New_York',
  'America/Chicago',
  'America/Los_Angeles',
  'Europe/London',
  'Europe/Berlin',
];

interface ZoneChoice {
  value: string;
  onChange: (timeZone: string) => void;
}

function matching(zones: TimeZoneChoice[], search: string): TimeZoneChoice[] {
  const wanted = foldText(search);
  return zones
    .filter(({ id, name }) => foldText(`${id} ${formatTimeZone(id)} ${name}`).includes(wanted))
    .sort((a, b) => Number(SUGGESTED.includes(b.id)) - Number(SUGGESTED.includes(a.id)))
    .slice(0, MOST_MATCHES);
}

const suggested = (zones: TimeZoneChoice[], current: string): TimeZoneChoice[] =>
  [...new Set([current, localTimeZone(), ...SUGGESTED])].map(
    (id) => zones.find((zone) => zone.id === id) ?? { id, name: '' },
  );

function ZoneList({ zones, value, onChange }: ZoneChoice & { zones: TimeZoneChoice[] }) {
  if (!zones.length)
    return <Text color="muted">No match. Try a large city near you, or a name such as Eastern.</Text>;
  return (
    <View>
      {zones.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          title={formatTimeZone(id)}
          caption={joinDetails(name, id === localTimeZone() && 'This phone')}
          chosen={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}

function ZoneSearch(choice: ZoneChoice) {
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField label="Search by city or zone" value={search} onChange={setSearch} />
      <Loaded query={useTimeZones()}>
        {(zones) => (
          <ZoneList
            zones={search.trim() ? matching(zones, search) : suggested(zones, choice.value)}
            {...choice}
          />
        )}
      </Loaded>
    </>
  );
}

export function TimeZoneField({ value, onChange, ...frame }: FieldFrameProps & ZoneChoice) {
  const sheet = useSheet();

  function pick(timeZone: string) {
    sheet.close();
    onChange(timeZone);
  }

  return (
    <FieldFrame {...frame}>
      <Touchable aria-label={`${frame.label}, ${formatTimeZone(value)}`} onPress={sheet.show}>
        <FieldBox invalid={Boolean(frame.error)}>
          <Icon name="globe-outline" size={20} color="muted" />
          <Text className="flex-1">{formatTimeZone(value)}</Text>
          <Icon name="chevron-down" size={18} color="muted" />
        </FieldBox>
      </Touchable>
      <Sheet {...sheet.props} title={frame.label}>
        <ZoneSearch value={value} onChange={pick} />
      </Sheet>
    </FieldFrame>
  );
}
