import {
  countOf,
  formatClosedNights,
  formatLeadDays,
  formatTimeZone,
  formatWebAddress,
  fullAddressOf,
  type DateRules,
  type Listing,
} from '@roomtone/core';
import type { ReactNode } from 'react';
import { Image, Linking, View } from 'react-native';
import { Card, Hero, Pill, Row, RowCard, Text } from '@/components/common';
import { device } from '@/device/device';
import { regionAround } from '@/device/map';
import { openInMaps, pinsOf } from '@/services/places';

const LONG_NAME = 48;

function Masthead({ listing: { photo, name, city, capacity } }: { listing: Listing }) {
  return (
    <View className="overflow-hidden rounded-hero">
      {photo && (
        <Image source={{ uri: photo.url }} accessibilityLabel={name} className="-mb-5 h-48 bg-tint" />
      )}
      <Hero className="items-start gap-1">
        <Text color="whiteMuted">{city}</Text>
        <Text role="heading" variant={name.length > LONG_NAME ? 'subheading' : 'title'} color="white">
          {name}
        </Text>
        {capacity ? (
          <Pill tone="glass" icon="people" label={`Holds ${countOf(capacity, 'person', 'people')}`} />
        ) : null}
      </Hero>
    </View>
  );
}

function Whereabouts({ listing }: { listing: Listing }) {
  const { MapView } = device();
  const pins = pinsOf([listing]);
  return (
    <Card>
      {pins.length > 0 && (
        <View aria-hidden className="pointer-events-none overflow-hidden rounded-t-card">
          <MapView pins={pins} region={regionAround(pins)} fallback={null} style={{ height: 150 }} />
        </View>
      )}
      <View className="px-4">
        <Row
          icon="navigate-outline"
          title="Open in maps"
          caption={fullAddressOf(listing)}
          role="link"
          chevron
          onPress={() => openInMaps(listing)}
        />
      </View>
    </Card>
  );
}

interface ListingViewProps {
  listing: Listing;
  /** An unclaimed listing has none. */
  rules?: DateRules;
  /** What the reader can do about it, which stands under the name. */
  children?: ReactNode;
}

/** A venue's page in the directory, and its preview. */
export function ListingView({ listing, rules, children }: ListingViewProps) {
  const { description, website, timeZone } = listing;
  return (
    <>
      <Masthead listing={listing} />
      {children}
      {description ? <Text selectable>{description}</Text> : null}
      {rules || website ? (
        <RowCard>
          {rules && (
            <Row
              icon="calendar-outline"
              title={`Books ${formatLeadDays(rules)}`}
              caption={`Counted in ${formatTimeZone(timeZone)}`}
            />
          )}
          {rules && (
            <Row
              icon="moon-outline"
              title={`Music about ${countOf(rules.targetPerWeek, 'night')} a week`}
              caption={formatClosedNights(rules)}
            />
          )}
          {website ? (
            <Row
              icon="globe-outline"
              title={formatWebAddress(website)}
              role="link"
              chevron
              onPress={() => Linking.openURL(website)}
            />
          ) : null}
        </RowCard>
      ) : null}
      <Whereabouts listing={listing} />
    </>
  );
}
