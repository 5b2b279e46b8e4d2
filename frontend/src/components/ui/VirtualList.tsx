import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

import { KeyboardAwareScrollView } from '@/components/layout/keyboard';

import type { VirtualListProps } from './virtual-list-props';

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} />;
}

export function VirtualList({ ref, ...props }: VirtualListProps) {
  return (
    <FlashList
      {...props}
      ref={ref as Ref<FlashListRef<string>>}
      renderScrollComponent={renderScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={600}
    />
  );
}
