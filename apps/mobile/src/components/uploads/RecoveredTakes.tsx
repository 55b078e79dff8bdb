import { formatLength, formatMoment, joinDetails } from '@roomtone/core';
import { View } from 'react-native';
import { Button, Card, IconButton, Row, SectionHeading, SongTile } from '@/components/common';
import { useRecoveredTakes, type PendingUpload } from '@/hooks/useUploads';
import { useBand } from '@/hooks/useWorkspaces';
import { deleteUnsent, playUnsent, unsentTitle } from '@/services/capture/unsentActions';
import { enqueue } from '@/services/capture/uploadQueue';
import { useIsPlaying } from '@/stores/playerStore';

function RecoveredTake({ take, timeZone }: { take: PendingUpload; timeZone: string }) {
  const playing = useIsPlaying(take.id);
  const { parts, durationSec, recordedAt } = take;
  return (
    <Card className="gap-1 p-4">
      <SectionHeading title="Recording recovered" caption="Roomtone closed before this was saved." />
      <Row
        leading={<SongTile song={parts[0].song} />}
        title={unsentTitle(take) + (parts.length > 1 ? ` and ${parts.length - 1} more` : '')}
        caption={joinDetails(formatMoment(recordedAt, timeZone), durationSec && formatLength(durationSec))}
        action={
          <IconButton
            icon={playing ? 'pause' : 'play'}
            iconSize={18}
            label={playing ? 'Pause it' : 'Listen to it'}
            ground="soft"
            onPress={() => playUnsent(take)}
          />
        }
      />
      <View className="flex-row flex-wrap gap-3">
        <Button kind="soft" label="Delete" onPress={() => deleteUnsent(take)} className="grow" />
        <Button label="Keep it" onPress={() => enqueue(take.id)} className="grow" />
      </View>
    </Card>
  );
}

/** Offers each recording that a crash or a dead battery cut off. */
export function RecoveredTakes() {
  const { timeZone } = useBand();
  return useRecoveredTakes().map((take) => <RecoveredTake key={take.id} take={take} timeZone={timeZone} />);
}
