import { songKey } from '@roomtone/core';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Loaded } from '@/components/common';
import { Chart } from '@/components/songs/Chart';
import { RecoveredTakes } from '@/components/uploads/RecoveredTakes';
import { useRecorderPhase } from '@/hooks/useRecorder';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useSong } from '@/hooks/useSongs';
import { LevelMeter } from './LevelMeter';
import { LiveWaveform } from './LiveWaveform';
import { RecorderAdvice } from './RecorderAdvice';
import { RecorderClock } from './RecorderClock';

const SHORT_SCREEN = 720;

/** The clock, the waveform and the level. Until recording starts, what a crash left comes first. */
export function MeterStage() {
  const { height, fontScale } = useWindowDimensions();
  const compact = height / fontScale < SHORT_SCREEN;
  const idle = useRecorderPhase() === 'idle';
  return (
    <ScrollView
      contentContainerClassName="grow justify-center gap-4 py-3"
      showsVerticalScrollIndicator={false}
    >
      {idle && <RecoveredTakes />}
      <RecorderClock compact={compact} />
      <LiveWaveform className="max-h-40 min-h-16 grow" />
      <LevelMeter />
      <RecorderAdvice compact={compact} />
    </ScrollView>
  );
}

/** The song's words and chords, with the clock and the level made small. */
export function ChartStage({ bandId, songId }: { bandId: string; songId: string }) {
  const song = useSong(bandId, songId);
  useScreenAwake();
  return (
    <View className="flex-1 gap-2 py-3">
      <RecorderClock compact />
      <LevelMeter />
      <RecorderAdvice compact />
      <ScrollView tabIndex={0} className="mt-1 flex-1 rounded-card bg-faint" contentContainerClassName="p-4">
        <Loaded query={song}>
          {(loaded) => <Chart body={loaded.body} songKey={songKey(loaded)} fontSize={16} />}
        </Loaded>
      </ScrollView>
    </View>
  );
}
