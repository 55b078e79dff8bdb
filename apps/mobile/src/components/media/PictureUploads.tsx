import { Image, View } from 'react-native';
import { isRefusal, messageOf } from '@/api/errors';
import { Button, IconButton, ProgressBar, Text } from '@/components/common';
import type { usePictureUploads } from '@/hooks/usePictureUploads';

/** The pictures on their way to the server, and those that did not get there. */
export function PictureUploads({ uploads, retry, drop }: ReturnType<typeof usePictureUploads>) {
  return uploads.map(({ file, fraction, error }) => (
    <View
      key={file.uri}
      className={`flex-row items-center gap-3 rounded-card p-2.5 ${error ? 'bg-badSoft' : 'bg-tint'}`}
    >
      <Image source={{ uri: file.uri }} aria-hidden className="h-12 w-12 rounded-field bg-card" />
      {error ? (
        <>
          <Text role="alert" variant="captionMedium" color="bad" className="flex-1">
            {messageOf(error)}
          </Text>
          {!isRefusal(error) && <Button small kind="plain" label="Retry" onPress={() => retry(file)} />}
          <IconButton
            icon="close"
            label="Discard picture"
            ground="none"
            color="bad"
            className="-mx-2"
            onPress={() => drop(file)}
          />
        </>
      ) : (
        <View className="flex-1 gap-1.5 pr-2">
          <Text variant="captionMedium">Uploading</Text>
          <ProgressBar fraction={fraction} label="Picture upload" />
        </View>
      )}
    </View>
  ));
}
