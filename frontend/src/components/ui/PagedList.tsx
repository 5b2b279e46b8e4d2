import {
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@/constants/theme';
import { useScreenLayout } from '@/contexts/screen-layout';
import type { PagedListState } from '@/hooks/usePagedList';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useTabReselect } from '@/navigation/useTabReselect';
import { type Entity, type EntityType, useEntity } from '@/store/cache';
import { useIsOffline } from '@/store/connectivity';

import { Button } from './Button';
import { EmptyState, type EmptyStateProps, ErrorState } from './EmptyState';
import { SkeletonCards } from './Skeleton';
import type { VirtualListHandle, VirtualListProps } from './virtual-list-props';
import { VirtualList } from './VirtualList';

export interface PagedListHandle {
  scrollToEnd: () => void;
}

interface PagedListProps<Item extends Entity> extends Pick<
  VirtualListProps,
  'onViewableItemsChanged'
> {
  list: PagedListState<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: EmptyStateProps;
  /** Scrolls with the list. */
  header?: ReactNode;
  columnCount?: number;
  gap?: number;
  /** Shows the previous items while a changed input loads, so that search results do not flicker. */
  keepsPreviousItems?: boolean;
  ref?: Ref<PagedListHandle>;
}

interface EntityCellProps<Item extends Entity> extends Pick<PagedListProps<Item>, 'renderItem'> {
  entityType: EntityType<Item>;
  id: string;
  index: number;
}

// Each cell subscribes to its own entity, so that a change re-renders one cell.
function EntityCell<Item extends Entity>({
  entityType,
  id,
  index,
  renderItem,
}: EntityCellProps<Item>) {
  const item = useEntity(entityType, id);
  return item && renderItem(item, index);
}
const MemoizedEntityCell = memo(EntityCell) as typeof EntityCell;

function getCellPadding(index: number, columnCount: number, gap: number) {
  const columnIndex = index % columnCount;
  return {
    paddingBottom: gap,
    paddingLeft: (gap * columnIndex) / columnCount,
    paddingRight: (gap * (columnCount - 1 - columnIndex)) / columnCount,
  };
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: metrics.contentTopPadding, paddingBottom: 14 },
  gridCell: { flexGrow: 1 },
  emptyHeader: { paddingBottom: 0 },
});

/** A screen's virtualized list, with its loading, empty, error and offline states. */
export function PagedList<Item extends Entity>({
  list,
  renderItem,
  emptyState,
  header,
  columnCount = 1,
  gap = metrics.cardGap,
  keepsPreviousItems,
  onViewableItemsChanged,
  ref,
}: PagedListProps<Item>) {
  const { scrollProps } = useScreenLayout();
  const isOffline = useIsOffline();
  const listRef = useRef<VirtualListHandle>(null);
  const { refreshControl, refreshScreen } = useRefreshControl(list.refetch);

  const [previousIds, setPreviousIds] = useState(list.ids);
  if (list.ids && list.ids !== previousIds) setPreviousIds(list.ids);
  const ids = list.ids ?? (keepsPreviousItems && !list.error ? previousIds : undefined);

  // The end may be reached during a reload or while offline; the next page then loads afterwards.
  const [lastReachedId, setLastReachedId] = useState<string>();
  const isAtEnd = lastReachedId !== undefined && lastReachedId === list.ids?.at(-1);
  const canLoadMore =
    isAtEnd && list.hasMore && !isOffline && (!list.isFetching || Boolean(list.error));
  const loadNextPage = useEffectEvent(() => void list.loadMore());
  useEffect(() => {
    if (canLoadMore) loadNextPage();
  }, [canLoadMore]);

  useImperativeHandle(ref, () => ({ scrollToEnd: () => listRef.current?.scrollToEnd() }));
  useTabReselect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
    refreshScreen();
  });

  function renderPlaceholder() {
    if (ids) return list.hasMore ? null : <EmptyState {...emptyState} />;
    return list.error ? (
      <ErrorState error={list.error} onRetry={list.refetch} />
    ) : (
      <SkeletonCards />
    );
  }

  return (
    <VirtualList
      {...scrollProps}
      ref={listRef}
      data={ids ?? []}
      numColumns={columnCount}
      keyExtractor={(id) => id}
      renderItem={({ item: id, index }) => (
        <View style={[columnCount > 1 && styles.gridCell, getCellPadding(index, columnCount, gap)]}>
          {/* The key keeps one item's state, such as an open menu, out of a recycled cell. */}
          <MemoizedEntityCell
            key={id}
            entityType={list.entityType}
            id={id}
            index={index}
            renderItem={renderItem}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={[styles.header, !header && styles.emptyHeader]}>{header}</View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        list.hasMore ? (
          <Button
            label="Cargar más"
            variant="link"
            isBusy={list.isFetching}
            requiresNetwork
            onPress={list.loadMore}
          />
        ) : null
      }
      onEndReached={() => setLastReachedId(list.ids?.at(-1))}
      onEndReachedThreshold={1}
      onViewableItemsChanged={onViewableItemsChanged}
      refreshControl={refreshControl}
    />
  );
}
