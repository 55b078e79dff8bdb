import type { Picture } from '@roomtone/core';
import { View } from 'react-native';
import { Button, FieldFrame, Icon, Text, Touchable, type FieldFrameProps } from '@/components/common';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePictureUploads } from '@/hooks/usePictureUploads';
import { PictureUploads } from './PictureUploads';
import { WidePicture } from './WidePicture';

interface PhotoFieldProps extends FieldFrameProps {
  /** The band or venue whose picture it is. */
  workspaceId: string;
  value: Picture | null;
  onChange: (picture: Picture | null) => unknown;
  uncropped?: boolean;
}

/** One picture. It is uploaded as soon as it is picked. */
export function PhotoField({ workspaceId, value, onChange, uncropped, ...frame }: PhotoFieldProps) {
  const sending = usePictureUploads(workspaceId, onChange);
  const isSending = sending.uploads.length > 0;
  const name = frame.label.toLowerCase();
  const pick = () => sending.pick(1);
  useLeaveGuard(isSending);

  return (
    <FieldFrame {...frame}>
      {isSending ? (
        <PictureUploads {...sending} />
      ) : value ? (
        <View className="gap-3">
          <WidePicture picture={value} label={frame.label} uncropped={uncropped} />
          <View className="flex-row gap-3">
            <Button
              kind="soft"
              label="Replace"
              aria-label={`Replace ${name}`}
              className="flex-1"
              onPress={pick}
            />
            <Button
              kind="danger"
              label="Remove"
              aria-label={`Remove ${name}`}
              className="flex-1"
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      ) : (
        <Touchable
          aria-label={`Add ${name}`}
          onPress={pick}
          className="items-center gap-2 rounded-card border border-dashed border-primary bg-tint py-9"
        >
          <Icon name="image-outline" size={30} />
          <Text variant="strong" color="primary">
            Add {name}
          </Text>
        </Touchable>
      )}
    </FieldFrame>
  );
}
