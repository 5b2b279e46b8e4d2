import type { Tournament } from '@reencuentro/contracts/tournaments';
import type { ReactNode } from 'react';

/** Each tab is the scrolling child of the tournament's screen and starts with `header`. */
export interface TournamentTabProps {
  tournament: Tournament;
  header: ReactNode;
}
