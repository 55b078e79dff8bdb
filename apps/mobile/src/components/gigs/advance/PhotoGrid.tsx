import type { Picture } from '@roomtone/core';
import { Image, View } from 'react-native';
import { Pill, Touchable } from '@/components/common';

/** The main photo across the page, and the rest two abreast. */
export function PhotoGrid({ photos, onPress }: { photos: Picture[]; onPress: (photo: Picture) => unknown }) {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={index ? `Photo ${index + 1}` : 'Main photo'}
          onPress={() => onPress(photo)}
          className={`p-1.5 ${index ? 'w-1/2' : 'w-full'}`}
        >
          <Image
            aria-hidden
            source={{ uri: index ? photo.thumbnailUrl : photo.url }}
            className="w-full rounded-card bg-tint"
            style={{ aspectRatio: 4 / 3 }}
          />
          {index === 0 && (
            <View className="absolute left-4 top-4">
              <Pill icon="star" label="Main photo" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}
