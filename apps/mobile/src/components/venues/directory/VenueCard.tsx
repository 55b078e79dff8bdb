import { useNavigation } from '@react-navigation/native';
import { formatDistance, initialsOf, joinDetails, type DirectoryEntry } from '@roomtone/core';
import { Image } from 'react-native';
import { Card, Gradient, Pill, Row, Text } from '@/components/common';
import { tileGradient } from '@/utils/tileGradient';

export function VenueCard({ venue }: { venue: DirectoryEntry }) {
  const navigation = useNavigation();
  const { id, name, city, capacity, photo, distanceKm, takesRequests } = venue;
  const details = joinDetails(city, capacity && `Holds\u00a0${capacity.toLocaleString('en-US')}`);
  return (
    <Card className="px-3">
      <Row
        title={name}
        caption={takesRequests ? details : `${details}\nNot on Roomtone yet`}
        leading={
          <Gradient
            aria-hidden
            colors={tileGradient(id)}
            className="h-14 w-14 items-center justify-center rounded-button"
          >
            {photo ? (
              <Image source={{ uri: photo.thumbnailUrl }} className="h-14 w-14" />
            ) : (
              <Text variant="subheading" color="white" allowFontScaling={false}>
                {initialsOf(name)}
              </Text>
            )}
          </Gradient>
        }
        trailing={distanceKm !== null && <Pill label={formatDistance(distanceKm)} />}
        chevron={distanceKm === null}
        onPress={() => navigation.navigate('PublicVenue', { venueId: id })}
      />
    </Card>
  );
}
