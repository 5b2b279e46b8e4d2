import { getErrorMessage } from '@/api/error-messages';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';
import { formatDate } from '@/utils/dates';

import { GuestHeadline } from './GuestCard';
import type { CheckInAttempt, CheckInController } from './useCheckInController';

const appearances = {
  checked_in: { title: 'Ingreso registrado', icon: 'check-circle-fill', color: 'primaryText' },
  not_going: { title: 'No confirmó su asistencia', icon: 'alert', color: 'warning' },
  already_checked_in: { title: 'Ya había ingresado', icon: 'stop', color: 'error' },
  failed: { title: 'No se registró el ingreso', icon: 'x-circle', color: 'error' },
} as const;

const useStyles = createStyles((colors) => ({
  panel: { borderRadius: metrics.cardRadius, padding: metrics.cardPadding },
  dismissButton: { margin: -10 },
  checked_in: { backgroundColor: colors.primaryContainer },
  not_going: { backgroundColor: colors.warningContainer },
  already_checked_in: { backgroundColor: colors.errorContainer },
  failed: { backgroundColor: colors.errorContainer },
}));

function explainAttempt(attempt: CheckInAttempt): string {
  if (attempt.outcome === 'failed') return getErrorMessage(attempt.error);
  const { checkedInAt, answer } = attempt.guest;
  if (checkedInAt) return `Hora de ingreso: ${formatDate(checkedInAt, "HH:mm 'del' d 'de' MMMM")}.`;
  if (answer === 'maybe') return 'Respondió «Tal vez» y no tiene un lugar reservado.';
  return answer === 'no' ? 'Respondió que no vendría.' : 'No respondió a la invitación.';
}

export function CheckInOutcome({ controller }: { controller: CheckInController }) {
  const styles = useStyles();
  const { attempt } = controller;
  if (!attempt) return null;
  const { title, icon, color } = appearances[attempt.outcome];
  return (
    <Column role="alert" gap={8} style={[styles.panel, styles[attempt.outcome]]}>
      <Row>
        <Icon name={icon} color={color} />
        <Column isFlexible>
          <Text variant="subtitle" weight="bold" color={color}>
            {title}
          </Text>
        </Column>
        <IconButton
          icon="x"
          label="Ocultar aviso"
          onPress={controller.dismissAttempt}
          style={styles.dismissButton}
        />
      </Row>
      {attempt.outcome !== 'failed' && <GuestHeadline guest={attempt.guest} avatarSize={56} />}
      <Text color={color}>{explainAttempt(attempt)}</Text>
      {attempt.outcome === 'checked_in' && (
        <Button
          label="Deshacer"
          variant="outline"
          size="small"
          requiresNetwork
          onPress={() => controller.undoEntry(attempt.guest)}
        />
      )}
      {attempt.outcome === 'not_going' && (
        <Button
          label="Registrar de todos modos"
          size="small"
          requiresNetwork
          onPress={() => controller.admitWalkIn(attempt.guest)}
        />
      )}
    </Column>
  );
}
