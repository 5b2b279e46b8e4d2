import { eventEndpoints, type EventPeriod, type SchoolEvent } from '@reencuentro/contracts/events';

import { type PagedListState, usePagedList } from '@/hooks/usePagedList';
import { eventEntity } from '@/store/events';

export function useEventList(period: EventPeriod): PagedListState<SchoolEvent> {
  return usePagedList(
    eventEntity,
    eventEndpoints.listEvents,
    { query: { period } },
    { isPersistent: true },
  );
}
