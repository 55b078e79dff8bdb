import { openSettings } from 'expo-linking';
import { View } from 'react-native';
import { Button, EmptyNote } from '@/components/common';

/** Some systems have no page of settings for an app. */
const showSettings = () =>
  openSettings().catch(() => {
    throw new Error(
      'Settings could not be opened from here. Allow the microphone for Roomtone, then try again.',
    );
  });

export function MicrophoneDenied({ onRetry, onUpload }: Record<'onRetry' | 'onUpload', () => unknown>) {
  return (
    <View className="gap-3 pt-4">
      <EmptyNote
        icon="mic-off-outline"
        title="Roomtone can’t hear you"
        message="Allow the microphone in Settings. It is only on while you record."
      />
      <Button label="Open Settings" icon="settings-outline" onPress={showSettings} />
      <Button kind="soft" label="Try again" onPress={onRetry} />
      <Button kind="plain" label="Upload a file instead" onPress={onUpload} />
    </View>
  );
}
