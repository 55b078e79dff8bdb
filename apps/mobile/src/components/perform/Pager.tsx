import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';

interface PagerProps<Item> {
  items: Item[];
  index: number;
  keyOf: (item: Item) => string;
  onTurnTo: (item: Item) => void;
  renderPage: (item: Item) => ReactNode;
}

/** Pages to swipe through. Only the one in view and its neighbours are drawn. */
export function Pager<Item>({ items, index, keyOf, onTurnTo, renderPage }: PagerProps<Item>) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const inView = useRef(index);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  // A turn that no swipe made, such as a button's.
  useEffect(() => {
    if (inView.current === index) return;
    inView.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  function follow({ contentOffset, contentSize }: NativeScrollEvent) {
    const page = Math.round((contentOffset.x / contentSize.width) * items.length);
    const item = items[page];
    if (item === undefined || page === inView.current) return;
    inView.current = page;
    onTurnTo(item);
  }

  return (
    <View className="flex-1" onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <ScrollView
          key={width}
          ref={scroller}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={(event) => follow(event.nativeEvent)}
          onContentSizeChange={() => scroller.current?.scrollTo({ x: index * width, animated: false })}
        >
          {items.map((item, page) => (
            <View key={keyOf(item)} style={{ width, height }}>
              {Math.abs(page - index) <= 1 && renderPage(item)}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
