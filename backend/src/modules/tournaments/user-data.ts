import type { ViewerContext } from '#context';

export async function exportUserData({ database, viewer }: ViewerContext) {
  const tournaments = database
    .selectFrom('tournaments')
    .select(['tournaments.id as tournamentId', 'tournaments.name as tournamentName', 'season']);
  return {
    teams: await tournaments
      .innerJoin('players', 'players.tournamentId', 'tournaments.id')
      .innerJoin('teams', 'teams.id', 'players.teamId')
      .select('teams.name as teamName')
      .where('userId', '=', viewer.id)
      .execute(),
    followedTournaments: await tournaments
      .innerJoin('tournamentFollowers as follower', 'follower.tournamentId', 'tournaments.id')
      .where('userId', '=', viewer.id)
      .execute(),
  };
}
