import { View } from 'react-native';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'caption' | 'icon' | 'disabled'> {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const track = (
    <View className={`h-7 w-12 p-1 rounded-full ${on ? 'items-end bg-primary' : 'items-start bg-outline'}`}>
      <View className="h-5 w-5 rounded-full bg-card" />
    </View>
  );
  return <Row role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={track} {...row} />;
}
