import { useAudioRecorder } from 'expo-audio';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/common';
import { useLiveTake } from '@/hooks/useRecorder';
import { useCurrentWorkspaces } from '@/hooks/useWorkspaces';
import { microphone } from '@/services/capture/microphone';
import { onRecorderReleased, onRecorderStatus, saveRecording } from '@/services/capture/recording';
import { M4A_FORMAT } from '@/services/capture/recordingFormat';
import { useAccountStore } from '@/stores/accountStore';

/**
 * Holds the native recorder for as long as the app runs, since unmounting it would end a recording. When
 * a recording outlasts the sign-in or the band that led to it, this is also the way to save it.
 */
export function RecorderHost() {
  // A format that iOS refused here would end the app at launch. Each file is given its own later.
  const recorder = useAudioRecorder(M4A_FORMAT, onRecorderStatus);
  useEffect(() => {
    microphone.attach(recorder);
    // Android unmounts an app that is swiped away, and lets it run on.
    return onRecorderReleased;
  }, [recorder]);

  const live = useLiveTake();
  const signedIn = useAccountStore((account) => Boolean(account.session));
  const { band } = useCurrentWorkspaces();
  const { top } = useSafeAreaInsets();
  if (!live || (signedIn && band)) return null;
  return (
    <View className="absolute inset-x-4" style={{ top: top + 12 }}>
      <Notice
        tone="waiting"
        icon="mic"
        message="Roomtone is still recording."
        action={{ label: 'Save take', onPress: saveRecording }}
      />
    </View>
  );
}
