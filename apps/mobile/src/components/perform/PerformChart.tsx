import { describeSetItem, keyInSet, setChartOf, songKey, type SetItem } from '@roomtone/core';
import { View } from 'react-native';
import { EmptyNote, Loaded, SectionHeading, Text } from '@/components/common';
import { AutoScrollView } from '@/components/songs/AutoScrollView';
import { Chart } from '@/components/songs/Chart';
import { useChartSettings } from '@/hooks/useChartSettings';
import { useSong } from '@/hooks/useSongs';

interface PerformChartProps {
  bandId: string;
  item: SetItem;
  scrolling: boolean;
  onEnd: () => void;
}

/** A chart in the set's key, at the size and speed that this person likes for the song. */
export function PerformChart({ bandId, item, scrolling, onEnd }: PerformChartProps) {
  const query = useSong(bandId, item.songId);
  const { speed, fontSize } = useChartSettings(bandId, item.songId).settings;
  const shown = query.data ? setChartOf(item, query.data) : item;
  const key = keyInSet(shown);

  return (
    <AutoScrollView playing={scrolling} speed={speed} fontSize={fontSize} onEnd={onEnd}>
      <View className="gap-4 px-gutter pb-8 pt-1">
        <SectionHeading large title={shown.title} caption={describeSetItem(shown)}>
          {key !== null && (
            <View className="min-h-12 min-w-12 items-center justify-center rounded-button bg-tint px-3">
              <Text variant="heading" color="primary">
                {key}
              </Text>
            </View>
          )}
        </SectionHeading>
        <Loaded query={query}>
          {(song) =>
            song.body ? (
              <Chart
                body={song.body}
                songKey={songKey(song)}
                steps={item.transposeSteps}
                fontSize={fontSize}
              />
            ) : (
              <EmptyNote
                icon="musical-note"
                title="No chart for this one"
                message="Add its words and chords in Songs."
              />
            )
          }
        </Loaded>
      </View>
    </AutoScrollView>
  );
}
