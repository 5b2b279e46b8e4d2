import { useEffect } from 'react';
import { Platform } from 'react-native';

import { AccessLayout } from '@/components/accounts/AccessLayout';
import { confirmSignOut } from '@/components/accounts/confirm-sign-out';
import { EmailConfirmation } from '@/components/accounts/EmailConfirmation';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { MenuRow } from '@/components/ui/MenuRow';
import { Column, Row } from '@/components/ui/Stack';
import type { ScreenProps } from '@/navigation/types';
import { requestPushPermission } from '@/store/notification-delivery';
import { useNotificationStore } from '@/store/notifications';
import { useCurrentUser } from '@/store/session';
import { refreshCurrentUser } from '@/store/session-actions';
import { formatLocation } from '@/utils/text';

const STATUS_POLL_INTERVAL_MS = 4000;

export function PendingScreen({ navigation }: ScreenProps<'Pending'>) {
  const user = useCurrentUser();
  // A browser gets no remote push.
  const canRequestPush =
    useNotificationStore((state) => state.permission === 'undetermined') && Platform.OS !== 'web';
  const isRejected = user.status === 'rejected';

  useEffect(() => {
    // A failed poll shows as the offline banner.
    const timer = setInterval(
      () => void refreshCurrentUser().catch(() => undefined),
      STATUS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <AccessLayout
      title={isRejected ? 'No pudimos aprobarte' : 'Solicitud en revisión'}
      subtitle={
        isRejected
          ? 'Corrige tus datos y envíala de nuevo'
          : 'Te avisaremos por correo, y entrarás en cuanto la aprueben'
      }
      hasBackButton={false}
    >
      <Row canWrap>
        {isRejected ? (
          <Chip tone="danger" icon="x-circle" label="Rechazada" />
        ) : (
          <Chip tone="warning" icon="clock" label="Pendiente" />
        )}
        {user.isEmailConfirmed && <Chip tone="positive" icon="check" label="Correo confirmado" />}
      </Row>
      {isRejected && <LabeledValues entries={{ Motivo: user.rejectReason }} />}
      <LabeledValues
        columnCount={2}
        entries={{
          Nombre: user.fullName,
          Correo: user.email,
          Promoción: user.gradYear?.toString(),
          'N.º de alumno': user.studentId,
          Ciudad: formatLocation(user),
        }}
      />
      {!user.isEmailConfirmed && <EmailConfirmation email={user.email} />}
      <Button
        label={isRejected ? 'Corregir y reenviar' : 'Editar mis datos'}
        variant={isRejected ? 'primary' : 'outline'}
        onPress={() => navigation.navigate('EditApplication')}
      />
      <Column>
        {canRequestPush && (
          <MenuRow icon="bell" label="Avisarme cuando la revisen" onPress={requestPushPermission} />
        )}
        <MenuRow
          icon="lock"
          label="Privacidad y cuenta"
          onPress={() => navigation.navigate('Account')}
        />
        <MenuRow icon="sign-out" label="Cerrar sesión" isDestructive onPress={confirmSignOut} />
      </Column>
    </AccessLayout>
  );
}
