import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './TextField';

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}) {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-button border border-hairline bg-card pl-3.5">
      <Icon name="search-outline" size={20} color="muted" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={120}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          ground="none"
          color="muted"
          iconSize={18}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}
