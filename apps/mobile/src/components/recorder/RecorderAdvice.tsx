import { formatLength } from '@roomtone/core';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Notice, Text } from '@/components/common';
import { verdictOn } from '@/services/capture/levels';
import { checkRoom } from '@/services/capture/meter';
import { useMeterStore, useRecorderStore } from '@/stores/recorderStore';

/** Less room than a long rehearsal needs. */
const SHORT_OF_ROOM_SEC = 4 * 3600;

function useWarning(compact: boolean): string | undefined {
  const { phase, needsScreen, roomSec = Infinity } = useRecorderStore();
  const tooLoud = useMeterStore(({ levels }) => verdictOn(levels) === 'loud');
  useEffect(() => void checkRoom(), []);

  if (phase === 'interrupted') return 'A call or another app paused the recording. Tap Resume to go on.';
  // With no room set aside, this one would shake the screen as it comes and goes. The meter still says it.
  if (phase === 'recording' && tooLoud && !compact)
    return 'The sound is distorting. Move the phone away from the amps and drums.';
  if (roomSec < SHORT_OF_ROOM_SEC)
    return `This phone is nearly full. It has room for about ${formatLength(roomSec)}.`;
  return needsScreen ? 'Keep Roomtone on screen. This phone won’t record in the background.' : undefined;
}

/** The most pressing warning, or else a word of reassurance where there is room for one. */
export function RecorderAdvice({ compact }: { compact: boolean }) {
  const warning = useWarning(compact);
  const notice = <Notice tone="waiting" message={warning} />;
  if (compact) return notice;
  return (
    <View className="min-h-16 justify-center">
      {warning ? (
        notice
      ) : (
        <Text variant="caption" color="muted" className="text-center">
          Keeps recording when you lock your phone
        </Text>
      )}
    </View>
  );
}
