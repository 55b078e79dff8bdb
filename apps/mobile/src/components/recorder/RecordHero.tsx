import { useNavigation } from '@react-navigation/native';
import { Hero, IconButton, Text, Touchable } from '@/components/common';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useStartRecording, useTakeSong } from '@/hooks/useRecorder';
import { usePickAudio } from '@/hooks/useUploads';

/** Starts a recording with one tap, or an upload. Its words open the recorder without starting it. */
export function RecordHero({ songId }: { songId?: string }) {
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const song = useTakeSong(songId);
  const start = useStartRecording();
  const pickAudio = usePickAudio(songId);
  const openRecorder = () => navigation.navigate('Recorder', { songId });

  function record() {
    const started = start(song);
    openRecorder();
    return started;
  }

  return (
    <Hero className="flex-row items-center gap-2">
      <Touchable onPress={openRecorder} className="min-h-11 flex-1 justify-center">
        <Text variant={cramped ? 'subheading' : 'heading'} color="white">
          Record a take
        </Text>
        <Text color="whiteMuted">{cramped ? 'or upload one' : 'or upload one you have'}</Text>
      </Touchable>
      <IconButton icon="cloud-upload-outline" label="Upload audio" ground="glass" onPress={pickAudio} />
      <IconButton icon="mic" label="Record" ground="white" onPress={record} />
    </Hero>
  );
}
