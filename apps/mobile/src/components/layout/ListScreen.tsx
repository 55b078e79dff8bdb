import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, Loaded, type Loadable } from '@/components/common';
import { Page, useFootroom } from './Page';
import { usePullToRefresh } from './usePullToRefresh';

interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'ItemSeparatorComponent'
> {
  query: Loadable<unknown> & Partial<Paging>;
  /** The rows to draw; undefined until there are any to show. */
  items: readonly Item[] | undefined;
  /** What scrolls away above the rows, in a column 16 apart. */
  top?: ReactNode;
  empty: ReactNode;
}

/** A list of any length that fills a `Page`, with its loading, empty and error states and its paging. */
export function List<Item>({ query, items, top, empty, ...list }: ListProps<Item>) {
  const { hasNextPage, isFetching, fetchNextPage, error, refetch } = query;
  return (
    <FlashList
      data={items}
      ListHeaderComponent={top ? <View className="gap-4 pb-4">{top}</View> : undefined}
      ListEmptyComponent={<Loaded query={{ data: items, error, refetch }}>{() => empty}</Loaded>}
      ListFooterComponent={
        hasNextPage ? (
          <Button kind="plain" label="Show more" busy={isFetching} onPress={fetchNextPage} />
        ) : undefined
      }
      onEndReached={() => hasNextPage && !isFetching && !error && void fetchNextPage?.()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 24, paddingTop: 4, paddingBottom: useFootroom() }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      showsVerticalScrollIndicator={false}
      refreshControl={usePullToRefresh(refetch)}
      {...list}
    />
  );
}

export function ListScreen<Item>({ header, ...list }: ListProps<Item> & { header: ReactNode }) {
  return (
    <Page header={header}>
      <List {...list} />
    </Page>
  );
}

/** The space between cards in a list, as its `ItemSeparatorComponent`. */
export const CardGap = () => <View className="h-3" />;
