import { linkPaths } from '@reencuentro/contracts/links';
import type { MatchView } from '@reencuentro/contracts/matches';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable, TabDefinition } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Tournament: {
      id: string;
      tab?: 'standings' | 'matches' | 'teams' | 'community';
      view?: MatchView;
    };
    TournamentForm: { id?: string } | undefined;
    TeamForm: { tournamentId: string; id?: string };
    MatchForm: { tournamentId: string; id?: string };
    ScheduleForm: { id: string };
  }
}

const importScreens = () => import('@/screens/tournaments');

export const cupTab: TabDefinition = {
  name: 'Cup',
  path: '/tournaments',
  title: 'Copa',
  icon: 'trophy',
  component: createLazyScreen(async () => (await importScreens()).TournamentsScreen),
};

export const tournamentRoutes: RouteTable = {
  Tournament: {
    path: linkPaths.tournament,
    title: 'Copa',
    tab: 'Cup',
    component: createLazyScreen(async () => (await importScreens()).TournamentScreen),
  },
  TournamentForm: {
    path: '/admin/tournament',
    title: 'Torneo',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importScreens()).TournamentFormScreen),
  },
  TeamForm: {
    path: '/admin/tournaments/:tournamentId/team',
    title: 'Equipo',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importScreens()).TeamFormScreen),
  },
  MatchForm: {
    path: '/admin/tournaments/:tournamentId/match',
    title: 'Partido',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importScreens()).MatchFormScreen),
  },
  ScheduleForm: {
    path: '/admin/tournaments/:id/schedule',
    title: 'Sortear fechas',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importScreens()).ScheduleFormScreen),
  },
};
