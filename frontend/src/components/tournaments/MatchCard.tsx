import { useNavigation } from '@react-navigation/native';
import type { Match } from '@reencuentro/contracts/matches';
import { isToday } from 'date-fns/isToday';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { useIsAdmin } from '@/store/session';
import { deleteMatch } from '@/store/tournaments';

import { AdminMenu } from './AdminMenu';
import { formatPairing } from './labels';
import { MatchSummary } from './MatchSummary';
import { ResultForm } from './ResultForm';

/** On the day of a match the form is already open, so that a result takes three taps. */
function ResultEntry({ match }: { match: Match }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const isScheduled = match.status === 'scheduled';
  if (isScheduled && isToday(match.startsAt)) return <ResultForm match={match} />;

  const label = isScheduled ? 'Anotar resultado' : 'Corregir resultado';
  return (
    <>
      <Button
        label={label}
        variant="outline"
        size="small"
        requiresNetwork
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <ResultForm match={match} onSaved={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

export function MatchCard({ match, ownTeamId }: { match: Match; ownTeamId: string | null }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { id, tournamentId, status } = match;
  const menu = (
    <AdminMenu
      noun="partido"
      deletionWarning={
        status === 'played' ? 'Su resultado dejará de contar.' : 'Ya no aparecerá en el calendario.'
      }
      onEdit={() => navigation.navigate('MatchForm', { tournamentId, id })}
      onDelete={() => deleteMatch(id)}
    />
  );
  return (
    <Card role="article" aria-label={formatPairing(match)}>
      <MatchSummary match={match} ownTeamId={ownTeamId} menu={menu} />
      {/* The key restarts an open form when the stage, which decides on penalties, changes. */}
      {isAdmin && status !== 'cancelled' && <ResultEntry key={match.stage} match={match} />}
    </Card>
  );
}
