import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import type { VirtualListProps } from './virtual-list-props';

export function VirtualList({ ref, ...props }: VirtualListProps) {
  return (
    <FlashList
      {...props}
      ref={ref as Ref<FlashListRef<string>>}
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={600}
    />
  );
}
