import type { Match } from '@reencuentro/contracts/matches';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { textVariants } from '@/constants/fonts';
import { metrics } from '@/constants/theme';
import { useScreenLayout } from '@/contexts/screen-layout';
import { createStyles } from '@/contexts/theme';
import { useSchool } from '@/store/settings';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { formatScheduledTime, isSameWallClock } from '@/utils/time-zones';

import { matchStatusLabels } from './labels';
import { estimateMinNameWidth } from './team-name-width';

const SCORE_WIDTH = 84;

interface MatchSummaryProps {
  match: Match;
  ownTeamId: string | null;
  /** Precedes the date. */
  caption?: string;
  menu?: ReactNode;
}

const useStyles = createStyles((colors) => ({
  teamName: { flex: 1, minWidth: 0 },
  stackedTeams: { flexDirection: 'column' },
  stackedTeamName: { alignSelf: 'stretch', textAlign: 'center' },
  pill: { paddingHorizontal: 11, paddingVertical: 5, borderRadius: metrics.pillRadius },
  scheduled: { backgroundColor: colors.chipBackground },
  played: { backgroundColor: colors.primaryContainer },
}));

function formatMatchDate(startsAt: string): string {
  const isCurrentYear = new Date(startsAt).getFullYear() === new Date().getFullYear();
  return formatDate(startsAt, isCurrentYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** The date and venue, and the two teams around the score or the starting time. */
export function MatchSummary({ match, ownTeamId, caption, menu }: MatchSummaryProps) {
  const styles = useStyles();
  const { timeZone } = useSchool();
  const { startsAt, status, venue } = match;
  const isScheduled = status === 'scheduled';
  const time = formatDate(startsAt, 'HH:mm');
  const { fontScale } = useWindowDimensions();
  // A name that would break beside the score moves both teams above and below it.
  const minNameWidth = estimateMinNameWidth(
    [match.homeTeamName, match.awayTeamName],
    textVariants.body.fontSize,
  );
  const availableWidth = useScreenLayout().contentWidth - 2 * metrics.cardPadding;
  const isStacked = (2 * minNameWidth + SCORE_WIDTH) * fontScale > availableWidth;
  const footnote = joinDetails(
    status === 'played' &&
      match.homePenalties !== null &&
      `${match.homePenalties} – ${match.awayPenalties} en penales`,
    isScheduled && !isSameWallClock(startsAt, timeZone) && formatScheduledTime(startsAt, timeZone),
    venue,
  );

  function renderTeamName(side: 'home' | 'away') {
    return (
      <Text
        weight="semibold"
        color={match[`${side}TeamId`] === ownTeamId ? 'primaryText' : 'text'}
        align={side === 'home' ? 'left' : 'right'}
        style={isStacked ? styles.stackedTeamName : styles.teamName}
      >
        {match[`${side}TeamName`]}
      </Text>
    );
  }

  return (
    <Column gap={8}>
      <Row>
        <Column isFlexible>
          <Text variant="caption" color="secondaryText">
            {joinDetails(caption, formatMatchDate(startsAt), !isScheduled && time)}
          </Text>
        </Column>
        {menu}
      </Row>
      <Row style={isStacked && styles.stackedTeams}>
        {renderTeamName('home')}
        {status === 'cancelled' ? (
          <Chip tone="danger" label={matchStatusLabels.cancelled} />
        ) : (
          <View style={[styles.pill, styles[status]]}>
            <Text variant="subtitle" weight="bold">
              {isScheduled ? time : `${match.homeScore} – ${match.awayScore}`}
            </Text>
          </View>
        )}
        {renderTeamName('away')}
      </Row>
      {footnote !== '' && (
        <Text variant="caption" color="secondaryText" align="center">
          {footnote}
        </Text>
      )}
    </Column>
  );
}
