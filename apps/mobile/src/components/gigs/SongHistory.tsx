import { useNavigation } from '@react-navigation/native';
import { countOf, formatDay } from '@roomtone/core';
import { View } from 'react-native';
import { Button, EmptyNote, Loaded, Row, RowCard, StatCard } from '@/components/common';
import { usePerformances, usePlayStats } from '@/hooks/usePlayHistory';
import { DateTile } from './DateTile';

/** How often a song has been played live, and where. */
export function SongHistory({ songId }: { songId: string }) {
  const navigation = useNavigation();
  const { data: stats } = usePlayStats(songId);
  const history = usePerformances(songId);

  return (
    <Loaded query={history} rows={3}>
      {(performances) =>
        performances.length ? (
          <View className="gap-4">
            {stats?.lastPlayedOn ? (
              <View className="flex-row gap-3">
                <StatCard value={countOf(stats.playCount, 'time')} label="Played live" icon="ticket" />
                <StatCard
                  value={formatDay(stats.lastPlayedOn, 'brief')}
                  label="Last played"
                  icon="calendar"
                />
              </View>
            ) : null}
            <RowCard>
              {performances.map(({ gigId, date, venueName }) => (
                <Row
                  key={gigId}
                  leading={<DateTile day={date} />}
                  title={venueName}
                  caption={formatDay(date, 'dated')}
                  chevron
                  onPress={() => navigation.navigate('Gig', { gigId })}
                />
              ))}
            </RowCard>
            {history.hasNextPage && <Button kind="plain" label="Show more" onPress={history.fetchNextPage} />}
          </View>
        ) : (
          <EmptyNote
            icon="ticket-outline"
            title="Not played live yet"
            message="Attach a set list with this song to a gig. It counts the morning after."
          />
        )
      }
    </Loaded>
  );
}
