import { adminUserEndpoints, type ManagedUser } from '@reencuentro/contracts/admin-users';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { callApi } from '@/api/client';
import { MemberHeadline } from '@/components/members/MemberHeadline';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { Row } from '@/components/ui/Stack';
import { applyAccountChange } from '@/store/admin-users';
import { formatRelativeTime } from '@/utils/dates';
import { formatGradYear, formatLocation, joinDetails } from '@/utils/text';
import { showToast } from '@/utils/toast';

import { ReasonDialog } from './ReasonDialog';
import { RecordMatchSummary } from './RecordMatchSummary';

const { acceptChangeRequest, approveUser, declineChangeRequest, rejectUser } = adminUserEndpoints;

const styles = StyleSheet.create({ actions: { marginTop: 'auto' } });

/** An application, or a member's request for another name or class year. */
export function ReviewCard({ user, checkbox }: { user: ManagedUser; checkbox: ReactNode }) {
  const [isRejecting, setIsRejecting] = useState(false);
  const isChangeRequest = user.status === 'approved';
  const params = { id: user.id };
  const expectedVersion = user.version;

  async function sendApproval() {
    const endpoint = isChangeRequest ? acceptChangeRequest : approveUser;
    const { fullName, memberNumber } = await applyAccountChange(
      callApi(endpoint, { params, body: { expectedVersion } }),
    );
    showToast(
      isChangeRequest
        ? 'Datos actualizados'
        : `${fullName} ya es parte de la comunidad (N.º ${memberNumber})`,
    );
  }

  async function sendRejection(reason: string) {
    await applyAccountChange(
      isChangeRequest
        ? callApi(declineChangeRequest, { params, body: { reason, expectedVersion } })
        : callApi(rejectUser, { params, body: { reason } }),
    );
    showToast('Solicitud rechazada');
  }

  return (
    <Card role="article" fillsCell>
      <Row gap={0}>
        <MemberHeadline
          member={user}
          details={[joinDetails(formatGradYear(user), formatLocation(user))]}
          linksToProfile={isChangeRequest}
        />
        {checkbox}
      </Row>
      <LabeledValues
        columnCount={2}
        entries={
          isChangeRequest
            ? {
                'Nombre que pide': user.requestedFullName,
                'Promoción que pide': user.requestedGradYear?.toString(),
              }
            : {
                [user.isEmailConfirmed ? 'Correo confirmado' : 'Correo sin confirmar']: user.email,
                'N.º de alumno': user.studentId ?? 'Sin indicar',
                Recibida: formatRelativeTime(user.createdAt),
                'Motivo del rechazo': user.rejectReason,
              }
        }
      />
      <RecordMatchSummary user={user} />
      <View style={styles.actions}>
        <ButtonRow
          buttons={[
            user.status !== 'rejected' && {
              label: 'Rechazar',
              variant: 'outline',
              requiresNetwork: true,
              onPress: () => setIsRejecting(true),
            },
            { label: 'Aprobar', requiresNetwork: true, onPress: sendApproval },
          ]}
        />
      </View>
      {isRejecting && (
        <ReasonDialog
          title="Rechazar solicitud"
          message={`${user.fullName} verá el motivo y podrá corregir sus datos.`}
          confirmLabel="Rechazar"
          onConfirm={sendRejection}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
}
