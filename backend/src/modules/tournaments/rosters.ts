import type { Player, Team, TeamFields } from '@reencuentro/contracts/teams';
import { sql } from 'kysely';

import type { Database } from '#adapters/database/connection';
import type { ViewerContext } from '#context';
import { ApiError } from '#http/api-error';
import { addPhotoUrl, selectMemberSummary } from '#modules/members/summary';
import { isMemberVisible } from '#visibility/predicates';

import { compareNames } from './names';

type TeamRow = Omit<Team, 'memberIds' | 'players'>;
type PlayerRow = Player & { teamId: string };

interface TeamKey {
  tournamentId: string;
  teamId: string;
}

/** By name, with anonymous entries last. */
function comparePlayers(first: Player, second: Player): number {
  const [firstName = '', secondName = ''] = [first, second].map(
    ({ member, guestName }) => member?.fullName ?? guestName ?? '',
  );
  return Number(!firstName) - Number(!secondName) || compareNames(firstName, secondName);
}

export async function listPlayers(
  context: ViewerContext,
  tournamentId: string,
  teamIds: string[],
): Promise<PlayerRow[]> {
  const { database, viewer } = context;
  // Administrators see suspended players too, so that saving a roster does not drop them.
  const isVisible = viewer.role === 'admin' ? sql.lit(true) : isMemberVisible(viewer.id, 'users');
  const rows = await database
    .selectFrom('players')
    .leftJoin('users', (join) => join.onRef('users.id', '=', 'players.userId').on(isVisible))
    .select([
      'players.id',
      'teamId',
      'guestName',
      'users.id as memberId',
      selectMemberSummary('users').as('member'),
    ])
    .where('tournamentId', '=', tournamentId)
    .where(sql<boolean>`team_id = any(${teamIds})`)
    .execute();
  return rows
    .map(({ memberId, member, ...row }) => ({
      ...row,
      member: memberId ? addPhotoUrl(context, member) : null,
    }))
    .sort(comparePlayers);
}

export function addRoster(team: TeamRow, playerRows: PlayerRow[]): Team {
  const players = playerRows.filter(({ teamId }) => teamId === team.id);
  return { ...team, players, memberIds: players.flatMap(({ member }) => member?.id ?? []) };
}

/** Reports each invalid entry as the field `memberIds.<index>`. */
function rejectMembers(
  code: 'player_not_member' | 'player_on_other_team',
  memberIds: string[],
  problem: string,
  isInvalid: (memberId: string) => boolean,
): void {
  const entries = memberIds.flatMap((id, index) =>
    isInvalid(id) ? [[`memberIds.${index}`, `memberIds.${index}: ${id} ${problem}`] as const] : [],
  );
  if (entries.length === 0) return;
  const fields = Object.fromEntries(entries);
  throw new ApiError(code, Object.values(fields).join('; '), { fields });
}

async function assertEligibleMembers(
  database: Database,
  { tournamentId, teamId }: TeamKey,
  memberIds: string[],
): Promise<void> {
  const users = await database
    .selectFrom('users')
    .leftJoin('players', (join) =>
      join.onRef('players.userId', '=', 'users.id').on('players.tournamentId', '=', tournamentId),
    )
    .select(['users.id', 'players.teamId'])
    .where(sql<boolean>`users.id = any(${memberIds})`)
    .where((eb) => eb.or({ 'users.status': 'approved', 'players.teamId': teamId }))
    .execute();
  const teamIdsByMember = new Map(users.map((user) => [user.id, user.teamId ?? teamId]));
  rejectMembers(
    'player_not_member',
    memberIds,
    'is not an approved member',
    (id) => !teamIdsByMember.has(id),
  );
  rejectMembers(
    'player_on_other_team',
    memberIds,
    'plays for another team of this tournament',
    (id) => teamIdsByMember.get(id) !== teamId,
  );
}

/** Replaces the parts of the roster that are given. The caller holds the tournament's lock. */
export async function saveRoster(
  transaction: Database,
  teamKey: TeamKey,
  { memberIds, guestNames }: Pick<TeamFields, 'memberIds' | 'guestNames'>,
): Promise<void> {
  async function replacePlayers(column: 'userId' | 'guestName', values: string[]) {
    await transaction
      .deleteFrom('players')
      .where((eb) => eb.and(teamKey))
      .where(column, 'is not', null)
      .execute();
    if (values.length === 0) return;
    await transaction
      .insertInto('players')
      .values(values.map((value) => ({ ...teamKey, [column]: value })))
      .execute();
  }

  if (memberIds) {
    await assertEligibleMembers(transaction, teamKey, memberIds);
    await replacePlayers('userId', [...new Set(memberIds)]);
  }
  if (guestNames) await replacePlayers('guestName', guestNames);
}
