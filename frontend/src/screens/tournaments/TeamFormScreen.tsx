import {
  groupNames,
  type Team,
  teamEndpoints,
  teamFieldsSchema,
} from '@reencuentro/contracts/teams';

import { getErrorMessage } from '@/api/error-messages';
import { RequestError } from '@/api/request-error';
import { EntityFormScreen } from '@/components/form/EntityFormScreen';
import { SelectField } from '@/components/form/SelectField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { formatGroup } from '@/components/tournaments/labels';
import { GuestsField, MembersField } from '@/components/tournaments/RosterFields';
import { Card } from '@/components/ui/Card';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { saveTeam, teamEntity } from '@/store/tournaments';
import { showToast } from '@/utils/toast';

const groupOptions = [null, ...groupNames].map((value) => ({ value, label: formatGroup(value) }));

/** The entries of `memberIds` that the server refused. */
function listRefusedEntries(error: unknown) {
  const fields = (error instanceof RequestError && error.body?.fields) || {};
  return Object.keys(fields).filter((name): name is `memberIds.${number}` =>
    name.startsWith('memberIds.'),
  );
}

interface TeamFormProps {
  tournamentId: string;
  team?: Team;
  onSaved: () => void;
}

function TeamForm({ tournamentId, team, onSaved }: TeamFormProps) {
  const { name = '', groupName = null, memberIds = [], players = [] } = team ?? {};
  const form = useApiForm({
    schema: teamFieldsSchema,
    defaultValues: {
      name,
      groupName,
      memberIds,
      guestNames: players.flatMap(({ guestName }) => guestName ?? []),
    },
    async onSubmit(fields) {
      try {
        await saveTeam(tournamentId, fields, team?.id);
        showToast('Equipo guardado');
        onSaved();
      } catch (error) {
        const entryNames = listRefusedEntries(error);
        if (entryNames.length === 0) throw error;
        for (const entryName of entryNames)
          form.setError(entryName, { message: getErrorMessage(error) });
      }
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <Card gap={16}>
        <TextField form={form} name="name" label="Nombre" placeholder="Promo 2005" />
        <SelectField
          form={form}
          name="groupName"
          label="Grupo"
          hint="Cada grupo tiene su tabla. Una liga simple no los necesita."
          options={groupOptions}
        />
      </Card>
      <Card title="Jugadores" gap={16}>
        <MembersField form={form} initialMembers={players.flatMap(({ member }) => member ?? [])} />
        <GuestsField form={form} />
      </Card>
      <SubmitButton form={form} label="Guardar" />
    </>
  );
}

export function TeamFormScreen({ route, navigation }: ScreenProps<'TeamForm'>) {
  const { tournamentId, id } = route.params;
  const openTeams = () => navigation.popTo('Tournament', { id: tournamentId, tab: 'teams' });
  return (
    <EntityFormScreen
      title={id ? 'Editar equipo' : 'Nuevo equipo'}
      entityType={teamEntity}
      endpoint={teamEndpoints.getTeam}
      id={id}
      isWide
    >
      {(team) => <TeamForm tournamentId={tournamentId} team={team} onSaved={openTeams} />}
    </EntityFormScreen>
  );
}
