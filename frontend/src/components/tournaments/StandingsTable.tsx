import type { Standing } from '@reencuentro/contracts/tournaments';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text, type TextProps } from '@/components/ui/Text';
import { textVariants } from '@/constants/fonts';
import { metrics } from '@/constants/theme';
import { useScreenLayout } from '@/contexts/screen-layout';
import { createStyles } from '@/contexts/theme';

import { estimateMinNameWidth } from './team-name-width';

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
const ROW_PADDING = 4;
const RANK_FLEX = 0.8;
const NAME_FLEX = 3.7;
const FLEX_PER_DIGIT = 0.47;
// Above this scale, seven columns no longer fit on the narrowest phone.
const MAX_VALUE_FONT_SCALE = 1.6;

const useStyles = createStyles((colors) => ({
  table: { marginHorizontal: -ROW_OUTSET, marginVertical: -6 },
  row: { minHeight: 38, padding: ROW_PADDING, borderRadius: 12 },
  ownRow: { backgroundColor: colors.primaryContainer },
  rank: { flex: RANK_FLEX },
  name: { flex: NAME_FLEX, minWidth: 0, paddingLeft: 4, textAlign: 'left' },
  stackedName: { flexBasis: '100%', paddingHorizontal: 4, paddingTop: 4 },
  cell: { flex: 1, minWidth: 12, textAlign: 'center' },
}));

function Cell({ style, ...props }: TextProps) {
  return (
    <Text
      role="cell"
      variant="caption"
      maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
      style={[useStyles().cell, style]}
      {...props}
    />
  );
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

/** Fills a card. Names that do not fit beside their values go on a line above them. */
export function StandingsTable({ label, standings, ownTeamId }: StandingsTableProps) {
  const styles = useStyles();
  const availableWidth = useScreenLayout().contentWidth - 2 * (metrics.cardPadding - ROW_OUTSET);
  const { fontScale } = useWindowDimensions();

  // A column widens once its values have three digits, as basketball scores do.
  const sizedColumns = columns.map((column) => {
    const digitCount = String(Math.max(...standings.map((row) => row[column.field]))).length;
    return { ...column, style: { flex: Math.max(1, digitCount * FLEX_PER_DIGIT) } };
  });

  const totalFlex = sizedColumns.reduce(
    (sum, { style }) => sum + style.flex,
    RANK_FLEX + NAME_FLEX,
  );
  const nameWidth = (availableWidth * NAME_FLEX) / totalFlex - 2 * ROW_PADDING;
  const teamNames = standings.map(({ teamName }) => teamName);
  const isStacked =
    estimateMinNameWidth(teamNames, textVariants.caption.fontSize * fontScale) > nameWidth;

  function renderRow(standing: Standing, index: number) {
    const isOwnTeam = standing.teamId === ownTeamId;
    const nameProps: TextProps = {
      role: 'rowheader',
      weight: 'semibold',
      color: isOwnTeam ? 'primaryText' : 'text',
    };
    return (
      <Row
        key={standing.teamId}
        role="row"
        accessible
        aria-label={describeRow(standing, index + 1, isOwnTeam)}
        gap={0}
        canWrap={isStacked}
        style={[styles.row, isOwnTeam && styles.ownRow]}
      >
        {isStacked ? (
          <Text
            variant="caption"
            style={styles.stackedName}
            {...nameProps}
          >{`${index + 1}. ${standing.teamName}`}</Text>
        ) : (
          <>
            <Cell style={styles.rank}>{index + 1}</Cell>
            <Cell style={styles.name} {...nameProps}>
              {standing.teamName}
            </Cell>
          </>
        )}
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
    <View role="table" aria-label={label} style={styles.table}>
      <Row role="row" gap={0} style={styles.row}>
        {isStacked ? (
          <View role="columnheader" aria-label="Equipo" />
        ) : (
          <>
            <HeaderCell aria-label="Posición" style={styles.rank}>
              #
            </HeaderCell>
            <HeaderCell style={styles.name}>Equipo</HeaderCell>
          </>
        )}
        {sizedColumns.map((column) => (
          <HeaderCell style={column.style} key={column.field} aria-label={column.label}>
            {column.abbreviation}
          </HeaderCell>
        ))}
      </Row>
      {standings.map(renderRow)}
    </View>
  );
}
