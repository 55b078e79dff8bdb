import { useNavigation } from '@react-navigation/native';
import { formatClock, joinDetails, type UnsentTake } from '@roomtone/core';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/common';
import { useLiveTake, useRecorderPhase, useSecondsSince } from '@/hooks/useRecorder';
import { useCurrentWorkspaces } from '@/hooks/useWorkspaces';
import { shadows } from '@/theme/tokens';
import { PHASES } from './phases';

function Bar({ take }: { take: UnsentTake }) {
  const navigation = useNavigation();
  const phase = useRecorderPhase();
  const part = take.parts.at(-1);
  const seconds = useSecondsSince(part?.startSec ?? 0);
  const running = phase === 'recording';
  const ink = running ? 'white' : 'waiting';
  const status = joinDetails(PHASES[phase].label, part?.song?.title);

  return (
    <Touchable
      aria-label={`${status}, open the recorder`}
      onPress={() => navigation.navigate('Recorder')}
      className={`min-h-12 flex-row items-center gap-2.5 rounded-card px-4 ${running ? 'bg-record' : 'bg-waitingSoft'}`}
      style={shadows.floating}
    >
      <Icon name={running ? 'radio-button-on' : 'pause'} size={18} color={ink} />
      <View className="flex-1">
        <Text variant="label" color={ink} numberOfLines={1}>
          {status}
        </Text>
      </View>
      <Text variant="strong" color={ink} tabular>
        {formatClock(seconds)}
      </Text>
      <Icon name="chevron-up" size={18} color={ink} />
    </Touchable>
  );
}

/** Leads back to a recording from anywhere in the tabs. */
export function RecordingBar() {
  const take = useLiveTake();
  const { band } = useCurrentWorkspaces();
  return take && band ? <Bar take={take} /> : null;
}
