import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SortableList } from '@/components/common/SortableList';

test('a screen reader moves a row without dragging, and not past the ends', async () => {
  const onReorder = jest.fn();
  await render(
    <SortableList
      items={['A', 'B', 'C']}
      keyOf={String}
      nameOf={String}
      onReorder={onReorder}
      renderItem={(_item, _index, handle) => handle}
    />,
    { wrapper: GestureHandlerRootView },
  );
  for (const actionName of ['moveUp', 'moveDown'])
    await fireEvent(screen.getByLabelText('Reorder A'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

  expect(onReorder.mock.calls).toEqual([[['B', 'A', 'C']]]);
});
