import type { Member } from '@reencuentro/contracts/members';

import { Button, type ButtonProps, ButtonRow } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { type ConfirmationOptions, requestConfirmation } from '@/components/ui/Confirmation';
import { useAction } from '@/hooks/useAction';
import { acceptConnection, endConnection, requestConnection } from '@/store/connections';
import { showToast } from '@/utils/toast';

async function confirmEnding(member: Member, confirmation: ConfirmationOptions): Promise<void> {
  if (await requestConfirmation(confirmation)) await endConnection(member);
}

function getConnectionAction(member: Member): ButtonProps {
  switch (member.connectionState) {
    case 'none':
      return { label: 'Conectar', onPress: () => requestConnection(member) };
    case 'received':
      return {
        label: 'Aceptar',
        async onPress() {
          await acceptConnection(member);
          showToast(`Conectaste con ${member.fullName}`);
        },
      };
    case 'sent':
      return {
        label: 'Pendiente',
        variant: 'outline',
        onPress: () =>
          confirmEnding(member, {
            title: '¿Cancelar la solicitud?',
            message: `${member.fullName} ya no podrá aceptarla.`,
            confirmLabel: 'Cancelar solicitud',
            cancelLabel: 'Mantener',
          }),
      };
    case 'connected':
      return {
        label: 'Conectado',
        icon: 'check',
        variant: 'outline',
        onPress: () =>
          confirmEnding(member, {
            title: '¿Eliminar la conexión?',
            message: `Dejarás de compartir datos de contacto con ${member.fullName}. No le avisaremos.`,
            confirmLabel: 'Eliminar',
          }),
      };
  }
}

/** The compact four-state control of a list row. */
export function ConnectionButton({ member }: { member: Member }) {
  const { label, icon, onPress } = getConnectionAction(member);
  const [runAction] = useAction(() => onPress());
  const state = member.connectionState;
  if (state === 'sent' || state === 'connected') {
    return (
      <Chip
        label={label}
        icon={icon}
        tone={state === 'sent' ? 'neutral' : 'positive'}
        onPress={runAction}
      />
    );
  }
  return (
    <Button
      label={label}
      size="small"
      variant={state === 'none' ? 'primary' : 'outline'}
      requiresNetwork
      onPress={onPress}
    />
  );
}

/** The full-width form of `ConnectionButton`, which can also decline a request. */
export function ConnectionActions({ member }: { member: Member }) {
  return (
    <ButtonRow
      buttons={[
        member.connectionState === 'received' && {
          label: 'Rechazar',
          variant: 'outline',
          requiresNetwork: true,
          onPress: () =>
            confirmEnding(member, {
              title: '¿Rechazar la solicitud?',
              message: `No le avisaremos a ${member.fullName}.`,
              confirmLabel: 'Rechazar',
            }),
        },
        { ...getConnectionAction(member), requiresNetwork: true },
      ]}
    />
  );
}
