import type { ManagedUser } from '@reencuentro/contracts/admin-users';

import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { approveApplicants } from '@/store/admin-users';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

interface BulkApprovalBarProps {
  /** As they were when selected, so that a later edit is refused instead of approved unseen. */
  applicants: ManagedUser[];
  onClear: () => void;
}

export function BulkApprovalBar({ applicants, onClear }: BulkApprovalBarProps) {
  const label = `Aprobar ${formatCount(applicants.length, 'solicitud', 'solicitudes')}`;

  async function approveSelection() {
    const unmatchedCount = applicants.filter(
      (user) => user.recordMatch?.strength !== 'strong',
    ).length;
    const matchSummary =
      unmatchedCount > 0
        ? `Atención: ${formatCount(unmatchedCount, 'no tiene', 'no tienen')} una coincidencia clara en el padrón. `
        : '';
    const isConfirmed = await requestConfirmation({
      title: `¿${label}?`,
      message: `${matchSummary}Cada persona recibirá su número de socio y podrá entrar.`,
      confirmLabel: 'Aprobar',
      isDestructive: false,
    });
    if (!isConfirmed) return;
    const approvedCount = await approveApplicants(applicants).finally(onClear);
    const skippedCount = applicants.length - approvedCount;
    const summary = formatCount(approvedCount, 'solicitud aprobada', 'solicitudes aprobadas');
    if (skippedCount === 0) showToast(summary);
    else
      showToast(
        `${summary}; ${formatCount(skippedCount, 'cambió', 'cambiaron')} mientras revisabas.`,
        'error',
      );
  }

  return (
    <Row>
      <IconButton icon="x" label="Quitar la selección" onPress={onClear} />
      <Column isFlexible>
        <Button label={label} requiresNetwork onPress={approveSelection} />
      </Column>
    </Row>
  );
}
