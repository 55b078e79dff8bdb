import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/common';
import { useRecorderPhase } from '@/hooks/useRecorder';
import { addMark, pauseRecording, resumeRecording } from '@/services/capture/recordingControls';

interface ControlProps {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

function Control({ label, children, ...touch }: ControlProps & { children: ReactNode }) {
  return (
    <Touchable
      aria-label={label}
      className={`items-center gap-2 ${touch.disabled ? 'opacity-40' : ''}`}
      {...touch}
    >
      {children}
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

function SideControl({ icon, lit, ...control }: ControlProps & { icon: IconName; lit?: boolean }) {
  return (
    <Control {...control}>
      <View
        className={`h-14 w-14 items-center justify-center rounded-full ${lit ? 'bg-primary' : 'bg-tabBar'}`}
      >
        <Icon name={icon} color={lit ? 'onPrimary' : 'whiteMuted'} />
      </View>
    </Control>
  );
}

function MainControl({ icon, ...control }: ControlProps & { icon: IconName }) {
  return (
    <Control {...control}>
      <View className="h-20 w-20 items-center justify-center rounded-full bg-record">
        <Icon name={icon} size={32} color="white" />
      </View>
    </Control>
  );
}

type RecorderControlsProps = Record<
  'onRecord' | 'onUpload' | 'onPickSong' | 'onSave' | 'onNextSong',
  () => unknown
>;

export function RecorderControls({
  onRecord,
  onUpload,
  onPickSong,
  onSave,
  onNextSong,
}: RecorderControlsProps) {
  const phase = useRecorderPhase();
  const disabled = phase === 'starting' || phase === 'saving';

  if (phase === 'idle') {
    return (
      <View className="flex-row items-end justify-evenly">
        <SideControl icon="cloud-upload-outline" label="Upload" onPress={onUpload} />
        <MainControl icon="mic" label="Record" onPress={onRecord} />
        <SideControl icon="musical-notes-outline" label="Song" onPress={onPickSong} />
      </View>
    );
  }
  return (
    <View className="w-full max-w-96 flex-row items-end justify-between self-center">
      <SideControl icon="bookmark-outline" label="Mark" onPress={addMark} disabled={disabled} />
      {phase === 'paused' || phase === 'interrupted' ? (
        <SideControl lit icon="mic" label="Resume" onPress={resumeRecording} />
      ) : (
        <SideControl icon="pause" label="Pause" onPress={pauseRecording} disabled={disabled} />
      )}
      <MainControl icon="stop" label="Save" onPress={onSave} disabled={disabled} />
      <SideControl icon="play-skip-forward" label="Next song" onPress={onNextSong} disabled={disabled} />
    </View>
  );
}
