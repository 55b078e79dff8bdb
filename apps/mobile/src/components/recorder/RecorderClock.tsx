import { countOf, formatClock, joinDetails } from '@roomtone/core';
import { View } from 'react-native';
import { Pill, Text } from '@/components/common';
import { useLiveTake, useRecorderPhase, useSecondsSince } from '@/hooks/useRecorder';
import { PHASES } from './phases';

const LARGE = { fontSize: 62, lineHeight: 74 };

/** How long the current song has run. `compact` puts it on one line, to leave room for words. */
export function RecorderClock({ compact }: { compact: boolean }) {
  const phase = useRecorderPhase();
  const { parts = [], markTimes = [] } = useLiveTake() ?? {};
  const inAll = useSecondsSince(0);
  const seconds = useSecondsSince(parts.at(-1)?.startSec ?? 0);
  const summary = joinDetails(
    parts.length > 1 && `Song ${parts.length} · ${formatClock(inAll)} in all`,
    markTimes.length && countOf(markTimes.length, 'mark'),
  );

  return (
    <View className={`items-center ${compact ? 'flex-row justify-between gap-2' : 'gap-2'}`}>
      <View role="status">
        <Pill {...PHASES[phase]} icon={phase === 'recording' ? 'radio-button-on' : undefined} />
      </View>
      <View className={compact ? 'shrink items-end' : 'items-center'}>
        <Text
          role="timer"
          variant="display"
          tabular
          maxFontSizeMultiplier={1.1}
          style={compact ? undefined : LARGE}
        >
          {formatClock(seconds).padStart(5, '0')}
        </Text>
        <Text variant="caption" color="muted" tabular numberOfLines={1} className="min-h-5">
          {summary}
        </Text>
      </View>
    </View>
  );
}
