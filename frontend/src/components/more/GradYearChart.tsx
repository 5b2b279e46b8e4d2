import type { Overview } from '@reencuentro/contracts/admin-users';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/theme';
import { formatCount, formatNumber } from '@/utils/text';

const useStyles = createStyles((colors) => ({
  plot: { height: 130, borderBottomWidth: 1, borderColor: colors.secondaryText },
  bar: {
    width: '72%',
    maxWidth: 32,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primaryText,
  },
  tableCell: { minWidth: 80 },
}));

export function GradYearChart({ classes }: { classes: Overview['membersByGradYear'] }) {
  const styles = useStyles();
  const [showsTable, setShowsTable] = useState(false);
  const firstYear = classes[0]?.gradYear;
  const lastYear = classes.at(-1)?.gradYear;
  if (!firstYear || !lastYear) {
    return (
      <Text color="secondaryText">El gráfico aparecerá cuando apruebes la primera solicitud.</Text>
    );
  }

  const countsByYear = new Map(classes.map(({ gradYear, memberCount }) => [gradYear, memberCount]));
  const years = Array.from(
    { length: lastYear - firstYear + 1 },
    (_value, index) => firstYear + index,
  );
  const axisYears = [...new Set([firstYear, Math.round((firstYear + lastYear) / 2), lastYear])];
  const largestClass = classes.reduce((largest, other) =>
    other.memberCount > largest.memberCount ? other : largest,
  );

  return (
    <Column gap={6}>
      <Text variant="caption" color="secondaryText">
        {`La más numerosa es la de ${largestClass.gradYear}, con ${formatCount(largestClass.memberCount, 'miembro')}.`}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={`Gráfico de miembros por promoción, de ${firstYear} a ${lastYear}`}
        gap={0}
        align="stretch"
        style={styles.plot}
      >
        {years.map((year) => {
          const fraction = (countsByYear.get(year) ?? 0) / largestClass.memberCount;
          return (
            <Column key={year} isFlexible align="center" justify="flex-end">
              <View style={[styles.bar, { height: `${Math.ceil(fraction * 100)}%` }]} />
            </Column>
          );
        })}
      </Row>
      <Row aria-hidden justify={years.length > 3 ? 'space-between' : 'space-around'}>
        {axisYears.map((year) => (
          <Text key={year} variant="caption" color="secondaryText">
            {year}
          </Text>
        ))}
      </Row>
      <Button
        label={showsTable ? 'Ocultar las cifras' : 'Ver las cifras'}
        variant="link"
        size="small"
        onPress={() => setShowsTable(!showsTable)}
      />
      {showsTable && (
        <Row canWrap>
          {classes.map(({ gradYear, memberCount }) => (
            <Text key={gradYear} color="secondaryText" style={styles.tableCell}>
              {gradYear}: <Text weight="semibold">{formatNumber(memberCount)}</Text>
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}
