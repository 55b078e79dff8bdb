import { View } from 'react-native';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

export type MenuItem = Pick<RowProps, 'title' | 'caption' | 'icon' | 'danger' | 'disabled'> & {
  onPress: () => unknown;
};

/** A sheet of actions; picking one closes it. Items that are `false` are left out. */
export function MenuSheet({
  items,
  ...sheet
}: Omit<SheetProps, 'children'> & { items: (MenuItem | false | null | undefined)[] }) {
  function pick(item: MenuItem) {
    sheet.onClose();
    return item.onPress();
  }

  return (
    <Sheet {...sheet}>
      <View className="-my-2">
        {items.map((item) => item && <Row key={item.title} {...item} onPress={() => pick(item)} />)}
      </View>
    </Sheet>
  );
}
