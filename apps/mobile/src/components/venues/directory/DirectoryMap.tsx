import { countOf, fullAddressOf, type DirectoryEntry } from '@roomtone/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Card, Row, Text } from '@/components/common';
import { device } from '@/device/device';
import { openInMaps, pinsOf } from '@/services/places';
import { VenueCard } from './VenueCard';

const Addresses = ({ venues }: { venues: DirectoryEntry[] }) => (
  <ScrollView contentContainerClassName="px-4 py-1">
    {venues.map((venue) => (
      <Row
        key={venue.id}
        title={venue.name}
        caption={fullAddressOf(venue)}
        action={
          <Button
            kind="plain"
            label="Open in maps"
            aria-label={`Open in maps: ${venue.name}`}
            onPress={() => openInMaps(venue)}
          />
        }
      />
    ))}
  </ScrollView>
);

/** `onMore` is given while the search has found more than `venues`. */
export function DirectoryMap({ venues, onMore }: { venues: DirectoryEntry[]; onMore?: () => unknown }) {
  const { MapView } = device();
  const [chosenId, setChosenId] = useState<string>();
  const pins = pinsOf(venues);
  const chosen = venues.find((venue) => venue.id === chosenId);
  const addresses = <Addresses venues={venues} />;

  return (
    <>
      <Card className="flex-1 overflow-hidden">
        {pins.length ? (
          <MapView
            pins={pins}
            chosenId={chosenId}
            onPinPress={setChosenId}
            fallback={addresses}
            style={{ flex: 1 }}
          />
        ) : (
          addresses
        )}
      </Card>
      {chosen && <VenueCard venue={chosen} />}
      {onMore && (
        <View className="-my-2 flex-row items-center justify-between">
          <Text variant="caption" color="muted">
            The first {countOf(venues.length, 'venue')}
          </Text>
          <Button kind="plain" label="Show more" onPress={onMore} />
        </View>
      )}
    </>
  );
}
