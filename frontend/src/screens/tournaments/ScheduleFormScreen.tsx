import {
  scheduleDefaults,
  type ScheduleOptions,
  scheduleOptionsSchema,
} from '@reencuentro/contracts/matches';
import { Controller } from 'react-hook-form';

import { hasErrorCode } from '@/api/request-error';
import { DateTimeField } from '@/components/form/DateTimeField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { createSchedule } from '@/store/tournaments';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

/** Asks before replacing a schedule. Returns the match count, or undefined if the user declines. */
async function drawSchedule(
  tournamentId: string,
  options: ScheduleOptions,
): Promise<number | undefined> {
  try {
    return await createSchedule(tournamentId, options);
  } catch (error) {
    if (!hasErrorCode(error, 'schedule_exists')) throw error;
    const isConfirmed = await requestConfirmation({
      title: '¿Reemplazar el calendario?',
      message: 'Los partidos de la fase regular se eliminarán y se sortearán de nuevo.',
      confirmLabel: 'Reemplazar',
    });
    return isConfirmed
      ? createSchedule(tournamentId, { ...options, replacesExisting: true })
      : undefined;
  }
}

export function ScheduleFormScreen({ route, navigation }: ScreenProps<'ScheduleForm'>) {
  const { id } = route.params;
  const form = useApiForm({
    schema: scheduleOptionsSchema,
    defaultValues: { ...scheduleDefaults, startsAt: undefined, venue: '' },
    async onSubmit(options) {
      const matchCount = await drawSchedule(id, options);
      if (matchCount === undefined) return;
      showToast(`Calendario listo: ${formatCount(matchCount, 'partido')}`);
      navigation.popTo('Tournament', { id, tab: 'matches', view: 'fixtures' });
    },
  });
  useDiscardGuard(form);

  return (
    <Screen title="Sortear fechas" isWide>
      <ScrollContent>
        <Card title="Todos contra todos" gap={16}>
          <Text color="secondaryText">
            Cada equipo enfrenta a los demás, dentro de su grupo si lo tiene. Si son impares, uno
            descansa en cada fecha. Después puedes editar cualquier partido.
          </Text>
          <DateTimeField form={form} name="startsAt" label="Primer partido" />
          <TextField
            form={form}
            name="daysBetweenRounds"
            label="Días entre fechas"
            hint="Con 0, las fechas se juegan una tras otra."
            isNumeric
          />
          <TextField
            form={form}
            name="minutesBetweenMatches"
            label="Minutos entre inicios de partido"
            hint="Con 0, los partidos de una fecha empiezan a la vez."
            isNumeric
          />
          <TextField form={form} name="venue" label="Cancha (opcional)" />
          <Controller
            control={form.control}
            name="isDouble"
            render={({ field }) => (
              <SwitchRow
                label="Ida y vuelta"
                description="Los equipos se enfrentan dos veces."
                value={Boolean(field.value)}
                onChange={field.onChange}
              />
            )}
          />
          <SubmitButton form={form} label="Sortear" />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
