import type { PropsWithChildren } from 'react';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import type { PagedListState } from '@/hooks/usePagedList';
import { type Entity, useEntity } from '@/store/cache';

interface SectionItemProps<Item extends Entity> extends PropsWithChildren {
  list: PagedListState<Item>;
  item: Item;
  index: number;
  getTitle: (item: Item) => string;
}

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
        <SectionTitle title={title} marginTop={6} />
      )}
      {children}
    </Column>
  );
}
