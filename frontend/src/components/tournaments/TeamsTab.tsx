import { teamEndpoints } from '@reencuentro/contracts/teams';

import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedList } from '@/hooks/usePagedList';
import { teamEntity } from '@/store/tournaments';

import type { TournamentTabProps } from './tab-props';
import { TeamCard } from './TeamCard';
import { useEmptyTeamsState } from './useEmptyTeamsState';

export function TeamsTab({ tournament: { id, ownTeamId }, header }: TournamentTabProps) {
  const teams = usePagedList(teamEntity, teamEndpoints.listTeams, { params: { id } });
  const emptyState = useEmptyTeamsState(id);
  return (
    <PagedList
      list={teams}
      gap={12}
      renderItem={(team) => <TeamCard team={team} isOwnTeam={team.id === ownTeamId} />}
      header={
        <>
          {header}
          {Boolean(teams.ids?.length) && emptyState.action && (
            <Button {...emptyState.action} size="small" />
          )}
        </>
      }
      emptyState={emptyState}
    />
  );
}
