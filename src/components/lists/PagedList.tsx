import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import type { PagedListResult } from '../../hooks/usePagedList';
import { Column } from '../layout/Flex';
import { useColumnCount } from '../layout/paneContext';
import { useRefreshControl } from '../layout/useRefreshControl';
import { ReadFallback } from '../ReadFallback';
import { StateView } from '../StateView';
import { ListCell } from './ListCell';
import { ListScrollView } from './ListScrollView';
import { PageLoader } from './PageLoader';
import { MIN_ANCHORED_ITEM_COUNT, useAnchoredItems } from './useAnchoredItems';

/** A page loads when its end of the list is within this many viewport heights. */
const LOAD_THRESHOLD = 2;
const CELL_PADDING = spacing.md / 2;

interface PagedListProps<Item> {
  list: PagedListResult<Item>;
  /** Returns a `Card`. Rows are recycled, so it must keep no state of its own. */
  renderRow: (item: Item) => ReactElement;
  /** The list returns to its first row when this changes. With `search`, no rows means no results. */
  filter?: object & { search?: string };
  emptyState: ComponentProps<typeof StateView>;
  /** Scrolls with the rows. Put a search field above the list instead, in a `ListToolbar`. */
  header?: ReactNode;
  columnCount?: number;
  accessibilityLabel: string;
}

/** Every state of a `usePagedList` result. Its parent must give it a bounded height. */
export function PagedList<Item extends { id: string }>({
  list,
  renderRow,
  filter,
  emptyState,
  header,
  columnCount,
  accessibilityLabel,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paneColumnCount = useColumnCount();
  const refreshControl = useRefreshControl(list.refresh);
  const items = useAnchoredItems(list, columnCount ?? paneColumnCount);
  const { next, previous } = list;

  if (!items || (items.length === 0 && !next.hasMore)) {
    const noResults = filter?.search && {
      icon: SearchX,
      title: t('common.list.noResults', { search: filter.search }),
      advice: t('common.list.noResultsAdvice'),
    };
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.state}
      >
        {header}
        {items ? <StateView {...emptyState} {...noResults} /> : <ReadFallback read={list} />}
      </ScrollView>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        key={JSON.stringify(filter)}
        role="list"
        aria-label={accessibilityLabel}
        data={items}
        keyExtractor={(item) => item.id}
        CellRendererComponent={ListCell}
        renderScrollComponent={ListScrollView}
        renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
        numColumns={columnCount ?? paneColumnCount}
        onEndReached={() => next.hasMore && !next.hasFailed && next.loadPage()}
        onEndReachedThreshold={LOAD_THRESHOLD}
        onStartReached={() => previous.hasMore && !previous.hasFailed && previous.loadPage()}
        onStartReachedThreshold={LOAD_THRESHOLD}
        maintainVisibleContentPosition={{ disabled: items.length < MIN_ANCHORED_ITEM_COUNT }}
        ListHeaderComponent={header ? <Column style={styles.cell}>{header}</Column> : null}
        ListFooterComponent={
          <View style={[styles.cell, { paddingBottom: insets.bottom + spacing.xxl }]}>
            <PageLoader edge={next} />
          </View>
        }
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {previous.hasFailed && (
        <View style={styles.previousPageLoader}>
          <PageLoader edge={previous} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  state: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: CELL_PADDING },
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  // An overlay, because a list header that appears would shift the rows.
  previousPageLoader: {
    position: 'absolute',
    top: CELL_PADDING,
    left: spacing.lg,
    right: spacing.lg,
  },
});
