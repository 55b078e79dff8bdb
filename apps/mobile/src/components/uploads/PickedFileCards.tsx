import { formatBytes, formatDay, joinDetails, type Day } from '@roomtone/core';
import { View } from 'react-native';
import { Card, Hairline, Icon, IconButton, Row, SongTile, Text } from '@/components/common';
import { device } from '@/device/device';
import {
  dropPickedFile,
  type PickedAudio,
  type PickedFile,
  type RefusedFile,
} from '@/stores/pickedFilesStore';

const LeaveOut = ({ file }: { file: PickedFile }) => (
  <IconButton
    icon="close"
    label={`Leave out ${file.name}`}
    ground="none"
    color="muted"
    className="-mr-2"
    onPress={() => dropPickedFile(file.id)}
  />
);

interface PickedAudioCardProps {
  file: PickedAudio;
  onPickSong: () => void;
  onChangeDate: (day: Day) => void;
}

export function PickedAudioCard({ file, onPickSong, onChangeDate }: PickedAudioCardProps) {
  const { DateTimeInput } = device();
  const day = formatDay(file.sessionDate, 'dated');
  return (
    <Card role="group" aria-label={file.name} className="px-3">
      <Row
        leading={<SongTile song={file.song} />}
        title={file.song?.title ?? 'Pick a song'}
        caption={joinDetails(file.name, file.size && formatBytes(file.size))}
        aria-label={file.song ? `${file.song.title}, change song` : 'Pick a song'}
        onPress={onPickSong}
        action={<LeaveOut file={file} />}
      />
      <Hairline />
      <DateTimeInput
        mode="date"
        label="Session date"
        value={file.sessionDate}
        shown={day}
        onChange={onChangeDate}
      >
        <View className="min-h-11 flex-row items-center gap-3 pr-1">
          <View className="w-[46px] items-center">
            <Icon name="calendar-outline" size={18} />
          </View>
          <Text variant="label" color="primary" className="flex-1">
            {day}
          </Text>
          <Icon name="chevron-down" size={18} color="muted" />
        </View>
      </DateTimeInput>
    </Card>
  );
}

export function RefusedFileCard({ file }: { file: RefusedFile }) {
  return (
    <View role="alert" className="flex-row items-center gap-3 rounded-card bg-badSoft p-3">
      <Icon name="alert-circle-outline" color="bad" />
      <View className="flex-1">
        <Text variant="label" color="bad" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="bad">
          {file.problem}
        </Text>
      </View>
      <LeaveOut file={file} />
    </View>
  );
}
