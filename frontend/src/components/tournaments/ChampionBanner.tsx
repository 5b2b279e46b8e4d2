import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

const useStyles = createStyles((colors) => ({
  banner: {
    padding: metrics.cardPadding,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.primary,
    boxShadow: metrics.shadow,
  },
}));

export function ChampionBanner({ teamName }: { teamName: string }) {
  return (
    <Row role="region" aria-label="Campeón" gap={16} style={useStyles().banner}>
      <Icon name="trophy" size={34} color="onPrimary" />
      <Column isFlexible>
        <Text variant="caption" weight="medium" color="onPrimary">
          Campeón
        </Text>
        <Text variant="heading" color="onPrimary">
          {teamName}
        </Text>
      </Column>
    </Row>
  );
}
