import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface VirtualListHandle {
  scrollToEnd(): void;
  scrollToOffset(position: { offset: number }): void;
}

/** The props that FlashList and FlatList have in common, for a list of ids. */
export interface VirtualListProps extends Omit<
  ScrollViewProps,
  'style' | 'maintainVisibleContentPosition'
> {
  ref: Ref<VirtualListHandle>;
  data: string[];
  numColumns: number;
  keyExtractor: (id: string) => string;
  renderItem: (info: { item: string; index: number }) => ReactElement;
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement | null;
  ListFooterComponent: ReactElement | null;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  /** Must keep its identity between renders. */
  onViewableItemsChanged?: (info: {
    viewableItems: { item: string; index: number | null }[];
  }) => void;
}
