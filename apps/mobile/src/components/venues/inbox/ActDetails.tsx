import { countOf, formatLength, formatWebAddress, joinDetails, type BookingRequest } from '@roomtone/core';
import { Linking, View } from 'react-native';
import { Card, Row, RowCard, SectionHeading, Text } from '@/components/common';

/** What an act sent along: a band its set, and a guest their address and links. */
export function ActDetails({ request: { actEmail, links, set } }: { request: BookingRequest }) {
  return (
    <>
      {actEmail !== null && (
        <>
          <SectionHeading title="Contact and links" caption="Sent from the form on your website" />
          <RowCard>
            <Row
              icon="mail-outline"
              title={actEmail}
              role="link"
              chevron
              onPress={() => Linking.openURL(`mailto:${actEmail}`)}
            />
            {links.map((link, index) => (
              <Row
                key={index}
                icon="link-outline"
                title={formatWebAddress(link)}
                role="link"
                chevron
                onPress={() => Linking.openURL(link)}
              />
            ))}
          </RowCard>
        </>
      )}
      {set && (
        <>
          <SectionHeading
            title="Their set"
            caption={joinDetails(
              countOf(set.titles.length, 'song'),
              set.durationSec && formatLength(set.durationSec),
            )}
          />
          <Card className="gap-2.5 p-4">
            {set.titles.map((title, index) => (
              <View key={index} className="flex-row items-baseline gap-2">
                <Text variant="label" color="primary" tabular className="min-w-6">
                  {index + 1}
                </Text>
                <Text className="flex-1">{title}</Text>
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  );
}
