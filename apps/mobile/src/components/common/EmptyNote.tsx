import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const BAR_HEIGHTS = [10, 22, 14, 36, 24, 48];

const Bars = ({ heights }: { heights: number[] }) =>
  heights.map((height) => (
    <View key={height} className="mb-1.5 w-1.5 rounded-full bg-wave" style={{ height }} />
  ));

/** The mark's doorway with an icon in it, and sound spilling out to both sides. */
function Doorway({ icon }: { icon: IconName }) {
  return (
    <View aria-hidden className="mb-3">
      <View className="flex-row items-end gap-1 px-2">
        <Bars heights={BAR_HEIGHTS} />
        <View className="mx-1 rounded-t-[48px] bg-accent px-2 pt-2">
          <Gradient className="h-24 w-20 items-center justify-center rounded-t-[40px] pt-2">
            <Icon name={icon} size={34} color="white" />
          </Gradient>
        </View>
        <Bars heights={[...BAR_HEIGHTS].reverse()} />
      </View>
      <View className="h-1 rounded-full bg-wave" />
    </View>
  );
}

export interface EmptyNoteProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
}

/** Stands where there is nothing yet, and says what to do about it. */
export function EmptyNote({ icon, title, message, action }: EmptyNoteProps) {
  return (
    <View className="items-center gap-1.5 py-7">
      <Doorway icon={icon} />
      <Text role="heading" variant="subheading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-72 text-center">
        {message}
      </Text>
      {action && <Button className="mt-3 min-w-44" {...action} />}
    </View>
  );
}
