import { useIsFocused } from '@react-navigation/native';
import { Activity, type Ref } from 'react';
import { FlatList, View } from 'react-native';

import type { VirtualListProps } from './virtual-list-props';

/** FlashList's recycled cells are out of document order, which scrambles a browser's focus order. */
export function VirtualList({ ref, renderItem, numColumns, ...props }: VirtualListProps) {
  // On a covered screen every cell measures zero, which would mount them all and load every page.
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlatList
        {...props}
        // FlatList cannot change its column count while mounted.
        key={numColumns}
        ref={ref as Ref<FlatList<string>>}
        numColumns={numColumns}
        renderItem={(info) => (
          <View style={{ width: `${100 / numColumns}%` }}>{renderItem(info)}</View>
        )}
        initialNumToRender={3}
        windowSize={5}
      />
    </Activity>
  );
}
