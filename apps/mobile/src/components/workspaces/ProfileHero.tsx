import { View } from 'react-native';
import { Avatar, Hero, Text } from '@/components/common';

/** Leads the screen of a person, a band or a venue. */
export function ProfileHero({ id, name, caption }: { id: string; name: string; caption: string }) {
  return (
    <Hero className="flex-row items-center gap-4">
      <View className="rounded-full border-2 border-white">
        <Avatar id={id} name={name} size={56} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading" color="white" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color="whiteMuted" numberOfLines={2}>
          {caption}
        </Text>
      </View>
    </Hero>
  );
}
