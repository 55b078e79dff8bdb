import { useNavigation } from '@react-navigation/native';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/common';

interface BackHeaderProps {
  title?: string;
  /** For a screen that slid up from below. */
  down?: boolean;
  /** At most two icon buttons. */
  children?: ReactNode;
}

export function BackHeader({ title, down, children }: BackHeaderProps) {
  const navigation = useNavigation();
  const side = Children.toArray(children).length > 1 ? 'min-w-24' : 'min-w-11';
  return (
    <View className="flex-row items-center gap-2">
      <View className={side}>
        <IconButton
          icon={down ? 'chevron-down' : 'chevron-back'}
          label="Back"
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        role={title ? 'heading' : undefined}
        variant="strong"
        numberOfLines={1}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className={`flex-row justify-end gap-2 ${side}`}>{children}</View>
    </View>
  );
}
