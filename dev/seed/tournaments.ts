import { TZDate } from '@date-fns/tz';
import { fakerES as faker } from '@faker-js/faker';
import type { ViewerContext } from '@reencuentro/backend/context';
import {
  createMatch,
  listMatches,
  updateMatch,
} from '@reencuentro/backend/modules/tournaments/matches';
import { createSchedule } from '@reencuentro/backend/modules/tournaments/schedule';
import {
  createTournament,
  getStandings,
  updateTournament,
} from '@reencuentro/backend/modules/tournaments/service';
import { createTeam, updateTeam } from '@reencuentro/backend/modules/tournaments/teams';
import { scheduleOptionsSchema } from '@reencuentro/contracts/matches';
import type { TeamFields } from '@reencuentro/contracts/teams';
import { addWeeks } from 'date-fns/addWeeks';
import { nextSaturday } from 'date-fns/nextSaturday';
import { set } from 'date-fns/set';

import { impersonateUser, type SeedContext } from './context';
import { generatePerson } from './people';

const VENUE = 'Cancha del colegio';
const MEMBERS_PER_TEAM = 6;
const HOURS_PER_WEEK = 7 * 24;

interface CupDefinition {
  name: string;
  sport: string;
  teams: TeamFields[];
  /** Weeks from the next Saturday to the first round. */
  weekOffset: number;
}

function getSaturdayStart({ context }: SeedContext, weekOffset: number): string {
  const saturday = nextSaturday(new TZDate(context.clock.now(), context.config.SCHOOL_TIME_ZONE));
  const start = set(addWeeks(saturday, weekOffset), {
    hours: 10,
    minutes: 30,
    seconds: 0,
    milliseconds: 0,
  });
  return new Date(start.getTime()).toISOString();
}

async function playPastMatches(seed: SeedContext, admin: ViewerContext, tournamentId: string) {
  const { items } = await listMatches(admin, tournamentId, {});
  const now = seed.context.clock.now().toISOString();
  for (const { id } of items.filter(({ startsAt }) => startsAt < now)) {
    await updateMatch(admin, id, {
      status: 'played',
      homeScore: faker.number.int(4),
      awayScore: faker.number.int(3),
    });
  }
}

async function seedCup(seed: SeedContext, { name, sport, teams, weekOffset }: CupDefinition) {
  const admin = impersonateUser(seed.context, seed.admin, (2 - weekOffset) * HOURS_PER_WEEK);
  const startsAt = getSaturdayStart(seed, weekOffset);
  const year = new Date(getSaturdayStart(seed, weekOffset + 3)).getFullYear();
  const { id } = await createTournament(admin, {
    name,
    sport,
    season: String(year),
    status: 'active',
  });
  for (const team of teams) await createTeam(admin, id, team);
  await createSchedule(admin, id, scheduleOptionsSchema.parse({ startsAt, venue: VENUE }));
  await playPastMatches(seed, admin, id);

  // The rosters come last, so that the past results do not fill the players' notification lists.
  const { items: standings } = await getStandings(admin, id);
  const memberIds = faker.helpers.shuffle(seed.members).map((member) => member.id);
  memberIds.splice(MEMBERS_PER_TEAM, 0, seed.testMember.id);
  for (const { teamId } of standings) {
    await updateTeam(admin, teamId, {
      memberIds: memberIds.splice(0, MEMBERS_PER_TEAM),
      guestNames: [generatePerson(year).fullName],
    });
  }
  return { id, admin, standings };
}

async function seedFinishedCup(seed: SeedContext): Promise<void> {
  const weekOffset = -26;
  const { id, admin, standings } = await seedCup(seed, {
    name: 'Copa Aniversario',
    sport: 'Futbolito',
    weekOffset,
    teams: ['Águilas', 'Cóndores', 'Huemules', 'Ñandúes', 'Pumas', 'Zorros'].map((name, index) => ({
      name,
      groupName: index % 2 === 0 ? 'A' : 'B',
    })),
  });
  const [home, away] = ['A', 'B'].map((name) =>
    standings.find(({ groupName }) => groupName === name),
  );
  if (!home || !away) throw new Error(`tournament ${id} lacks a leader in group A or B`);
  await createMatch(admin, id, {
    homeTeamId: home.teamId,
    awayTeamId: away.teamId,
    startsAt: getSaturdayStart(seed, weekOffset + 3),
    venue: VENUE,
    stage: 'final',
    status: 'played',
    homeScore: 2,
    awayScore: 2,
    homePenalties: 4,
    awayPenalties: 3,
  });
  await updateTournament(admin, id, { status: 'finished', championTeamId: home.teamId });
}

export async function seedTournaments(seed: SeedContext): Promise<void> {
  await seedFinishedCup(seed);
  await seedCup(seed, {
    name: 'Copa de Exalumnos',
    sport: 'Fútbol',
    weekOffset: -3,
    teams: ['Promo 2005', 'Los del 98', 'Veteranos', 'Promo 2016', 'La Campana', 'Real Recreo'].map(
      (name) => ({ name }),
    ),
  });
}
