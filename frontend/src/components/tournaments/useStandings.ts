import { type Standing, tournamentEndpoints } from '@reencuentro/contracts/tournaments';

import type { Option } from '@/components/ui/SegmentedControl';
import { type Query, useQuery } from '@/hooks/useQuery';

export function useStandings(tournamentId: string): Query<Standing[]> {
  const query = useQuery(tournamentEndpoints.getStandings, { params: { id: tournamentId } });
  return { ...query, data: query.data?.items };
}

/** Every team of a tournament, from the standings because they are not paged. */
export function useTeamOptions(tournamentId: string): Query<Option<string>[]> {
  const query = useStandings(tournamentId);
  return {
    ...query,
    data: query.data?.map(({ teamId, teamName }) => ({ value: teamId, label: teamName })),
  };
}
