import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/layout';
import { ListCell } from '@/components/ui/list-cell';
import { QueryFallback } from '@/components/ui/query-view';
import { CardsSkeleton, RowsSkeleton } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { createStylesHook } from '@/hooks/use-theme';

const CELL_ENTRANCE = FadeIn.duration(150);

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** `cards` spaces the items apart; `rows` joins them in one card, like a RowGroup. */
  layout?: 'cards' | 'rows';
  /** With `rows`: consecutive items with the same title share a card under it. */
  renderGroupTitle?: (item: Item) => ReactNode;
  getGroupKey?: (item: Item) => string;
  header?: ReactElement;
  skeleton?: ReactElement;
  /** Replaces `query`'s refetch on a pull or a retry, for a screen that shows other data too. */
  onRefresh?: () => Promise<unknown>;
};

/** An infinite list with its loading, empty, error and offline states and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  layout = 'cards',
  renderGroupTitle,
  getGroupKey = () => '',
  header,
  skeleton = layout === 'cards' ? <CardsSkeleton /> : <RowsSkeleton />,
  onRefresh = query.refetch,
}: PagedListProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  const items = query.data ?? [];
  const isEmpty = items.length === 0;
  const status = { error: query.error, isPaused: query.isPaused, refetch: onRefresh };
  const fallback = <QueryFallback query={status} skeleton={skeleton} />;

  // Cells under `display: none` measure 0, which can round FlashList's average cell height below 0.
  // An emptied list then never renders a cell again, so discard the average before the next items.
  useEffect(() => {
    if (isEmpty) listRef.current?.clearLayoutCacheOnUpdate();
  }, [isEmpty]);

  function renderGroupedRow(item: Item, index: number) {
    const isInGroup = (neighbor?: Item) => neighbor && getGroupKey(neighbor) === getGroupKey(item);
    const isFirst = !isInGroup(items[index - 1]);
    const isLast = !isInGroup(items[index + 1]);
    return (
      <View>
        {isFirst && renderGroupTitle && (
          <View style={styles.groupTitle}>{renderGroupTitle(item)}</View>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {renderItem(item)}
          {!isLast && <Divider />}
        </View>
      </View>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...refreshProps}
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      // FlashList reuses a cell for other items, so an item's component keeps no state of its own.
      renderItem={({ item, index }) => (
        <Animated.View entering={CELL_ENTRANCE} style={layout === 'cards' && styles.card}>
          {layout === 'rows' ? renderGroupedRow(item, index) : renderItem(item)}
        </Animated.View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={query.data ? empty : fallback}
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      onEndReached={loadNextPage}
      // New items belong in view at the top, not above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (query.isFetching) return <Spinner style={styles.spinner} />;
  return (
    <Button
      variant="plain"
      requiresNetwork
      label={t(query.isFetchNextPageError ? 'common.actions.retry' : 'common.actions.showMore')}
      onPress={query.fetchNextPage}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
    header: { gap: SPACING.md, paddingBottom: SPACING.md },
    card: { paddingBottom: SPACING.md },
    groupTitle: { paddingBottom: SPACING.sm },
    row: {
      paddingHorizontal: SPACING.lg,
      borderStartWidth: SIZES.border,
      borderEndWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: SIZES.border,
      borderTopStartRadius: RADIUS.card,
      borderTopEndRadius: RADIUS.card,
    },
    lastRow: {
      marginBottom: SPACING.lg,
      borderBottomWidth: SIZES.border,
      borderBottomStartRadius: RADIUS.card,
      borderBottomEndRadius: RADIUS.card,
    },
    spinner: { height: SIZES.button },
  }),
);
