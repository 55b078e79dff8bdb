import type { Picture } from '@roomtone/core';
import { Image } from 'react-native';

interface WidePictureProps {
  picture: Picture;
  label: string;
  /** Shows all of it, as a diagram needs, instead of filling the frame. */
  uncropped?: boolean;
}

export function WidePicture({ picture, label, uncropped }: WidePictureProps) {
  return (
    <Image
      accessible
      source={{ uri: picture.url }}
      aria-label={label}
      role="img"
      resizeMode={uncropped ? 'contain' : 'cover'}
      className={`w-full rounded-card ${uncropped ? 'bg-white' : 'bg-tint'}`}
      style={{ aspectRatio: uncropped ? 4 / 3 : 16 / 9 }}
    />
  );
}
