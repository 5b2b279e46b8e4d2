import { adminUserEndpoints, type ManagedUser } from '@reencuentro/contracts/admin-users';
import type { User } from '@reencuentro/contracts/users';
import { useState } from 'react';

import { callApi } from '@/api/client';
import { MemberHeadline } from '@/components/members/MemberHeadline';
import { Card } from '@/components/ui/Card';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Row } from '@/components/ui/Stack';
import { applyAccountChange } from '@/store/admin-users';
import { useIsCurrentUser } from '@/store/session';
import { formatGradYear, formatLocation, joinDetails } from '@/utils/text';
import { showToast } from '@/utils/toast';

import { ReasonDialog } from './ReasonDialog';

const { grantAdminRole, reinstateUser, revokeAdminRole, suspendUser } = adminUserEndpoints;

async function reportChange(request: Promise<User>, successMessage: string) {
  await applyAccountChange(request);
  showToast(successMessage);
}

export function ManagedMemberCard({ member }: { member: ManagedUser }) {
  const { id, fullName, status, role } = member;
  const [isSuspending, setIsSuspending] = useState(false);
  const isCurrentUser = useIsCurrentUser(id);
  const isActive = status === 'approved';
  const params = { id };

  return (
    <Card role="article" fillsCell>
      <Row gap={0}>
        <MemberHeadline
          member={member}
          details={[
            joinDetails(formatGradYear(member), formatLocation(member)),
            member.memberNumber && `N.º ${member.memberNumber}`,
          ]}
          linksToProfile={isActive}
        />
        <OverflowMenu
          label={`Administrar a ${fullName}`}
          isInCard
          items={[
            isActive &&
              role === 'member' && {
                icon: 'shield-check',
                label: 'Dar permisos de administración',
                confirmation: {
                  title: '¿Dar permisos de administración?',
                  message: `${fullName} podrá aprobar y suspender cuentas y ver los datos de todos los miembros.`,
                  confirmLabel: 'Dar permisos',
                  isDestructive: false,
                },
                onPress: () =>
                  reportChange(callApi(grantAdminRole, { params }), 'Permisos concedidos'),
              },
            role === 'admin' && {
              icon: 'shield-x',
              label: 'Quitar permisos de administración',
              confirmation: {
                title: '¿Quitar los permisos?',
                message: isCurrentUser
                  ? 'Perderás el acceso a Administración.'
                  : `${fullName} perderá el acceso a Administración.`,
                confirmLabel: 'Quitar',
              },
              onPress: () =>
                reportChange(callApi(revokeAdminRole, { params }), 'Permisos retirados'),
            },
            !isActive && {
              icon: 'unlock',
              label: 'Reactivar cuenta',
              onPress: () => reportChange(callApi(reinstateUser, { params }), 'Cuenta reactivada'),
            },
            isActive &&
              !isCurrentUser && {
                icon: 'circle-slash',
                label: 'Suspender cuenta',
                isDestructive: true,
                onPress: () => setIsSuspending(true),
              },
          ]}
        />
      </Row>
      <LabeledValues
        entries={{
          Correo: member.email,
          'Motivo de la suspensión': member.suspendReason,
        }}
      />
      {isSuspending && (
        <ReasonDialog
          title="Suspender cuenta"
          message={`${fullName} no podrá entrar, su contenido se ocultará y recibirá el motivo por correo.`}
          confirmLabel="Suspender"
          onConfirm={(reason) =>
            reportChange(callApi(suspendUser, { params, body: { reason } }), 'Cuenta suspendida')
          }
          onClose={() => setIsSuspending(false)}
        />
      )}
    </Card>
  );
}
