import {
  type Match,
  matchEndpoints,
  matchFormSchema,
  type MatchView,
} from '@reencuentro/contracts/matches';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { EntityFormScreen } from '@/components/form/EntityFormScreen';
import { SelectField } from '@/components/form/SelectField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { convertToOptions, matchStatusLabels, stageLabels } from '@/components/tournaments/labels';
import { ResultFields } from '@/components/tournaments/ResultFields';
import { useTeamOptions } from '@/components/tournaments/useStandings';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import type { Option } from '@/components/ui/SegmentedControl';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { createMatch, matchEntity, updateMatch } from '@/store/tournaments';
import { showToast } from '@/utils/toast';

const stageOptions = convertToOptions(stageLabels);
const statusOptions = convertToOptions(matchStatusLabels);

interface MatchFormProps {
  tournamentId: string;
  match?: Match;
  teamOptions: Option<string>[];
  /** Receives the view that lists the saved match. */
  onSaved: (view: MatchView) => void;
}

function MatchForm({ tournamentId, teamOptions, onSaved, ...props }: MatchFormProps) {
  // Changes are relative to the match as the form first showed it, not to a later reload.
  const [match] = useState(props.match);
  const form = useApiForm({
    schema: matchFormSchema,
    defaultValues: match ?? { stage: 'league', status: 'scheduled' },
    async onSubmit(fields) {
      await (match ? updateMatch(match, fields) : createMatch(tournamentId, fields));
      showToast('Partido guardado');
      onSaved(fields.status === 'scheduled' ? 'fixtures' : 'results');
    },
  });
  useDiscardGuard(form);
  const { homeTeamId, awayTeamId, stage, status } = useWatch({ control: form.control });
  const findTeamName = (teamId?: string) =>
    teamOptions.find(({ value }) => value === teamId)?.label;

  return (
    <>
      <Card gap={16}>
        <SelectField form={form} name="homeTeamId" label="Local" options={teamOptions} />
        <SelectField form={form} name="awayTeamId" label="Visitante" options={teamOptions} />
        <DateTimeField form={form} name="startsAt" label="Inicio" />
        <TextField form={form} name="venue" label="Cancha (opcional)" />
      </Card>
      <Card gap={16}>
        <SelectField
          form={form}
          name="stage"
          label="Fase"
          hint="Solo la fase regular cuenta para la tabla."
          options={stageOptions}
        />
        {stage === 'league' && (
          <TextField form={form} name="round" label="Número de fecha (opcional)" isNumeric />
        )}
        <SelectField form={form} name="status" label="Estado" options={statusOptions} />
        {status === 'played' && (
          <ResultFields
            form={form}
            homeName={findTeamName(homeTeamId) ?? 'Equipo local'}
            awayName={findTeamName(awayTeamId) ?? 'Equipo visitante'}
          />
        )}
      </Card>
      <SubmitButton form={form} label="Guardar" />
    </>
  );
}

export function MatchFormScreen({ route, navigation }: ScreenProps<'MatchForm'>) {
  const { tournamentId, id } = route.params;
  const teamsQuery = useTeamOptions(tournamentId);
  const openMatches = (view: MatchView) =>
    navigation.popTo('Tournament', { id: tournamentId, tab: 'matches', view });
  return (
    <EntityFormScreen
      title={id ? 'Editar partido' : 'Nuevo partido'}
      entityType={matchEntity}
      endpoint={matchEndpoints.getMatch}
      id={id}
      isWide
    >
      {(match) => (
        <QueryView query={teamsQuery}>
          {(teamOptions) => (
            <MatchForm
              tournamentId={tournamentId}
              match={match}
              teamOptions={teamOptions}
              onSaved={openMatches}
            />
          )}
        </QueryView>
      )}
    </EntityFormScreen>
  );
}
