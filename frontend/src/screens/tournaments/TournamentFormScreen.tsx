import {
  type Tournament,
  tournamentEndpoints,
  type TournamentFields,
  tournamentFieldsSchema,
} from '@reencuentro/contracts/tournaments';
import { useWatch } from 'react-hook-form';

import { EntityFormScreen } from '@/components/form/EntityFormScreen';
import type { FieldProps } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { convertToOptions, tournamentStatusLabels } from '@/components/tournaments/labels';
import { useTeamOptions } from '@/components/tournaments/useStandings';
import { Card } from '@/components/ui/Card';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { saveTournament, tournamentEntity } from '@/store/tournaments';
import { showToast } from '@/utils/toast';

const statusOptions = convertToOptions(tournamentStatusLabels);

interface ChampionFieldProps extends Pick<FieldProps<TournamentFields, TournamentFields>, 'form'> {
  tournamentId: string;
}

function ChampionField({ form, tournamentId }: ChampionFieldProps) {
  const teamOptions = useTeamOptions(tournamentId).data ?? [];
  return (
    <SelectField
      form={form}
      name="championTeamId"
      label="Campeón"
      hint="Si no eliges un equipo, será quien gane la final o, en una liga sin grupos, el primero de la tabla."
      options={[{ value: null, label: 'Según los resultados' }, ...teamOptions]}
    />
  );
}

function TournamentForm({
  tournament,
  onSaved,
}: {
  tournament?: Tournament;
  onSaved: (id: string) => void;
}) {
  const form = useApiForm({
    schema: tournamentFieldsSchema,
    defaultValues: tournament ?? {
      name: '',
      sport: 'Fútbol',
      season: String(new Date().getFullYear()),
      status: 'upcoming',
    },
    async onSubmit(fields) {
      const championTeamId = fields.status === 'finished' ? fields.championTeamId : null;
      const { id } = await saveTournament({ ...fields, championTeamId }, tournament?.id);
      showToast(tournament ? 'Torneo guardado' : 'Torneo creado. Ya avisamos a la comunidad.');
      onSaved(id);
    },
  });
  useDiscardGuard(form);
  const status = useWatch({ control: form.control, name: 'status' });

  return (
    <Card gap={16}>
      <TextField form={form} name="name" label="Nombre" placeholder="Copa de Exalumnos" />
      <TextField form={form} name="sport" label="Deporte" />
      <TextField form={form} name="season" label="Temporada" />
      <SelectField form={form} name="status" label="Estado" options={statusOptions} />
      {tournament && status === 'finished' && (
        <ChampionField form={form} tournamentId={tournament.id} />
      )}
      <SubmitButton form={form} label={tournament ? 'Guardar' : 'Crear torneo'} />
    </Card>
  );
}

export function TournamentFormScreen({ route, navigation }: ScreenProps<'TournamentForm'>) {
  const openTournament = (id: string) => navigation.popTo('Tournament', { id });
  return (
    <EntityFormScreen
      title={route.params?.id ? 'Editar torneo' : 'Nuevo torneo'}
      entityType={tournamentEntity}
      endpoint={tournamentEndpoints.getTournament}
      id={route.params?.id}
      isWide
    >
      {(tournament) => <TournamentForm tournament={tournament} onSaved={openTournament} />}
    </EntityFormScreen>
  );
}
