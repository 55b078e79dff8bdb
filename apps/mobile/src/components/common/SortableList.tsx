import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext, type SortableGridProps } from 'react-native-sortables';

interface SortableListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** What a screen reader calls the row. */
  nameOf: (item: Item) => string;
  /** Called once for each drop that changes the order. */
  onReorder: (items: Item[]) => unknown;
  /** A row is dragged by its `handle`. One that leaves the handle out only makes way for others. */
  renderItem: (item: Item, index: number, handle: ReactElement) => ReactNode;
  gap?: number;
  /** The scroll view around the list, which then follows a row that is dragged to its edge. */
  scrollRef?: SortableGridProps<Item>['scrollableRef'];
  /** How much of that scroll view's foot is covered. */
  footroom?: number;
}

const EDGE = 72;
const MOVES = [
  { name: 'moveUp', label: 'Move up', by: -1, side: 'above' },
  { name: 'moveDown', label: 'Move down', by: 1, side: 'below' },
];
type Move = (typeof MOVES)[number];

function Handle({ name, onMove }: { name: string; onMove: (move: Move) => void }) {
  const bar = <View className="h-0.5 w-4 rounded-full bg-muted" />;
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${name}`}
        accessibilityActions={MOVES.map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          MOVES.filter((move) => move.name === nativeEvent.actionName).forEach(onMove)
        }
        className="h-12 w-11 items-center justify-center gap-1"
      >
        {bar}
        {bar}
      </View>
    </Sortable.Handle>
  );
}

/** Tips a row a little while it is held. */
function Lift({ children }: { children: ReactNode }) {
  const { activationAnimationProgress: lifted } = useItemContext();
  const tilt = useAnimatedStyle(() => ({ transform: [{ rotate: `${-lifted.get()}deg` }] }));
  return <Animated.View style={tilt}>{children}</Animated.View>;
}

/** A column of rows to put in order, by dragging or with a screen reader's actions. */
export function SortableList<Item>({
  items,
  keyOf,
  nameOf,
  onReorder,
  renderItem,
  gap = 8,
  scrollRef,
  footroom = 0,
}: SortableListProps<Item>) {
  function swap(item: Item, index: number, { by, side }: Move) {
    const neighbour = items[index + by];
    if (neighbour === undefined) return;
    onReorder(Object.assign([...items], { [index]: neighbour, [index + by]: item }));
    AccessibilityInfo.announceForAccessibility(`Moved ${side} ${nameOf(neighbour)}`);
  }

  return (
    <Sortable.Grid
      customHandle
      data={items}
      keyExtractor={keyOf}
      rowGap={gap}
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      inactiveItemOpacity={1}
      scrollableRef={scrollRef}
      autoScrollActivationOffset={[EDGE, EDGE + footroom]}
      autoScrollMaxOverscroll={[EDGE, EDGE + footroom]}
      autoScrollMaxVelocity={2000}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onReorder(data);
      }}
      renderItem={({ item, index }) => (
        <Lift>
          {renderItem(item, index, <Handle name={nameOf(item)} onMove={(move) => swap(item, index, move)} />)}
        </Lift>
      )}
    />
  );
}
