import { useNavigation } from '@react-navigation/native';
import { truncateText } from '@reencuentro/contracts/text';

import type { ChipProps } from '@/components/ui/Chip';
import { getEntity, useCacheStore } from '@/store/cache';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { useEventList } from './useEventList';

const MAX_TITLE_LENGTH = 24;

/** The chip that opens the next event that is not cancelled, if there is one. */
export function useNextEventChip(): ChipProps | undefined {
  const navigation = useNavigation();
  const { entityType, ids } = useEventList('upcoming');
  const nextEvent = useCacheStore(() =>
    ids
      ?.map((id) => getEntity(entityType, id))
      .find((event) => event && !event.isCancelled && !event.isPast),
  );
  if (!nextEvent) return undefined;
  return {
    label: joinDetails(
      truncateText(nextEvent.title, MAX_TITLE_LENGTH),
      formatDate(nextEvent.startsAt, 'd MMM'),
    ),
    tone: 'raised',
    onPress: () => navigation.navigate('Event', { id: nextEvent.id }),
  };
}
