import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName, type TouchableProps } from '@/components/common';
import { ChartSheet } from '@/components/songs/ChartSheet';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useSheet } from '@/hooks/useSheet';
import { downloadMp3, mp3DownloadName } from '@/services/listening/downloads';
import { stepLoop } from '@/services/listening/loop';
import { useDownloadStore } from '@/stores/downloadStore';
import { canSeek, isTake, usePlayerStore, type Track } from '@/stores/playerStore';
import { formatRate, SpeedSheet } from './SpeedSheet';

function Tool({
  icon,
  label,
  on,
  ...touch
}: { icon: IconName; label: string; on?: boolean } & TouchableProps) {
  const color = on ? 'onPrimary' : 'primary';
  const shape = useIsCramped() ? 'rounded-card py-1.5' : 'flex-row gap-1.5 rounded-full';
  return (
    <Touchable
      className={`min-h-11 flex-1 items-center justify-center ${shape} ${on ? 'bg-primary' : 'bg-accent'}`}
      {...touch}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} numberOfLines={1} tabular>
        {label}
      </Text>
    </Touchable>
  );
}

function LoopTool() {
  const loop = usePlayerStore((player) => player.loop);
  const choosingEnd = loop && loop.endSec === undefined;
  const spoken = choosingEnd ? 'End the loop here' : 'Stop looping';
  return (
    <Tool
      icon={choosingEnd ? 'flag' : 'repeat'}
      label={choosingEnd ? 'End' : 'Loop'}
      aria-label={loop ? spoken : 'Loop from here'}
      on={Boolean(loop)}
      onPress={stepLoop}
    />
  );
}

export function PracticeTools({ track }: { track: Track }) {
  const rate = formatRate(usePlayerStore((player) => player.rate));
  const percent = useDownloadStore((downloads) => downloads[mp3DownloadName(track.id)]);
  const [speed, chart] = [useSheet(), useSheet<Track['song']>()];
  return (
    <View className="flex-row gap-1.5">
      <Tool icon="speedometer-outline" label={rate} aria-label={`Speed, ${rate}`} onPress={speed.show} />
      {canSeek(track) && <LoopTool />}
      {track.song && <Tool icon="reader-outline" label="Chart" onPress={() => chart.show(track.song)} />}
      {isTake(track) && (
        <Tool
          icon="download-outline"
          label={percent === undefined ? 'MP3' : `${percent}%`}
          aria-label="Download MP3"
          aria-busy={percent !== undefined}
          onPress={() => downloadMp3(track)}
        />
      )}
      <SpeedSheet {...speed.props} bpm={track.song?.bpm} />
      <ChartSheet {...chart.props} bandId={track.bandId} song={track.song ?? chart.subject} />
    </View>
  );
}
