// One lazily loaded chunk: modules that separate chunks share would move into the start-up bundle.
export { MatchFormScreen } from './MatchFormScreen';
export { ScheduleFormScreen } from './ScheduleFormScreen';
export { TeamFormScreen } from './TeamFormScreen';
export { TournamentFormScreen } from './TournamentFormScreen';
export { TournamentScreen } from './TournamentScreen';
export { TournamentsScreen } from './TournamentsScreen';
