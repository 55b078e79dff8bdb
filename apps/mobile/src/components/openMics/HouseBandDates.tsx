import { countOf, joinDetails, type HouseBandDate } from '@roomtone/core';
import { View } from 'react-native';
import {
  Button,
  EmptyNote,
  Icon,
  Pill,
  Row,
  RowCard,
  SectionHeading,
  Sheet,
  Text,
} from '@/components/common';
import { DateTile } from '@/components/gigs/DateTile';
import { useHouseBandDates } from '@/hooks/useOpenMics';
import { useSheet } from '@/hooks/useSheet';
import { useBand } from '@/hooks/useWorkspaces';
import { dayOfNight, slotTime, whenOfNight } from './wording';

function SongsToBack({ night }: { night: HouseBandDate }) {
  if (!night.signups.length) {
    return (
      <EmptyNote
        icon="musical-notes-outline"
        title="No requests yet"
        message="When a performer asks for the house band, their songs show here."
      />
    );
  }
  return night.signups.map(({ id, place, performerName, instrument, songs }) => (
    <View key={id} className="gap-1.5 rounded-card border border-hairline p-4">
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1">
          {joinDetails(performerName, instrument)}
        </Text>
        <Pill label={slotTime(night, place)} />
      </View>
      {songs.map((song, at) => (
        <View key={at} className="flex-row items-center gap-2">
          <Icon name="musical-note" size={14} />
          <Text className="flex-1">{song}</Text>
        </View>
      ))}
      {!songs.length && <Text color="muted">They will name their songs on the night.</Text>}
    </View>
  ));
}

/** The coming nights at which the current band is the house band. It draws nothing if there are none. */
export function HouseBandDates() {
  const { data: nights, hasNextPage, fetchNextPage, refetch } = useHouseBandDates(useBand().id);
  const sheet = useSheet<string>();
  if (!nights?.length) return null;
  const shown = nights.find(({ id }) => id === sheet.subject);

  function show({ id }: HouseBandDate) {
    sheet.show(id);
    void refetch();
  }

  return (
    <View className="gap-3">
      <SectionHeading title="As house band" />
      <RowCard>
        {nights.map((night) => (
          <Row
            key={night.id}
            leading={<DateTile day={dayOfNight(night)} />}
            title={night.title}
            caption={joinDetails(
              night.venueName,
              countOf(night.signups.flatMap(({ songs }) => songs).length, 'song'),
            )}
            chevron
            onPress={() => show(night)}
          />
        ))}
      </RowCard>
      {hasNextPage && <Button kind="plain" label="Show later nights" onPress={fetchNextPage} />}
      {shown && (
        <Sheet {...sheet.props} title={shown.title} caption={`${shown.venueName}\n${whenOfNight(shown)}`}>
          <SongsToBack night={shown} />
        </Sheet>
      )}
    </View>
  );
}
