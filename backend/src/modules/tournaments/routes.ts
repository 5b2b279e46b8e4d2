import { matchEndpoints } from '@reencuentro/contracts/matches';
import { teamEndpoints } from '@reencuentro/contracts/teams';
import { tournamentEndpoints } from '@reencuentro/contracts/tournaments';

import { implementEndpoints, type ServerModule } from '#http/routes';

import {
  createMatch,
  deleteMatch,
  getMatch,
  getNextMatch,
  listMatches,
  updateMatch,
} from './matches';
import { createSchedule } from './schedule';
import {
  createTournament,
  deleteTournament,
  getStandings,
  getTournament,
  listTournaments,
  setTournamentFollowed,
  updateTournament,
} from './service';
import { createTeam, deleteTeam, getTeam, listTeams, updateTeam } from './teams';

export const tournamentsModule: ServerModule = {
  routes: [
    ...implementEndpoints(tournamentEndpoints, {
      listTournaments: (context, { query }) => listTournaments(context, query),
      createTournament: (context, { body }) => createTournament(context, body),
      getTournament: (context, { params }) => getTournament(context, params.id),
      updateTournament: (context, { params, body }) => updateTournament(context, params.id, body),
      deleteTournament: (context, { params }) => deleteTournament(context, params.id),
      getStandings: (context, { params }) => getStandings(context, params.id),
      followTournament: (context, { params }) => setTournamentFollowed(context, params.id, true),
      unfollowTournament: (context, { params }) => setTournamentFollowed(context, params.id, false),
    }),
    ...implementEndpoints(teamEndpoints, {
      listTeams: (context, { params, query }) => listTeams(context, params.id, query.cursor),
      createTeam: (context, { params, body }) => createTeam(context, params.id, body),
      getTeam: (context, { params }) => getTeam(context, params.id),
      updateTeam: (context, { params, body }) => updateTeam(context, params.id, body),
      deleteTeam: (context, { params }) => deleteTeam(context, params.id),
    }),
    ...implementEndpoints(matchEndpoints, {
      listMatches: (context, { params, query }) => listMatches(context, params.id, query),
      createMatch: (context, { params, body }) => createMatch(context, params.id, body),
      createSchedule: (context, { params, body }) => createSchedule(context, params.id, body),
      getNextMatch: (context, { query }) => getNextMatch(context, query.tournamentId),
      getMatch: (context, { params }) => getMatch(context, params.id),
      updateMatch: (context, { params, body }) => updateMatch(context, params.id, body),
      deleteMatch: (context, { params }) => deleteMatch(context, params.id),
    }),
  ],
};
