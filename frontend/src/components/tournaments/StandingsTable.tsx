import type { Standing } from '@reencuentro/contracts/tournaments';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text, type TextProps } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import { useScreenLayout } from '@/contexts/screen-layout';
import { createStyles } from '@/contexts/theme';

const columns = [
  { field: 'played', abbreviation: 'PJ', label: 'Partidos jugados' },
  { field: 'won', abbreviation: 'G', label: 'Ganados' },
  { field: 'drawn', abbreviation: 'E', label: 'Empatados' },
  { field: 'lost', abbreviation: 'P', label: 'Perdidos' },
  { field: 'goalsFor', abbreviation: 'GF', label: 'Goles a favor' },
  { field: 'goalsAgainst', abbreviation: 'GC', label: 'Goles en contra' },
  { field: 'points', abbreviation: 'Pts', label: 'Puntos' },
] as const;

export const STANDINGS_LEGEND = columns
  .map(({ abbreviation, label }) => `${abbreviation}:\u00a0${label.toLowerCase()}`)
  .join(' · ');

// Rows extend this far into the card's padding, so that a highlighted row has room around its text.
const ROW_OUTSET = 8;
const MIN_TABLE_WIDTH = 270;
const FLEX_PER_DIGIT = 0.47;

const useStyles = createStyles((colors) => ({
  scrollView: { marginHorizontal: -ROW_OUTSET, marginVertical: -6 },
  row: { minHeight: 38, paddingHorizontal: 4, paddingVertical: 4, borderRadius: 12 },
  ownRow: { backgroundColor: colors.primaryContainer },
  rank: { flex: 0.8 },
  name: { flex: 3.7, minWidth: 0, paddingLeft: 4, textAlign: 'left' },
  cell: { flex: 1, textAlign: 'center' },
}));

function Cell({ style, ...props }: TextProps) {
  return <Text role="cell" variant="caption" style={[useStyles().cell, style]} {...props} />;
}

function HeaderCell(props: TextProps) {
  return <Cell role="columnheader" weight="medium" color="secondaryText" {...props} />;
}

/** What a screen reader says for a row; phones have no table navigation. */
function describeRow(standing: Standing, rank: number, isOwnTeam: boolean): string {
  const values = columns.map(({ field, label }) => `${label}: ${standing[field]}`).join(', ');
  return `${rank}. ${standing.teamName}${isOwnTeam ? ', tu equipo' : ''}. ${values}`;
}

interface StandingsTableProps {
  label: string;
  standings: Standing[];
  ownTeamId: string | null;
}

/** Fills a card, and scrolls sideways once large text no longer fits. */
export function StandingsTable({ label, standings, ownTeamId }: StandingsTableProps) {
  const styles = useStyles();
  const availableWidth = useScreenLayout().contentWidth - 2 * (metrics.cardPadding - ROW_OUTSET);
  const width = Math.max(availableWidth, MIN_TABLE_WIDTH * useWindowDimensions().fontScale);

  // A column widens once its values have three digits, as basketball scores do.
  const sizedColumns = columns.map((column) => {
    const digitCount = String(Math.max(...standings.map((row) => row[column.field]))).length;
    return { ...column, style: { flex: Math.max(1, digitCount * FLEX_PER_DIGIT) } };
  });

  function renderRow(standing: Standing, index: number) {
    const isOwnTeam = standing.teamId === ownTeamId;
    return (
      <Row
        key={standing.teamId}
        role="row"
        accessible
        aria-label={describeRow(standing, index + 1, isOwnTeam)}
        gap={0}
        style={[styles.row, isOwnTeam && styles.ownRow]}
      >
        <Cell style={styles.rank}>{index + 1}</Cell>
        <Cell
          role="rowheader"
          weight="semibold"
          color={isOwnTeam ? 'primaryText' : 'text'}
          style={styles.name}
        >
          {standing.teamName}
        </Cell>
        {sizedColumns.map(({ field, style }) => (
          <Cell
            key={field}
            style={style}
            {...(field === 'points' && { weight: 'bold', color: 'primaryText' })}
          >
            {standing[field]}
          </Cell>
        ))}
      </Row>
    );
  }

  return (
    <ScrollView horizontal scrollEnabled={width > availableWidth} style={styles.scrollView}>
      <View role="table" aria-label={label} style={{ width }}>
        <Row role="row" gap={0} style={styles.row}>
          <HeaderCell aria-label="Posición" style={styles.rank}>
            #
          </HeaderCell>
          <HeaderCell style={styles.name}>Equipo</HeaderCell>
          {sizedColumns.map((column) => (
            <HeaderCell style={column.style} key={column.field} aria-label={column.label}>
              {column.abbreviation}
            </HeaderCell>
          ))}
        </Row>
        {standings.map(renderRow)}
      </View>
    </ScrollView>
  );
}
