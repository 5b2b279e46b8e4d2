import type { Endpoint } from '@reencuentro/contracts/endpoint';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryView } from '@/components/ui/QueryView';
import { useEntityQuery } from '@/hooks/useQuery';
import type { Entity, EntityType } from '@/store/cache';

interface EntityFormScreenProps<E extends Entity> {
  title: string;
  entityType: EntityType<E>;
  endpoint: Endpoint & { response: z.ZodType<NoInfer<E>> };
  /** The entity to edit; without it the form creates one. */
  id: string | undefined;
  isWide?: boolean;
  children: (entity?: E) => ReactNode;
}

/** The screen of a form that creates or edits; it renders the form once the entity has loaded. */
export function EntityFormScreen<E extends Entity>({
  entityType,
  endpoint,
  id,
  children,
  ...screenProps
}: EntityFormScreenProps<E>) {
  const query = useEntityQuery(entityType, endpoint, id ?? '', { isEnabled: Boolean(id) });
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        {id ? <QueryView query={query}>{children}</QueryView> : children()}
      </ScrollContent>
    </Screen>
  );
}
