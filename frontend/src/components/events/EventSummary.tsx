import { countFreeSeats, type SchoolEvent } from '@reencuentro/contracts/events';

import { MediaImage } from '@/components/media/MediaImage';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const useStyles = createStyles((colors) => ({
  cover: {
    aspectRatio: metrics.coverAspectRatio,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.chipBackground,
  },
  dateBadge: {
    minWidth: 54,
    padding: 6,
    borderRadius: 16,
    backgroundColor: colors.primaryContainer,
  },
}));

/** The cover, day and title at the top of an event's card. */
export function EventSummary({ event, isDetail }: { event: SchoolEvent; isDetail?: boolean }) {
  const styles = useStyles();
  return (
    <>
      {event.cover && <MediaImage media={event.cover} size="feed" style={styles.cover} />}
      <Row gap={12}>
        <Column aria-hidden align="center" style={styles.dateBadge}>
          <Text variant="heading" color="primaryText">
            {formatDate(event.startsAt, 'd')}
          </Text>
          <Text variant="caption" weight="medium" color="primaryText">
            {formatDate(event.startsAt, 'MMM')}
          </Text>
        </Column>
        <Column isFlexible>
          {isDetail ? (
            <Text variant="heading" role="heading" aria-level={2}>
              {event.title}
            </Text>
          ) : (
            <Text variant="subtitle" weight="semibold" numberOfLines={3}>
              {event.title}
            </Text>
          )}
          <Text variant="caption" color="secondaryText">
            {event.goingCount > 0
              ? formatCount(event.goingCount, 'persona confirmada', 'personas confirmadas')
              : 'Sin confirmaciones'}
          </Text>
        </Column>
      </Row>
    </>
  );
}

function getAvailability(event: SchoolEvent): ChipProps {
  if (event.isCancelled) return { label: 'Cancelado', tone: 'danger', icon: 'circle-slash' };
  if (event.isPast) return { label: 'Finalizado' };
  const freeSeatCount = countFreeSeats(event);
  if (freeSeatCount === null) return { label: 'Sin límite de lugares' };
  if (freeSeatCount === 0) return { label: 'Sin lugares', tone: 'warning' };
  return { label: formatCount(freeSeatCount, 'lugar libre', 'lugares libres') };
}

export function AvailabilityChip({ event }: { event: SchoolEvent }) {
  return <Chip {...getAvailability(event)} />;
}
