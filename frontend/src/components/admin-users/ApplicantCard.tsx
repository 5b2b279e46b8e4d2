import type { User } from '@reencuentro/contracts/users';
import { useState } from 'react';

import { MemberHeadline } from '@/components/members/MemberHeadline';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { approveApplicant, rejectApplicant } from '@/store/admin-users';
import { formatRelativeTime } from '@/utils/dates';
import { formatGradYear, formatLocation, joinDetails } from '@/utils/text';
import { showToast } from '@/utils/toast';

import { ReasonDialog } from './ReasonDialog';

export function ApplicantCard({ applicant }: { applicant: User }) {
  const [isRejecting, setIsRejecting] = useState(false);

  async function sendApproval() {
    const { fullName, memberNumber } = await approveApplicant(applicant);
    showToast(`${fullName} ya es parte de la comunidad (N.º ${memberNumber})`);
  }

  async function sendRejection(reason: string) {
    await rejectApplicant(applicant, reason);
    showToast('Solicitud rechazada');
  }

  return (
    <Card role="article">
      <MemberHeadline
        member={applicant}
        details={[joinDetails(formatGradYear(applicant), formatLocation(applicant))]}
        linksToProfile={false}
      />
      <LabeledValues
        entries={{
          Correo: applicant.email,
          'N.º de alumno': applicant.studentId ?? 'Sin indicar',
          Recibida: formatRelativeTime(applicant.createdAt),
          'Motivo del rechazo': applicant.rejectReason,
        }}
      />
      <ButtonRow
        buttons={[
          applicant.status === 'pending' && {
            label: 'Rechazar',
            variant: 'outline',
            requiresNetwork: true,
            onPress: () => setIsRejecting(true),
          },
          { label: 'Aprobar', requiresNetwork: true, onPress: sendApproval },
        ]}
      />
      {isRejecting && (
        <ReasonDialog
          title="Rechazar solicitud"
          message={`${applicant.fullName} verá el motivo y podrá corregir sus datos.`}
          confirmLabel="Rechazar"
          onConfirm={sendRejection}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
}
