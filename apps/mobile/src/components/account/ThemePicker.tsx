import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '@/components/common';
import { useAppearanceStore } from '@/stores/appearanceStore';

const THEMES = [
  { theme: 'system', label: 'System', icon: 'phone-portrait' },
  { theme: 'light', label: 'Light', icon: 'sunny' },
  { theme: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function ThemePicker() {
  const current = useAppearanceStore((appearance) => appearance.theme);
  return (
    <Card className="gap-3 p-4">
      <Text variant="strong">Theme</Text>
      <View role="radiogroup" aria-label="Theme" className="flex-row gap-2">
        {THEMES.map(({ theme, label, icon }) => {
          const chosen = theme === current;
          const color = chosen ? 'primary' : 'muted';
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-checked={chosen}
              aria-label={label}
              onPress={() => useAppearanceStore.setState({ theme })}
              className={`flex-1 items-center gap-1 rounded-button border py-2.5 ${chosen ? 'border-accent bg-accent' : 'border-hairline'}`}
            >
              <Icon name={chosen ? icon : `${icon}-outline`} size={20} color={color} />
              <Text variant="label" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
