import { View } from 'react-native';
import { Hero, Icon, Text, Touchable } from '@/components/common';

export function DirectoryHero({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="Find a venue" onPress={onPress}>
      <Hero className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading" color="white">
            Find a venue
          </Text>
          <Text color="whiteMuted">and request a date</Text>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-button bg-white">
          <Icon name="search" color="brand" />
        </View>
      </Hero>
    </Touchable>
  );
}
