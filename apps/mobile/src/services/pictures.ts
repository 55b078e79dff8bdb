import { MAX_PICTURE_BYTES, PICTURE_TOO_LARGE, type Picture } from '@roomtone/core';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { ApiError } from '@/api/errors';
import { uploadFile } from '@/api/uploadFile';

export type PickedPicture = Pick<ImagePickerAsset, 'uri' | 'mimeType' | 'fileSize'>;

/** Opens the system's photo picker, which needs no permission. Cancelling gives none. */
export async function pickPictures(most: number): Promise<PickedPicture[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    // The server cannot decode HEIC. iOS hands over a JPEG in this mode, and Android at any quality below 1.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.9,
  });
  return assets?.slice(0, most) ?? [];
}

export async function uploadPicture(
  workspaceId: string,
  { uri, mimeType, fileSize }: PickedPicture,
  onProgress: (fraction: number) => void,
): Promise<Picture> {
  // The server could say so only after the whole file had been sent.
  if (fileSize && fileSize > MAX_PICTURE_BYTES) throw new ApiError(PICTURE_TOO_LARGE, 413);
  return uploadFile('/media', {
    uri,
    mimeType: mimeType ?? 'image/jpeg',
    fields: { workspaceId },
    onProgress,
  });
}
