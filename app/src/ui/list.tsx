import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PagedQuery } from '../api/paging';
import { QueryContent } from './query-content';
import { ErrorState } from './states';
import { SPACING, useColors } from './theme';

interface ListContentProps<Item> {
  getKey: (item: Item, index: number) => string;
  /** `previousItem` lets a row decide whether it starts a section. Rows are recycled, so they must hold no state. */
  renderItem: (item: Item, position: { index: number; previousItem: Item | undefined }) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

interface ListProps<Item>
  extends ListContentProps<Item>, Pick<FlashListProps<Item>, 'stickyHeaderIndices' | 'getItemType' | 'onEndReached'> {
  items: Item[];
  footer?: ReactElement;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list. Never nest it in a ScrollView: pass the content above it as `header`. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  onRefresh,
  ...flashListProps
}: ListProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshItems(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      {...flashListProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, { index, previousItem: items[index - 1] })}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refreshItems}
      // The default would hold the old first row in place and hide a newly published one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

interface PagedListProps<Item> extends ListContentProps<Item> {
  query: PagedQuery<Item>;
  /** Omits the items of a public list that this user should not see, such as those of a blocked author. */
  filterItem?: (item: Item) => boolean;
  /** Refreshes related data along with the list. */
  onRefresh?: () => Promise<unknown>;
}

/** A list that loads a cursor-paginated query, with its skeleton, error and empty states. */
export function PagedList<Item>({
  query,
  filterItem = () => true,
  onRefresh,
  emptyState,
  ...props
}: PagedListProps<Item>): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();

  function loadNextPage(): void {
    // A covered screen's list can have no height, which counts as having reached its end.
    if (!navigation.isFocused()) return;
    // FlashList reports the end again after every render, so a failed page would be requested in an endless loop.
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | undefined {
    if (query.isFetchingNextPage) return <ActivityIndicator color={colors.accent} style={styles.spinner} />;
    return query.isFetchNextPageError ? (
      <ErrorState error={query.error} onRetry={() => query.fetchNextPage()} />
    ) : undefined;
  }

  return (
    <List
      {...props}
      items={query.data?.pages.flatMap((page) => page.items).filter(filterItem) ?? []}
      emptyState={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      footer={renderFooter()}
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  spinner: { padding: SPACING.lg },
});
