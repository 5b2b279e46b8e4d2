import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import type { PagedListState } from '@/hooks/usePagedList';
import { type Entity, useEntity } from '@/store/cache';

interface SectionItemProps<Item extends Entity> extends PropsWithChildren {
  list: PagedListState<Item>;
  item: Item;
  index: number;
  getTitle: (item: Item) => string;
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: metrics.cardPadding, paddingTop: 6 },
});

/** An item of a `PagedList`, under a heading when its title differs from the previous item's. */
export function SectionItem<Item extends Entity>({
  list,
  item,
  index,
  getTitle,
  children,
}: SectionItemProps<Item>) {
  const previousItem = useEntity(list.entityType, list.ids?.[index - 1] ?? '');
  const title = getTitle(item);
  return (
    <Column gap={10}>
      {title !== (previousItem && getTitle(previousItem)) && (
        <Text
          role="heading"
          aria-level={2}
          variant="subtitle"
          weight="semibold"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}
