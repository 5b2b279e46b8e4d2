import { useNavigation } from '@react-navigation/native';
import { matchEndpoints } from '@reencuentro/contracts/matches';

import type { ChipProps } from '@/components/ui/Chip';
import { useQuery } from '@/hooks/useQuery';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { formatRound } from './labels';

/** The chip that opens the fixtures of the next match's tournament; undefined without such a match. */
export function useNextMatchChip(): ChipProps | undefined {
  const navigation = useNavigation();
  const match = useQuery(matchEndpoints.getNextMatch, {}, { isPersistent: true }).data?.match;
  if (!match) return undefined;
  const hasRound = match.round !== null || match.stage !== 'league';
  return {
    label: joinDetails(
      'Copa',
      hasRound ? formatRound(match).toLowerCase() : formatDate(match.startsAt, 'd MMM'),
    ),
    icon: 'trophy',
    tone: 'raised',
    onPress: () => navigation.navigate('Tournament', { id: match.tournamentId, tab: 'matches' }),
  };
}
