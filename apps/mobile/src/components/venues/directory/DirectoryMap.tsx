import { countOf, fullAddressOf, type DirectoryEntry } from '@roomtone/core';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Card, Row, Text } from '@/components/common';
import { device } from '@/device/device';
import { regionAround } from '@/device/map';
import { openInMaps, pinsOf } from '@/services/places';
import { VenueCard } from './VenueCard';

const A_DRIVE_KM = 250;

/** The venues that the map opens on, so that one across an ocean does not shrink the rest to a dot. */
function nearestOf(venues: DirectoryEntry[]): DirectoryEntry[] {
  const reach = (venues[0]?.distanceKm ?? 0) + A_DRIVE_KM;
  return venues.filter((venue) => (venue.distanceKm ?? 0) <= reach);
}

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
            region={regionAround(pinsOf(nearestOf(venues)))}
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
