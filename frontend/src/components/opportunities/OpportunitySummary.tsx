import type { Opportunity } from '@reencuentro/contracts/opportunities';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/theme';
import { formatDate } from '@/utils/dates';

import { opportunityTypes } from './opportunity-types';

const useStyles = createStyles((colors) => ({
  icon: { padding: 12, borderRadius: 14, backgroundColor: colors.primaryContainer },
}));

/** What the list's card and the detail screen both show. */
export function OpportunitySummary({
  opportunity,
  isDetail,
}: {
  opportunity: Opportunity;
  isDetail?: boolean;
}) {
  const { type, title, organization, city, expiresAt, isExpired, isOfficial } = opportunity;
  return (
    <>
      <Row gap={12} align="flex-start">
        <View style={useStyles().icon}>
          <Icon name={opportunityTypes[type].icon} color="primaryText" />
        </View>
        <Column isFlexible gap={2}>
          {isDetail ? (
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
          ) : (
            <Text variant="subtitle" weight="semibold">
              {title}
            </Text>
          )}
          <Text color="secondaryText">{organization}</Text>
        </Column>
      </Row>
      {(isOfficial || isExpired) && (
        <Row canWrap>
          {isOfficial && <Chip tone="positive" icon="verified" label="Oficial" />}
          {isExpired && <Chip tone="warning" icon="clock" label="Vencida: solo tú la ves" />}
        </Row>
      )}
      <LabeledValues
        columnCount={3}
        entries={{
          Ciudad: city,
          [isExpired ? 'Venció el' : 'Vigente hasta el']: formatDate(expiresAt),
        }}
      />
    </>
  );
}
